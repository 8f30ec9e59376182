import { addDays, eachDay, localDayOf, localTimeOn } from "@fieldpace/rules/days";
import { REMINDER_LEAD_MINUTES, reminderMessage, SUMMARY_HOUR, summaryMessage } from "@fieldpace/rules/notifications";
import dayjs from "dayjs";
import { timeText } from "../../utils/dateText";

// iOS keeps 64 scheduled notifications. Later ones are scheduled as these pass.
const MOST_REMINDERS = 50;
const DAYS_OF_SUMMARIES = 7;

// Both functions take the user's open tasks that have a due time, and `now` as an ISO time.

export function planReminders(tasks, now) {
  return tasks
    .filter((task) => task.dueAt > now)
    .sort((a, b) => (a.dueAt < b.dueAt ? -1 : 1))
    .slice(0, MOST_REMINDERS)
    .map((task) => ({
      id: `reminder-${task.id}-${Date.parse(task.dueAt)}`,
      at: dayjs(task.dueAt).subtract(REMINDER_LEAD_MINUTES, "minute").toISOString(),
      ...reminderMessage(task, timeText(task.dueAt))
    }));
}

// Each morning is worded for what the phone knows now, and worded again whenever that changes.
export function planSummaries(tasks, now, goalFacts) {
  const countDueBefore = (time) => tasks.filter((task) => task.dueAt < time).length;
  const today = localDayOf(now);

  return eachDay(today, addDays(today, DAYS_OF_SUMMARIES)).map((day) => {
    const at = localTimeOn(day, SUMMARY_HOUR);
    const overdueCount = countDueBefore(localTimeOn(day));
    const dueCount = countDueBefore(localTimeOn(addDays(day, 1))) - overdueCount;
    return { id: `summary-${Date.parse(at)}`, at, ...summaryMessage(day, { ...goalFacts, dueCount, overdueCount }) };
  });
}
