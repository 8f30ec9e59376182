import { updateRows } from "../../repository/records/recordRepository.js";
import { findStageHistory, upsertRemovals } from "../../repository/records/removalRepository.js";
import { TABLES } from "../../repository/records/tables.js";

// A record's holder is the user whose phone keeps it: its owner, or nobody while it is deleted.
function holderOf(record) {
  return record.deletedAt ? null : record.ownerId;
}

// A deleted record that comes back under a new owner has left its former owner too.
function moveOf({ before, after }) {
  const newOwnerId = after.ownerId === before.ownerId ? null : after.ownerId;
  return { id: after.id, from: newOwnerId ? before.ownerId : holderOf(before), to: holderOf(after), newOwnerId };
}

async function tellFormerHolders(write, collection, moves) {
  const removals = moves
    .filter((move) => move.from)
    .map(({ id, from, newOwnerId }) => ({ userId: from, collection, recordId: id, newOwnerId, seq: write.nextSeq() }));
  if (removals.length > 0) await upsertRemovals(write.trx, removals);
}

async function moveStageHistory(write, prospectMoves) {
  const moveByProspectId = new Map(prospectMoves.map((move) => [move.id, move]));
  const history = await findStageHistory(write.trx, [...moveByProspectId.keys()]);
  const moves = history.map(({ id, pipelineItemId }) => ({ ...moveByProspectId.get(pipelineItemId), id }));
  await tellFormerHolders(write, "stageChanges", moves);

  const arrivals = moves.filter((move) => move.to).map(({ id, to }) => ({ id, holderId: to, seq: write.nextSeq() }));
  if (arrivals.length > 0) await updateRows(write.trx, TABLES.stageChanges, ["holderId", "seq"], arrivals);
}

// Takes records off the phones that may no longer keep them. A prospect's stage history goes where the prospect goes.
export async function followHolders(write, collection, versions) {
  const moves = versions.map(moveOf).filter((move) => move.from !== move.to);
  if (moves.length === 0) return;

  await tellFormerHolders(write, collection, moves);
  if (collection === "pipelineItems") await moveStageHistory(write, moves);
}
