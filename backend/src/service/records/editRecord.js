import { randomUUID } from "node:crypto";
import { findRow, findRowInAnyOrganization } from "../../repository/records/recordRepository.js";
import { ApiError } from "../errors.js";
import { applyChanges, applyCreate, applyDelete, applyRestore, recordNotFound } from "./applyEdit.js";
import { writeOnce } from "./writes.js";

/*
 * The one way in which users edit tasks, goals, prospects and production. Each of those describes itself as a resource:
 *
 *   collection, noun                     its name in sync and the log; its name in a message
 *   defaults                             the values of fields that a new record leaves out
 *   fieldGroups                          fields that win or lose a conflict together, if any
 *   changesSchema(currency)              the fields that an edit may carry
 *   recordSchema(currency)               the whole record, checked once the edit is merged into it
 *   canSee(user, row)                    whether the user may read any of it
 *   editRefusal(user, row, changes)      why they may not change, delete or restore it, or null
 *   prepare(write, { before, after, changes })
 *                                        checks its owner and links, and gives the row to store
 *   afterSave(write, { before, after })  what follows in the same transaction, from a delete too
 *   present(context, user, row)          what the user may read of it
 *   vacateId(write, row)                 optional: true if it moved this row aside for a new record with its id
 *
 * `before` is null for a new record. `changes` holds the fields of the edit that won; `afterSave` gets them only for
 * a new record.
 *
 * An edit is { id, updatedAt, editKey, changes }.
 */

const ACTIONS = { create: applyCreate, edit: applyChanges, delete: applyDelete, restore: applyRestore };

async function findVisibleRow({ db }, user, resource, id) {
  const row = await findRow(db, resource.collection, user.orgId, id);
  return row && resource.canSee(user, row) ? row : null;
}

function recordDeleted(resource) {
  return new ApiError(404, "deleted", `This ${resource.noun} has been deleted`);
}

// A phone whose clock is fast must not win every conflict until the world catches up, so no edit is later than now.
// But now is never before the stored version, which a server with a slightly faster clock may have dated.
function timeOfEdit(write, before, updatedAt) {
  const now = before && before.updatedAt > write.now ? before.updatedAt : write.now;
  return updatedAt && updatedAt < now ? updatedAt : now;
}

async function runEdit(context, user, resource, action, edit) {
  const { id: givenId, updatedAt, editKey } = edit;
  const subject = `${action} ${resource.collection}/${givenId ?? "new"}`;

  const { id, verdict } = await writeOnce(context, user, { editKey, subject }, async (write) => {
    const id = givenId ?? randomUUID();
    // Another organization's record is found too, so that its id is refused rather than created again.
    const before = await findRowInAnyOrganization(write.trx, resource.collection, id);
    const at = timeOfEdit(write, before, updatedAt);
    return { id, verdict: await ACTIONS[action]({ ...write, at }, resource, { id, before, changes: edit.changes }) };
  });
  if (verdict === "deletedSince") throw recordDeleted(resource);

  // Read afresh, since by the time that an edit is sent again the record may have changed, or changed hands.
  const row = await findVisibleRow(context, user, resource, id);
  const record = row && !row.deletedAt ? await resource.present(context, user, row) : { id };
  if (verdict === "overtaken") {
    throw new ApiError(409, "conflict", `A later change to this ${resource.noun} was kept`, { record });
  }
  return { record, isNew: verdict === "created" };
}

export async function readRecord(context, user, resource, id) {
  const row = await findVisibleRow(context, user, resource, id);
  if (!row) throw recordNotFound(resource);
  if (row.deletedAt) throw recordDeleted(resource);
  return resource.present(context, user, row);
}

export function createRecord(context, user, resource, edit) {
  return runEdit(context, user, resource, "create", edit);
}

export function editRecord(context, user, resource, edit) {
  return runEdit(context, user, resource, "edit", edit);
}

export function deleteRecord(context, user, resource, edit) {
  return runEdit(context, user, resource, "delete", edit);
}

export function restoreRecord(context, user, resource, edit) {
  return runEdit(context, user, resource, "restore", edit);
}
