import { EDITABLE_COLLECTIONS } from "@fieldpace/rules/collections";
import { timeBefore } from "@fieldpace/rules/times";
import {
  eraseRows,
  findIdsDeletedBefore,
  findIdsLinkedTo,
  findOrgIdsWithDeleted
} from "../../repository/history/deletedRepository.js";
import { deleteOutcomesBefore } from "../../repository/records/editKeyRepository.js";
import { updateRows } from "../../repository/records/recordRepository.js";
import { TABLES } from "../../repository/records/tables.js";
import { purgeCutoff } from "../records/restoreWindow.js";
import { writeAsServer } from "../records/writes.js";

// Small enough that nobody's edit waits long behind the purge.
const ROWS_PER_TRANSACTION = 500;
// Longer than a phone can stay signed in without reaching the server.
const DAYS_TO_KEEP_EDIT_KEYS = 90;

const LINKS = [
  { target: "goals", collection: "tasks", field: "goalId" },
  { target: "pipelineItems", collection: "tasks", field: "pipelineItemId" },
  { target: "pipelineItems", collection: "production", field: "pipelineItemId" }
];

// This is nobody's edit, so it leaves `updatedAt` alone and no queued edit can lose to it.
async function clearLinks(write, target, targetIds) {
  for (const link of LINKS.filter((link) => link.target === target)) {
    const ids = await findIdsLinkedTo(write.trx, link, targetIds);
    const rows = ids.map((id) => ({ id, [link.field]: null, seq: write.nextSeq() }));
    await updateRows(write.trx, TABLES[link.collection], [link.field, "seq"], rows);
  }
}

// Gives whether more may be left.
async function purgeSome(write, collection) {
  const { trx, orgId, now } = write;
  const ids = await findIdsDeletedBefore(trx, collection, {
    orgId,
    before: purgeCutoff(now),
    limit: ROWS_PER_TRANSACTION
  });
  await clearLinks(write, collection, ids);
  await eraseRows(trx, collection, ids);
  return ids.length === ROWS_PER_TRANSACTION;
}

export async function purgeDeletedRecords(context) {
  for (const collection of EDITABLE_COLLECTIONS) {
    for (const orgId of await findOrgIdsWithDeleted(context.db, collection, purgeCutoff(context.now()))) {
      let hasMore = true;
      while (hasMore) hasMore = await writeAsServer(context, orgId, (write) => purgeSome(write, collection));
    }
  }
  await deleteOutcomesBefore(context.db, timeBefore(context.now(), { days: DAYS_TO_KEEP_EDIT_KEYS }));
}
