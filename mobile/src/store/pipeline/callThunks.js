import { localDayOf } from "@fieldpace/rules/days";
import { callLink } from "@fieldpace/rules/pipeline/contact";
import { readClock } from "../clock/clockSlice";
import { addRecord, editRecord, removeRecord } from "../edits/editThunks";
import { savePhoneSetting, selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectActivityTypes, selectActivityTypesById } from "../records/organizationSelectors";
import { sortRecords } from "../records/recordFilters";
import { undoTaskStatus } from "../tasks/taskThunks";
import { selectTasksOfProspect } from "./prospectSelectors";

// Stored on the phone, because the system may end the app during a long call.
const CALL_SETTING = "callToLog";
const PLAIN_TITLES = { call: "Call", meeting: "Meeting" };

// { prospect, calledAt, isDialling } from dialling until the user has said how the call went.
export function selectCallToLog(state) {
  return selectPhoneSetting(state, CALL_SETTING);
}

export function setCallToLog(call) {
  return savePhoneSetting(CALL_SETTING, call);
}

// Resolves with false when the phone did not dial: it has no dialler, or the user answered iOS's question with Cancel.
export function callProspect({ id, ownerId, prospectName, phone }) {
  return async (dispatch, getState, { device }) => {
    const call = { prospect: { id, ownerId, prospectName }, calledAt: dispatch(readClock()) };
    await dispatch(setCallToLog({ ...call, isDialling: true }));
    try {
      await device.links.open(callLink(phone));
    } catch {
      dispatch(setCallToLog(null));
      return false;
    }
    dispatch(setCallToLog(call));
    return true;
  };
}

// `kind` is "call" or "meeting". Colleagues can read titles, so this one names the activity and never the prospect.
export function addProspectTask(prospect, kind, fields) {
  return (dispatch, getState) => {
    const types = selectActivityTypes(getState()).filter((type) => type.kind === kind);
    const type = types.find((each) => !each.archived) ?? types[0];
    const task = { title: type?.name ?? PLAIN_TITLES[kind], activityTypeId: type?.id, pipelineItemId: prospect.id };
    return dispatch(addRecord("tasks", { ...task, ...fields }));
  };
}

// The first call planned for that day, or else one that is overdue.
function selectPlannedCall(state, prospectId, day) {
  const typesById = selectActivityTypesById(state);
  const isPlanned = (task) => task.status === "open" && task.dueAt && typesById[task.activityTypeId]?.kind === "call";
  const calls = sortRecords(selectTasksOfProspect(state)(prospectId).filter(isPlanned), "tasks", { order: "due" });
  return calls.find((call) => localDayOf(call.dueAt) === day) ?? calls.find((call) => localDayOf(call.dueAt) < day);
}

// Resolves with { task, planned }, which undoLoggedCall takes, or with null when nothing was logged.
export function logCall(outcome) {
  return async (dispatch, getState) => {
    const call = selectCallToLog(getState());
    if (!call) return null;
    // Cleared at once, so that a double tap logs one call.
    dispatch(setCallToLog(null));

    const done = { status: "done", completedAt: call.calledAt, completedOn: localDayOf(call.calledAt), outcome };
    const planned = selectPlannedCall(getState(), call.prospect.id, done.completedOn);
    const task = await dispatch(
      planned ? editRecord("tasks", planned, done) : addProspectTask(call.prospect, "call", { ...done, isTally: true })
    );
    if (!task) dispatch(setCallToLog(call));
    return task && { task, planned };
  };
}

export function undoLoggedCall({ task, planned }) {
  return planned ? undoTaskStatus(task, planned) : removeRecord("tasks", task);
}
