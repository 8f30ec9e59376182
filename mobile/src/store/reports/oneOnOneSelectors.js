import { localDayOf } from "@fieldpace/rules/days";
import { createSelector } from "@reduxjs/toolkit";
import { listWithEdits, selectEditsSince } from "../server/answerSelectors";
import { selectMyId } from "../session/sessionSlice";

// The server gives the days in the agent's zone. This phone's stand in for those that it has not heard of.
function asCommitment(task, listed) {
  const dueOn = task.dueAt === listed?.dueAt ? listed.dueOn : task.dueAt && localDayOf(task.dueAt);
  return { ...task, dueOn, agreedOn: listed?.agreedOn ?? localDayOf(task.createdAt) };
}

// The server's sheet with this phone's edits laid over it, so that a new commitment shows at once, offline too.
export const selectSheetWithEdits = createSelector(
  [(state, sheet) => sheet, (state, sheet, revision) => selectEditsSince(state, "tasks", revision), selectMyId],
  (sheet, edits, myId) => {
    const asListed = (task) => sheet.commitments.find(({ id }) => id === task.id);
    const isCommitment = (task) => task.createdBy === myId || asListed(task);
    const tasks = listWithEdits(sheet.commitments, edits, "tasks", { ownerId: sheet.userId });
    const commitments = tasks.filter((task) => isCommitment(task) && task.status !== "cancelled" && !task.isTally);
    return { ...sheet, commitments: commitments.map((task) => asCommitment(task, asListed(task))) };
  }
);
