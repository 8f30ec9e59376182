import { GOAL_DEFAULTS, GOAL_FIELD_GROUPS } from "@fieldpace/rules/validation/goal";
import { PRODUCTION_DEFAULTS, PROSPECT_DEFAULTS } from "@fieldpace/rules/validation/pipeline";
import { TASK_DEFAULTS, TASK_FIELD_GROUPS } from "@fieldpace/rules/validation/task";
import { recordLabel } from "../../utils/recordLabel";
import { readClock } from "../clock/clockSlice";
import { selectCurrency } from "../records/organizationSelectors";
import { selectRecord } from "../records/recordSelectors";
import { selectMyId } from "../session/sessionSlice";
import { editNotStored, editsQueued, refusalDismissed, selectWaitingEdits } from "./queueSlice";

// Each thunk here resolves once its edits are stored on the phone, with the records, or with null if they are not.

const DEFAULTS = {
  tasks: TASK_DEFAULTS,
  goals: GOAL_DEFAULTS,
  pipelineItems: PROSPECT_DEFAULTS,
  production: PRODUCTION_DEFAULTS
};
const FIELD_GROUPS = { tasks: TASK_FIELD_GROUPS, goals: GOAL_FIELD_GROUPS, pipelineItems: [], production: [] };

// Never earlier than the version that was edited, or the edit would lose to it.
function latestOf(...times) {
  return times.filter(Boolean).sort().at(-1);
}

function draftEdit(state, now, { collection, base, changes }) {
  const current = selectRecord(state, collection, base.id);
  const updatedAt = latestOf(now, base.updatedAt, current?.updatedAt);
  return { id: base.id, updatedAt, label: recordLabel({ ...base, ...changes }, selectCurrency(state)) };
}

// Each request is { action, collection, base, changes }.
function queueEdits(requests) {
  return (dispatch, getState, { device, session, inEditTurn }) =>
    inEditTurn(async () => {
      const now = dispatch(readClock());
      const lastOrder = selectWaitingEdits(getState()).at(-1)?.order ?? 0;
      const edits = requests.map((request, index) => ({
        ...request,
        ...draftEdit(getState(), now, request),
        key: device.newId(),
        order: lastOrder + 1 + index
      }));

      try {
        await session.storage.addEdits(edits);
      } catch {
        dispatch(editNotStored());
        return null;
      }
      // An edit that is stored while its user is being signed out waits for their next sign-in.
      if (!session.ending) dispatch(editsQueued(edits));
      session.syncLoop.request();
      return edits.map(({ base, changes, updatedAt }) => ({ ...base, ...changes, updatedAt }));
    });
}

function onlyRecordOf(thunk) {
  return async (dispatch) => (await dispatch(thunk))?.[0] ?? null;
}

export function addRecords(collection, fieldsOfEach) {
  return (dispatch, getState, { device }) => {
    const createdBy = selectMyId(getState());
    const blank = { ...DEFAULTS[collection], ownerId: createdBy, createdBy, createdAt: dispatch(readClock()) };
    const requests = fieldsOfEach.map(({ id, ...fields }) => ({
      action: "add",
      collection,
      base: { ...blank, id: id ?? device.newId() },
      changes: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
    }));
    return dispatch(queueEdits(requests));
  };
}

export function addRecord(collection, fields) {
  return onlyRecordOf(addRecords(collection, [fields]));
}

// Only fields that differ from `record` are sent, so that the edit cannot undo what someone else changed meanwhile.
// An editor therefore passes the record as it was when the editor opened.
// `guesses` are values that the server will fill in. They are shown until it has, and never sent.
export function editRecord(collection, record, fields, guesses) {
  return async (dispatch) => {
    const differing = Object.keys(fields).filter((name) => fields[name] !== undefined && fields[name] !== record[name]);
    if (differing.length === 0) return record;

    const groupOf = (name) => FIELD_GROUPS[collection].find((group) => group.includes(name)) ?? [name];
    const valueOf = (name) => (differing.includes(name) ? fields[name] : record[name]);
    const changes = Object.fromEntries(differing.flatMap(groupOf).map((name) => [name, valueOf(name)]));
    return dispatch(onlyRecordOf(queueEdits([{ action: "edit", collection, base: record, changes, guesses }])));
  };
}

export function removeRecords(collection, records) {
  return queueEdits(records.map((base) => ({ action: "remove", collection, base, changes: {} })));
}

export function removeRecord(collection, record) {
  return onlyRecordOf(removeRecords(collection, [record]));
}

export function restoreRecord(collection, record) {
  return onlyRecordOf(queueEdits([{ action: "restore", collection, base: record, changes: {} }]));
}

export function dismissNotSaved(key) {
  return async (dispatch, getState, { session }) => {
    await session.storage.removeEdit(key);
    dispatch(refusalDismissed(key));
  };
}
