export function upsertRemovals(db, removals) {
  return db.raw(
    `insert into removals select * from json_populate_recordset(null::removals, ?)
     on conflict ("recordId", collection, "userId") do update set seq = excluded.seq, "newOwnerId" = excluded."newOwnerId"`,
    [JSON.stringify(removals)]
  );
}

export async function wasRemovedFrom(db, userIds, collection, recordId) {
  return Boolean(await db("removals").where({ recordId, collection }).whereIn("userId", userIds).first("seq"));
}

export function findStageHistory(db, prospectIds) {
  return db("stage_changes")
    .select("id", "pipelineItemId")
    .whereRaw(`"pipelineItemId" = any(?)`, [prospectIds])
    .orderBy("seq");
}
