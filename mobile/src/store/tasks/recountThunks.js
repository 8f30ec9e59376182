import { removeRecords, restoreRecord } from "../edits/editThunks";
import { logTallies } from "../goals/tallyThunks";
import { selectActivityTypesById } from "../records/organizationSelectors";
import { sortRecords } from "../records/recordFilters";
import { selectTalliesLike } from "./taskSelectors";

// The newest go first. A call that was logged against a prospect is part of that prospect's history, so it goes last.
function inRemovalOrder(tallies) {
  const newestFirst = sortRecords(tallies, "tasks", { order: "completed" });
  return [
    ...newestFirst.filter((tally) => !tally.pipelineItemId),
    ...newestFirst.filter((tally) => tally.pipelineItemId)
  ];
}

// Adds or removes tallies like `tally` until there are `count`. Resolves with { added, removed }, or with null if the
// phone could not store the change.
export function recountTallies(tally, count) {
  return async (dispatch, getState) => {
    const tallies = selectTalliesLike(getState(), tally);
    const surplus = tallies.length - count;
    const type = selectActivityTypesById(getState())[tally.activityTypeId] ?? { id: null, name: tally.title };

    const added = surplus < 0 ? await dispatch(logTallies(type, -surplus, tally.completedOn)) : [];
    const removed =
      surplus > 0 ? await dispatch(removeRecords("tasks", inRemovalOrder(tallies).slice(0, surplus))) : [];
    return added && removed && { added, removed };
  };
}

export function undoRecount({ added, removed }) {
  return async (dispatch) => {
    if (added.length > 0) await dispatch(removeRecords("tasks", added));
    for (const tally of removed) await dispatch(restoreRecord("tasks", tally));
  };
}
