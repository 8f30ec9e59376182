import { MAX_PAGE_ROWS } from "@fieldpace/rules/limits";
import { useRecordList } from "../../hooks/useRecordList";
import { todaysFilters } from "../../store/tasks/todaysFilters";

function useTasks(filter) {
  return { ...useRecordList("tasks", { ...filter, limit: MAX_PAGE_ROWS }), filter };
}

// Home's three lists, each with the filter that shows all of it.
export function useTodaysTasks(ownerId, today) {
  const { overdue, planned, tallies } = todaysFilters(today);

  return {
    overdue: useTasks({ ownerId, ...overdue }),
    planned: useTasks({ ownerId, ...planned }),
    tallies: useTasks({ ownerId, ...tallies })
  };
}
