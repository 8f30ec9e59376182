import { readPage } from "../records/paging.js";

const NEWEST_FIRST = { keys: ["stage_changes.at", "stage_changes.seq"], direction: "desc" };

// A prospect's whole history is read by those who may see the prospect now, whoever owned it at each move.
export function readStageChanges(db, { ownerIds, pipelineItemId, ...page }) {
  const query = db("stage_changes")
    .select("stage_changes.*")
    .join({ prospects: "pipeline_items" }, "prospects.id", "stage_changes.pipelineItemId")
    .whereRaw(`prospects."ownerId" = any(?)`, [ownerIds])
    .whereNull("prospects.deletedAt");
  if (pipelineItemId) query.where({ pipelineItemId });
  return readPage(query, NEWEST_FIRST, page);
}
