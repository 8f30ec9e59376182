import { addDays, localTimeOn } from "@fieldpace/rules/days";
import { MAX_PAGE_ROWS } from "@fieldpace/rules/limits";
import { useRecordList } from "../../hooks/useRecordList";

function useTasks(filter) {
  return { ...useRecordList("tasks", { ...filter, limit: MAX_PAGE_ROWS }), filter };
}

// Home's three lists, each with the filter that shows all of it.
export function useTodaysTasks(ownerId, today) {
  const startOfToday = localTimeOn(today);

  return {
    overdue: useTasks({ ownerId, status: "open", dueBefore: startOfToday, order: "dueLatest" }),
    planned: useTasks({ ownerId, dueFrom: startOfToday, dueBefore: localTimeOn(addDays(today, 1)) }),
    tallies: useTasks({ ownerId, completedFrom: today, completedTo: today, isTally: true })
  };
}
