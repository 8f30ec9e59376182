import { addDays, daysBetween, weekdayOf } from "../days.js";
import { actualOf } from "./actual.js";

// Each workday from today to the goal's end, as its distance in days from today.
function workdayOffsets(goal, today, workdays) {
  const weekday = weekdayOf(today);
  const offsets = Array.from({ length: daysBetween(today, goal.endDate) + 1 }, (_, offset) => offset);
  return offsets.filter((offset) => workdays.includes((weekday + offset) % 7));
}

// Today is included.
export function workdaysLeft(goal, today, workdays) {
  return workdayOffsets(goal, today, workdays).length;
}

// The day that today's number aims for: the last workday left, or the goal's last day when none is.
export function finishDay(goal, today, workdays) {
  const lastOffset = workdayOffsets(goal, today, workdays).pop();
  return lastOffset === undefined ? goal.endDate : addDays(today, lastOffset);
}

// How much more a running goal needs today. The day's share is fixed in the morning, so each call lowers it by one.
export function todaysNumber(goal, gains, today, workdays) {
  const doneToday = gains[today] ?? 0;
  const leftThisMorning = goal.target - (actualOf(gains) - doneToday);
  const share = Math.ceil(leftThisMorning / Math.max(1, workdaysLeft(goal, today, workdays)));
  return Math.max(0, share - doneToday);
}
