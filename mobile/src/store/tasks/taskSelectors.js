import { selectStagesById } from "../records/organizationSelectors";
import { selectOwnRecords, selectRecord } from "../records/recordSelectors";
import { selectMyId } from "../session/sessionSlice";

// The user's own prospect, if it is still in play and has no open task left. Otherwise null.
export function selectProspectWithoutNextTask(state, prospectId) {
  const prospect = selectRecord(state, "pipelineItems", prospectId);
  if (!prospect || prospect.ownerId !== selectMyId(state)) return null;
  if (selectStagesById(state)[prospect.stageId]?.kind !== "open") return null;

  const isNextTask = (task) => task.pipelineItemId === prospectId && task.status === "open";
  return selectOwnRecords(state, "tasks").some(isNextTask) ? null : prospect;
}

// The user's own tallies of the same type and day as `tally`, itself included.
export function selectTalliesLike(state, { activityTypeId, completedOn }) {
  const isAlike = (task) => task.isTally && task.completedOn === completedOn && task.activityTypeId === activityTypeId;
  return selectOwnRecords(state, "tasks").filter(isAlike);
}
