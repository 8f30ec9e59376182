import { CONTENT_FIELDS } from "../../dto/recordFields.js";
import { insertLogEntries } from "../../repository/history/activityLogRepository.js";

function changedValues(collection, before, after) {
  const changes = {};
  for (const field of CONTENT_FIELDS[collection]) {
    const from = before?.[field] ?? null;
    const to = after[field] ?? null;
    const startsEmpty = !before && (to === "" || to === false);
    if (from !== to && !startsEmpty) changes[field] = { from, to };
  }
  // A goal's target cannot be read without its metric, which says whether it is money.
  if (changes.target) changes.metric ??= { from: after.metric, to: after.metric };
  return changes;
}

function entryFor(write, collection, action) {
  return {
    orgId: write.orgId,
    userId: write.user?.id ?? null,
    at: write.at,
    receivedAt: write.now,
    collection,
    action
  };
}

// A version is { before, after, lost }. It has no `before` when the record is new, and no `after` when all of it lost.
export function logVersions(write, collection, action, versions) {
  const entries = versions.map(({ before, after, lost = {} }) => {
    const { id, ownerId } = before ?? after;
    const changes = after ? changedValues(collection, before, after) : {};
    return { ...entryFor(write, collection, action), recordId: id, ownerId, applied: Boolean(after), changes, lost };
  });
  return insertLogEntries(write.trx, entries);
}

export function logExport(write, collection, rowCount) {
  const changes = { rows: { from: null, to: rowCount } };
  return insertLogEntries(write.trx, [{ ...entryFor(write, collection, "export"), applied: true, changes, lost: {} }]);
}
