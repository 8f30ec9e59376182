import { moneyText } from "@fieldpace/rules/money";
import { GOAL_DEFAULTS, GOAL_FIELD_GROUPS } from "@fieldpace/rules/validation/goal";
import { PRODUCTION_DEFAULTS, PROSPECT_DEFAULTS } from "@fieldpace/rules/validation/pipeline";
import { TASK_DEFAULTS, TASK_FIELD_GROUPS } from "@fieldpace/rules/validation/task";
import { readClock } from "../clock/clockSlice";
import { selectCurrency } from "../records/organizationSelectors";
import { selectRecord } from "../records/recordSelectors";
import { selectMyId } from "../session/sessionSlice";
import { editNotStored, editQueued, refusalDismissed, selectWaitingEdits } from "./queueSlice";

// Each thunk here resolves once its edit is stored on the phone, with the record, or with null if it could not be.

const DEFAULTS = {
  tasks: TASK_DEFAULTS,
  goals: GOAL_DEFAULTS,
  pipelineItems: PROSPECT_DEFAULTS,
  production: PRODUCTION_DEFAULTS
};
const FIELD_GROUPS = { tasks: TASK_FIELD_GROUPS, goals: GOAL_FIELD_GROUPS, pipelineItems: [], production: [] };

function labelOf(record, currency) {
  return record.title ?? record.prospectName ?? `Sale of ${moneyText(record.amount, currency)}`;
}

// Never earlier than the version that was edited, or the edit would lose to it.
function latestOf(...times) {
  return times.filter(Boolean).sort().at(-1);
}

function queueEdit(action, collection, base, changes) {
  return (dispatch, getState, { device, session, inEditTurn }) =>
    inEditTurn(async () => {
      const state = getState();
      const current = selectRecord(state, collection, base.id);
      const updatedAt = latestOf(dispatch(readClock()), base.updatedAt, current?.updatedAt);
      const record = { ...base, ...changes, updatedAt };
      const order = (selectWaitingEdits(state).at(-1)?.order ?? 0) + 1;
      const label = labelOf(record, selectCurrency(state));
      const edit = { key: device.newId(), order, action, collection, id: base.id, changes, updatedAt, label, base };

      try {
        await session.storage.saveEdit(edit);
      } catch {
        dispatch(editNotStored());
        return null;
      }
      // An edit that is stored while its user is being signed out waits for their next sign-in.
      if (!session.ending) dispatch(editQueued(edit));
      session.syncLoop.request();
      return record;
    });
}

export function addRecord(collection, { id, ...fields }) {
  return (dispatch, getState, { device }) => {
    const createdBy = selectMyId(getState());
    const createdAt = dispatch(readClock());
    const base = { ...DEFAULTS[collection], id: id ?? device.newId(), ownerId: createdBy, createdBy, createdAt };
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    return dispatch(queueEdit("add", collection, base, Object.fromEntries(given)));
  };
}

// Only fields that differ from `record` are sent, so that the edit cannot undo what someone else changed meanwhile.
// An editor therefore passes the record as it was when the editor opened.
export function editRecord(collection, record, fields) {
  return async (dispatch) => {
    const differing = Object.keys(fields).filter((name) => fields[name] !== undefined && fields[name] !== record[name]);
    if (differing.length === 0) return record;

    const groupOf = (name) => FIELD_GROUPS[collection].find((group) => group.includes(name)) ?? [name];
    const valueOf = (name) => (differing.includes(name) ? fields[name] : record[name]);
    const changes = Object.fromEntries(differing.flatMap(groupOf).map((name) => [name, valueOf(name)]));
    return dispatch(queueEdit("edit", collection, record, changes));
  };
}

export function removeRecord(collection, record) {
  return queueEdit("remove", collection, record, {});
}

export function restoreRecord(collection, record) {
  return queueEdit("restore", collection, record, {});
}

export function dismissNotSaved(key) {
  return async (dispatch, getState, { session }) => {
    await session.storage.removeEdit(key);
    dispatch(refusalDismissed(key));
  };
}
