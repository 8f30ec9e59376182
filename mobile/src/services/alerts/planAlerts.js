import { addDays, eachDay, localDayOf, localTimeOn } from "@fieldpace/rules/days";
import { REMINDER_LEAD_MINUTES, reminderMessage, SUMMARY_HOUR, summaryMessage } from "@fieldpace/rules/notifications";
import { comparePlain } from "@fieldpace/rules/order";
import dayjs from "dayjs";
import { timeText } from "../../utils/dateText";

// iOS keeps 64 scheduled notifications. Later ones are scheduled as these pass.
const MOST_REMINDERS = 50;
const DAYS_OF_SUMMARIES = 7;

// Both functions take the user's open tasks that have a due time, and `now` as an ISO time.

export function planReminders(tasks, now) {
  return tasks
    .filter((task) => task.dueAt > now)
    .sort((first, second) => comparePlain(first.dueAt, second.dueAt))
    .slice(0, MOST_REMINDERS)
    .map((task) => ({
      id: `reminder-${task.id}-${Date.parse(task.dueAt)}`,
      at: dayjs(task.dueAt).subtract(REMINDER_LEAD_MINUTES, "minute").toISOString(),
      ...reminderMessage(task, timeText(task.dueAt))
    }));
}

// Summaries are worded again after each edit, so years of ended goals and their days are dropped first.
function withoutHistory({ goals, dayTotals, ...rest }, today) {
  const unfinished = goals.filter((goal) => goal.endDate >= today);
  const [firstDay] = [today, ...unfinished.map((goal) => goal.startDate)].sort();
  const days = Object.keys(dayTotals).filter((day) => day >= firstDay);
  return { ...rest, goals: unfinished, dayTotals: Object.fromEntries(days.map((day) => [day, dayTotals[day]])) };
}

// Each morning is worded for what the phone knows now.
export function planSummaries(tasks, now, goalFacts) {
  const today = localDayOf(now);
  const days = eachDay(today, addDays(today, DAYS_OF_SUMMARIES));
  const midnights = [...days, addDays(days.at(-1), 1)].map((day) => localTimeOn(day));
  const lastMidnight = midnights.at(-1);
  const nearTasks = tasks.filter((task) => task.dueAt < lastMidnight);
  const countsDueBefore = midnights.map((time) => nearTasks.filter((task) => task.dueAt < time).length);
  const facts = withoutHistory(goalFacts, today);

  return days.map((day, index) => {
    const at = localTimeOn(day, SUMMARY_HOUR);
    const overdueCount = countsDueBefore[index];
    const dueCount = countsDueBefore[index + 1] - overdueCount;
    return { id: `summary-${Date.parse(at)}`, at, ...summaryMessage(day, { ...facts, dueCount, overdueCount }) };
  });
}
