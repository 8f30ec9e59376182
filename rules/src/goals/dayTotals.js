// Day totals are one person's work by day: { "2027-01-07": { done: { [activityTypeId]: count }, amount, sales } }.
// Progress, history, today's number and the streak are all read from them.

// The key in `done` for tasks that have no activity type.
export const NO_ACTIVITY_TYPE = "none";

// Gives the day's entry, and adds an empty one if there is none yet.
export function entryFor(dayTotals, day) {
  return (dayTotals[day] ??= { done: {}, amount: 0, sales: 0 });
}

// This runs over every task on the phone after each edit, so it is one pass and parses no dates.
export function buildDayTotals(tasks, production) {
  const dayTotals = {};
  for (const task of tasks) {
    if (task.status !== "done") continue;

    const { done } = entryFor(dayTotals, task.completedOn);
    const typeId = task.activityTypeId ?? NO_ACTIVITY_TYPE;
    done[typeId] = (done[typeId] ?? 0) + 1;
  }
  for (const sale of production) {
    const entry = entryFor(dayTotals, sale.date);
    entry.amount += sale.amount;
    entry.sales += 1;
  }
  return dayTotals;
}
