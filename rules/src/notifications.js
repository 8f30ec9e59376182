import { weekdayOf } from "./days.js";
import { goalGains } from "./goals/actual.js";
import { todaysNumberText } from "./goals/goalText.js";
import { isRunning } from "./goals/progress.js";
import { todaysNumber } from "./goals/todaysNumber.js";
import { numberText } from "./money.js";
import { comparePlain } from "./order.js";

// The phone raises reminders and the summary from its own schedule, and the server puts a copy in the inbox.
// Both take their timing and their words from here.

export const NOTIFICATION_KINDS = ["assigned", "achieved", "reminder", "summary"];
export const REMINDER_LEAD_MINUTES = 15;
export const SUMMARY_HOUR = 8;
export const DAYS_IN_INBOX = 30;

const GOALS_IN_SUMMARY = 3;

export function receivesKind(user, kind) {
  return kind !== "summary" || user.role === "agent";
}

export function wantsKind(user, kind) {
  return receivesKind(user, kind) && !user.mutedNotifications.includes(kind);
}

export function reminderMessage(task, dueTimeText) {
  return { kind: "reminder", title: task.title, body: `Due at ${dueTimeText}`, recordId: task.id };
}

function tasksLine(dueCount, overdueCount) {
  const due = dueCount === 1 ? "1 task" : `${dueCount === 0 ? "No" : numberText(dueCount)} tasks`;
  return overdueCount === 0 ? `${due} due today` : `${due} due today, ${numberText(overdueCount)} overdue`;
}

// The goals that end soonest come first. A day off asks for nothing.
function goalLines(day, { goals, dayTotals, activityTypes, workdays, currency }) {
  if (!workdays.includes(weekdayOf(day))) return [];

  return goals
    .filter((goal) => isRunning(goal, day))
    .sort((a, b) => comparePlain(a.endDate, b.endDate) || b.target - a.target)
    .map((goal) => ({ goal, number: todaysNumber(goal, goalGains(goal, dayTotals, activityTypes), day, workdays) }))
    .filter(({ number }) => number > 0)
    .slice(0, GOALS_IN_SUMMARY)
    .map(({ goal, number }) => todaysNumberText(goal, number, { activityTypes, currency }));
}

export function summaryMessage(day, { dueCount, overdueCount, ...goalFacts }) {
  const lines = [tasksLine(dueCount, overdueCount), ...goalLines(day, goalFacts)];
  return { kind: "summary", title: "Your day ahead", body: lines.join("\n"), recordId: null };
}
