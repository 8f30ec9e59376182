import { localDayOf } from "@fieldpace/rules/days";
import { readClock } from "../clock/clockSlice";
import { editRecord } from "../edits/editThunks";
import { selectMyId } from "../session/sessionSlice";
import { suggestDueTime } from "./dueTimes";

const NOT_COMPLETED = { completedAt: null, completedOn: null, outcome: null };

// The owner of someone else's task may be on another day, and only the server knows which.
export function changeTaskStatus(task, status) {
  return (dispatch, getState) => {
    if (status !== "done") return dispatch(editRecord("tasks", task, { status, ...NOT_COMPLETED }));

    const done = { status, completedAt: dispatch(readClock()) };
    const myDay = { completedOn: localDayOf(done.completedAt) };
    const isMine = task.ownerId === selectMyId(getState());
    return dispatch(isMine ? editRecord("tasks", task, { ...done, ...myDay }) : editRecord("tasks", task, done, myDay));
  };
}

// Brings back the first completion too, so that undoing a reopening leaves the task counted on the day it was done.
export function undoTaskStatus(changedTask, { status, completedAt, completedOn, outcome }) {
  return editRecord("tasks", changedTask, { status, completedAt, completedOn, outcome });
}

export function moveTaskToDay(task, day) {
  return (dispatch) => dispatch(editRecord("tasks", task, { dueAt: dispatch(suggestDueTime(day, task.dueAt)) }));
}
