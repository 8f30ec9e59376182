import { insertRows, runTogether, updateRows } from "../../repository/records/recordRepository.js";
import { TABLES } from "../../repository/records/tables.js";
import { withChanges } from "./conflicts.js";
import { followHolders } from "./holders.js";
import { logVersions } from "./logEntries.js";

// These store records so that they sync and are logged, in a few statements however many there are.
// They check nothing: a user's own edit goes through editRecord.js.

export function newRecord(write, fields) {
  const { orgId, user, at } = write;
  return { orgId, createdBy: user?.id, createdAt: at, updatedAt: at, deletedAt: null, fieldTimes: {}, ...fields };
}

// The records come from `newRecord`, and all have the same fields.
export async function insertRecords(write, collection, action, records) {
  if (records.length === 0) return;

  const rows = records.map((record) => ({ ...record, seq: write.nextSeq() }));
  const versions = records.map((after) => ({ after }));
  const insert = insertRows(write.trx, TABLES[collection], rows);
  await runTogether(write.trx, insert, logVersions(write, collection, action, versions));
}

function changedColumns(versions) {
  const columns = Object.keys(versions[0].after);
  return columns.filter((column) => versions.some(({ before, after }) => before[column] !== after[column]));
}

export async function saveVersions(write, collection, action, versions) {
  if (versions.length === 0) return;

  const rows = versions.map(({ after }) => ({ ...after, seq: write.nextSeq() }));
  const update = updateRows(write.trx, TABLES[collection], [...changedColumns(versions), "seq"], rows);
  await runTogether(write.trx, update, logVersions(write, collection, action, versions));
  await followHolders(write, collection, versions);
}

// Makes the same changes to each of these whole rows.
export function changeRecords(write, collection, action, rows, changes) {
  const versions = rows.map((before) => ({ before, after: withChanges(before, changes, write.at) }));
  return saveVersions(write, collection, action, versions);
}

export function deleteRecords(write, collection, rows) {
  return changeRecords(write, collection, "delete", rows, { deletedAt: write.now });
}
