import { readPage } from "../records/paging.js";

const NEWEST_FIRST = { keys: [`imports."createdAt"`, "imports.id"], direction: "desc" };

const PROSPECT_COUNTS = `
  cross join lateral (
    select count(*) as remaining, count(*) filter (where prospects."updatedAt" > prospects."createdAt") as edited
    from pipeline_items prospects
    where prospects."importId" = imports.id and prospects."deletedAt" is null
  ) counts`;

function prospectsOf(db, ownerIds) {
  return db("pipeline_items").whereRaw(`"ownerId" = any(?)`, [ownerIds]).whereNull("deletedAt");
}

export function findProspectsOf(db, ownerIds, fields) {
  return prospectsOf(db, ownerIds).select(fields);
}

export function findImportedIds(db, importId, ownerIds) {
  return prospectsOf(db, ownerIds).where({ importId }).pluck("id");
}

export function findProspectRows(db, ids) {
  return db("pipeline_items").whereRaw("id = any(?)", [ids]);
}

export function insertImport(db, row) {
  return db("imports").insert(row);
}

export function findImport(db, id) {
  return db("imports").where({ id }).first();
}

export function markUndone(db, id, undoneAt) {
  return db("imports").where({ id }).update({ undoneAt });
}

// An import that added nothing has nothing to undo, and is left out.
export function readImports(db, userIds, page) {
  const query = db("imports")
    .select("imports.*", "counts.*")
    .joinRaw(PROSPECT_COUNTS)
    .whereRaw(`imports."userId" = any(?)`, [userIds])
    .where("imported", ">", 0);
  return readPage(query, NEWEST_FIRST, page);
}
