// Who the log says owned the prospect at that time. Undefined if it has not changed hands since.
export async function findFormerOwnerId(db, prospectId, time) {
  const entry = await db("activity_log")
    .where({ recordId: prospectId, collection: "pipelineItems" })
    .where("at", ">", time)
    .whereRaw("changes -> 'ownerId' ->> 'from' is not null")
    .orderBy(["at", "id"])
    .first("changes");
  return entry?.changes.ownerId.from;
}

// Those of the prospects whose "hasOthersProduction" is out of date, each with its right value.
export async function findOutdatedOthersProduction(db, prospectIds, winIds) {
  const { rows } = await db.raw(
    `select prospects.id, not prospects."hasOthersProduction" as "hasOthersProduction"
     from unnest(?::uuid[], ?::uuid[]) given (id, "winId")
     join pipeline_items prospects using (id)
     where prospects."hasOthersProduction" <> exists (
       select from production
       where (production."pipelineItemId" = prospects.id or production.id = given."winId")
         and production."orgId" = prospects."orgId"
         and production."ownerId" <> prospects."ownerId"
         and production."deletedAt" is null
     )`,
    [prospectIds, winIds]
  );
  return rows;
}
