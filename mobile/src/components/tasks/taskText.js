import { localDayOf } from "@fieldpace/rules/days";

export const TASK_STATUS_LABELS = { open: "Open", done: "Done", cancelled: "Cancelled" };

// A task is late once its day is over, not its minute: until then it belongs with today's work.
export function isOverdue(task, today) {
  return task.status === "open" && Boolean(task.dueAt) && localDayOf(task.dueAt) < today;
}
