import { randomUUID } from "node:crypto";
import { findFormerOwnerId } from "../../repository/pipeline/prospectRepository.js";
import { insertRows } from "../../repository/records/recordRepository.js";
import { TABLES } from "../../repository/records/tables.js";

function arrivalOf(write, prospect) {
  return {
    id: randomUUID(),
    orgId: write.orgId,
    pipelineItemId: prospect.id,
    fromStageId: null,
    toStageId: prospect.stageId,
    byUserId: write.user.id,
    ownerId: prospect.ownerId,
    holderId: prospect.ownerId,
    at: write.at,
    seq: write.nextSeq()
  };
}

export async function startStageHistories(write, prospects) {
  const rows = prospects.map((prospect) => arrivalOf(write, prospect));
  if (rows.length > 0) await insertRows(write.trx, TABLES.stageChanges, rows);
}

// The prospect may have changed hands while the move waited on a phone. The credit goes to its owner at the time.
export async function addStageMove(write, { before, after }) {
  const ownerId = (await findFormerOwnerId(write.trx, after.id, write.at)) ?? after.ownerId;
  const move = { ...arrivalOf(write, after), fromStageId: before.stageId, ownerId };
  await insertRows(write.trx, TABLES.stageChanges, [move]);
}
