import { localDayOf } from "@fieldpace/rules/days";
import { readClock } from "../clock/clockSlice";
import { editRecord } from "../edits/editThunks";
import { suggestDueTime } from "./dueTimes";

const NOT_COMPLETED = { completedAt: null, completedOn: null, outcome: null };

export function changeTaskStatus(task, status) {
  return (dispatch) => {
    const now = dispatch(readClock());
    const completion = status === "done" ? { completedAt: now, completedOn: localDayOf(now) } : NOT_COMPLETED;
    return dispatch(editRecord("tasks", task, { status, ...completion }));
  };
}

// Brings back the first completion too, so that undoing a reopening leaves the task counted on the day it was done.
export function undoTaskStatus(changedTask, { status, completedAt, completedOn, outcome }) {
  return editRecord("tasks", changedTask, { status, completedAt, completedOn, outcome });
}

export function moveTaskToDay(task, day) {
  return (dispatch) => dispatch(editRecord("tasks", task, { dueAt: dispatch(suggestDueTime(day, task.dueAt)) }));
}
