import { daysBetween } from "../days.js";

const MAX_PERCENT = 999;

export function isRunning(goal, today) {
  return goal.status !== "archived" && goal.startDate <= today && today <= goal.endDate;
}

// Rounded down, so that 100% is shown only for a goal that is reached.
export function goalPercent(actual, target) {
  return Math.min(MAX_PERCENT, Math.floor((actual * 100) / target));
}

// Only "archived" is chosen by hand; the rest follow from the figures. `today` is the owner's.
export function statusOf(goal, actual, today) {
  if (goal.status === "archived") return "archived";
  if (actual >= goal.target) return "achieved";
  return today > goal.endDate ? "missed" : "active";
}

function standingOf(goal, status, isOnPace, today) {
  if (status !== "active") return status;
  if (today < goal.startDate) return "upcoming";
  return isOnPace ? "onPace" : "behind";
}

// `standing` is the status, with "active" told apart into "upcoming", "onPace" and "behind".
export function goalProgress(goal, actual, today) {
  const totalDays = daysBetween(goal.startDate, goal.endDate) + 1;
  // Today is not over, so it has not elapsed.
  const elapsedDays = Math.min(totalDays, Math.max(0, daysBetween(goal.startDate, today)));
  const isOnPace = actual * totalDays >= goal.target * elapsedDays;
  const status = statusOf(goal, actual, today);

  return {
    actual,
    percent: goalPercent(actual, goal.target),
    elapsedPercent: goalPercent(elapsedDays, totalDays),
    isOnPace,
    status,
    standing: standingOf(goal, status, isOnPace, today)
  };
}
