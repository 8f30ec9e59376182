import { actsFor } from "@fieldpace/rules/access";
import { addDays, localTimeOn } from "@fieldpace/rules/days";
import { periodAround } from "@fieldpace/rules/periods";
import { TASK_STATUSES } from "@fieldpace/rules/validation/task";
import { TASK_STATUS_LABELS } from "../../constants/taskStatuses";

// The Tasks tab's choices are { ownerId, status, when }. A null stands for everyone, any status and any date.

export const STATUS_OPTIONS = [
  ...TASK_STATUSES.map((status) => ({ value: status, label: TASK_STATUS_LABELS[status] })),
  { value: null, label: "Any status" }
];

export const WHEN_OPTIONS = [
  { value: null, label: "Any date" },
  { value: "today", label: "Today" },
  { value: "tomorrow", label: "Tomorrow" },
  { value: "thisWeek", label: "This week" },
  { value: "nextWeek", label: "Next week" },
  { value: "lastWeek", label: "Last week" },
  { value: "earlier", label: "Before today" },
  { value: "undated", label: "No date" }
];

function daysOf(when, today, weekStart) {
  const day = (offset) => ({ from: addDays(today, offset), to: addDays(today, offset) });
  const week = (offset) => periodAround(addDays(today, 7 * offset), "week", weekStart);
  const periods = {
    today: day(0),
    tomorrow: day(1),
    thisWeek: week(0),
    nextWeek: week(1),
    lastWeek: week(-1),
    earlier: { to: addDays(today, -1) }
  };
  return periods[when] ?? {};
}

// The filter for useRecordList. Done work goes by the day it was done, tallies included. That day is hidden on a
// colleague's task, so lists that hold such tasks go by the due time throughout.
export function taskListFilter({ ownerId, status, when }, { viewer, today, weekStart }) {
  const { from, to } = daysOf(when, today, weekStart);
  const common = {
    ownerId: ownerId ?? undefined,
    status: status ?? undefined,
    undated: when === "undated" || undefined
  };
  if (status === "done" && actsFor(viewer, ownerId))
    return { ...common, completedFrom: from, completedTo: to, order: "completed" };

  const reachesBackForever = status !== "open" && !from;
  return {
    ...common,
    isTally: false,
    dueFrom: from && localTimeOn(from),
    dueBefore: to && localTimeOn(addDays(to, 1)),
    order: reachesBackForever ? "dueLatest" : "due"
  };
}
