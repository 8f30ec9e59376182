import { readPage } from "../records/paging.js";

const NEWEST_FIRST = { keys: ["date", "id"], direction: "desc" };

// A sale stays with its seller when the prospect moves on, and the prospect's name must not stay with it.
const VISIBLE_PROSPECT_NAME = `(
  select "prospectName" from pipeline_items prospects
  where prospects.id = production."pipelineItemId" and prospects."ownerId" = any(?) and prospects."deletedAt" is null
) as "prospectName"`;

function matchingSales(db, { ownerIds, pipelineItemId, from, to, productType }) {
  const query = db("production").whereRaw(`"ownerId" = any(?)`, [ownerIds]).whereNull("deletedAt");
  if (pipelineItemId) query.where({ pipelineItemId });
  if (from) query.where("date", ">=", from);
  if (to) query.where("date", "<=", to);
  if (productType !== undefined) query.where({ productType });
  return query;
}

export function readSales(db, filter, actedForIds) {
  const query = matchingSales(db, filter).select("*", db.raw(VISIBLE_PROSPECT_NAME, [actedForIds]));
  return readPage(query, NEWEST_FIRST, filter);
}

export function findSalesTotal(db, filter) {
  return matchingSales(db, filter).first(db.raw("coalesce(sum(amount), 0) as total, count(*) as count"));
}

export async function changeSaleId(db, id, newId) {
  await db("production").where({ id }).update({ id: newId });
  await db("activity_log").where({ recordId: id, collection: "production" }).update({ recordId: newId });
}
