import { addDays, localTimeOn } from "@fieldpace/rules/days";

// The filters of Home's three lists of tasks.
export function todaysFilters(today) {
  const startOfToday = localTimeOn(today);

  return {
    overdue: { status: "open", dueBefore: startOfToday, order: "dueLatest" },
    planned: { dueFrom: startOfToday, dueBefore: localTimeOn(addDays(today, 1)) },
    tallies: { completedFrom: today, completedTo: today, isTally: true }
  };
}
