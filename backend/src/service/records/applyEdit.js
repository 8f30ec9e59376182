import { forbidden, notFound, parseInput } from "../errors.js";
import { settleConflicts, timeOfField, withChanges } from "./conflicts.js";
import { logVersions } from "./logEntries.js";
import { isGoneForGood } from "./restoreWindow.js";
import { insertRecords, newRecord, saveVersions } from "./saveRecords.js";

// What one edit does under the lock. An edit that is refused throws, and leaves no trace. One that loses to a later
// edit must stay in the log, so it returns like any other, with its verdict: "created", "saved", "overtaken" or
// "deletedSince".

export function recordNotFound(resource) {
  return notFound(`This ${resource.noun} does not exist, or is no longer yours to see`);
}

function requireEditable({ user, now }, resource, record, changes = {}) {
  const isVisible = record?.orgId === user.orgId && resource.canSee(user, record);
  if (!isVisible || isGoneForGood(record, now)) throw recordNotFound(resource);

  const refusal = resource.editRefusal(user, record, changes);
  if (refusal) throw record.deletedAt ? recordNotFound(resource) : forbidden(refusal);
}

function validateAndPrepare(write, resource, { before, after, changes }) {
  parseInput(resource.recordSchema(write.user.currency), after);
  return resource.prepare(write, { before, after, changes });
}

async function save(write, resource, action, version) {
  await saveVersions(write, resource.collection, action, [version]);
  await resource.afterSave(write, version);
}

function logLoser(write, resource, action, before, lost) {
  return logVersions(write, resource.collection, action, [{ before, lost }]);
}

async function change(write, resource, action, before, changes) {
  requireEditable(write, resource, before, changes);

  if (before.deletedAt && write.at < timeOfField(before, "deletedAt")) {
    await logLoser(write, resource, action, before, changes);
    return "deletedSince";
  }

  const { won, lost } = settleConflicts(before, changes, write.at, resource.fieldGroups);
  const hasLost = Object.keys(lost).length > 0;
  if (hasLost && Object.keys(won).length === 0) {
    await logLoser(write, resource, action, before, lost);
    return "overtaken";
  }

  const merged = { ...withChanges(before, won, write.at), deletedAt: null };
  const after = await validateAndPrepare(write, resource, { before, after: merged, changes: won });
  await save(write, resource, before.deletedAt ? "restore" : "edit", { before, after, lost });
  return hasLost ? "overtaken" : "saved";
}

// Creating a record that exists is an edit of it: two phones may both record the same win.
export async function applyCreate(write, resource, { id, before, changes }) {
  const isIdTaken = before && !(await resource.vacateId?.(write, before));
  if (isIdTaken) return change(write, resource, "edit", before, changes);

  const record = newRecord(write, { ...resource.defaults, ownerId: write.user.id, ...changes, id });
  const after = await validateAndPrepare(write, resource, { before: null, after: record, changes });
  await insertRecords(write, resource.collection, "create", [after]);
  await resource.afterSave(write, { before: null, after, changes });
  return "created";
}

export function applyChanges(write, resource, { before, changes }) {
  return change(write, resource, "edit", before, changes);
}

export function applyRestore(write, resource, { before }) {
  return change(write, resource, "restore", before, {});
}

export async function applyDelete(write, resource, { before }) {
  requireEditable(write, resource, before);

  if (write.at < before.updatedAt) {
    await logLoser(write, resource, "delete", before);
    return before.deletedAt ? "saved" : "overtaken";
  }

  // The days to restore it count from now, however long the delete waited on a phone.
  const after = withChanges(before, { deletedAt: before.deletedAt ?? write.now }, write.at);
  await save(write, resource, "delete", { before, after });
  return "saved";
}
