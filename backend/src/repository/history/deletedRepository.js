import { readPage } from "../records/paging.js";
import { TABLES } from "../records/tables.js";

const LAST_DELETED_FIRST = { keys: [`"deletedAt"`, "id", "collection"], direction: "desc" };

const DELETED_BY = `(
  select "userId" from activity_log
  where "recordId" = deleted.id and collection = deleted.collection and action = 'delete' and applied
  order by id desc limit 1
) as "deletedBy"`;

function deletedIn(db, collection, { orgId, ownerIds, taskCreatorId, since }) {
  return db(TABLES[collection])
    .select("id", "deletedAt", db.raw("?::text as collection", [collection]))
    .where({ orgId })
    .where("deletedAt", ">=", since)
    .where((visible) => {
      visible.whereIn("ownerId", ownerIds);
      if (collection === "tasks" && taskCreatorId) visible.orWhere({ createdBy: taskCreatorId });
    });
}

async function withRows(db, collections, entries) {
  const rows = new Map();
  for (const collection of collections) {
    const ids = entries.filter((entry) => entry.collection === collection).map((entry) => entry.id);
    for (const row of await db(TABLES[collection]).whereIn("id", ids)) rows.set(`${collection}/${row.id}`, row);
  }
  return entries.map((entry) => ({ ...entry, row: rows.get(`${entry.collection}/${entry.id}`) }));
}

// A page of { collection, deletedBy, row }. One snapshot keeps the rows in step with the list that names them.
export function readDeleted(db, collections, filter, page) {
  const read = async (trx) => {
    const deleted = trx.unionAll(collections.map((collection) => deletedIn(trx, collection, filter))).as("deleted");
    const found = await readPage(trx.select("deleted.*", trx.raw(DELETED_BY)).from(deleted), LAST_DELETED_FIRST, page);
    return found && { ...found, rows: await withRows(trx, collections, found.rows) };
  };
  return db.transaction(read, { isolationLevel: "repeatable read", readOnly: true });
}

export function findOrgIdsWithDeleted(db, collection, before) {
  return db(TABLES[collection]).where("deletedAt", "<", before).distinct().pluck("orgId");
}

export function findIdsDeletedBefore(db, collection, { orgId, before, limit }) {
  return db(TABLES[collection]).where({ orgId }).where("deletedAt", "<", before).limit(limit).pluck("id");
}

export function findIdsLinkedTo(db, { collection, field }, targetIds) {
  return db(TABLES[collection]).whereIn(field, targetIds).pluck("id");
}

export async function eraseRows(db, collection, ids) {
  await db("activity_log").where({ collection }).whereIn("recordId", ids).delete();
  await db(TABLES[collection]).whereIn("id", ids).delete();
}
