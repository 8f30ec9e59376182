import { OWNED_COLLECTIONS, SHARED_COLLECTIONS } from "@fieldpace/rules/collections";
import { findCounter, readChanges, renewEpochs } from "../../repository/records/syncRepository.js";
import { idsActedFor } from "./scope.js";

const CURSOR = /^(?<epoch>.+)\.(?<seq>\d+)$/;

function emptyListsJson(collections) {
  return JSON.stringify(Object.fromEntries(collections.map((collection) => [collection, []])));
}

const NO_CHANGES = {
  changesJson: emptyListsJson([...SHARED_COLLECTIONS, ...OWNED_COLLECTIONS]),
  removedJson: emptyListsJson(OWNED_COLLECTIONS),
  more: false,
  lostSight: false
};

// Null when this database never gave out the cursor, as after a backup is restored. The phone must then start over.
function seqOf(cursor, counter) {
  if (!cursor) return 0;

  const { epoch, seq } = CURSOR.exec(cursor)?.groups ?? {};
  return epoch === counter.epoch && Number(seq) <= counter.value ? Number(seq) : null;
}

// Gives the answer as JSON text. PostgreSQL writes the rows, since parsing and rewriting them would double the time.
export async function pullChanges({ db }, user, { since: cursor, limit }) {
  const counter = await findCounter(db, user.orgId);
  const since = seqOf(cursor, counter);

  const reader = { orgId: user.orgId, userId: user.id, actedForIds: idsActedFor(user) };
  const { changesJson, removedJson, last, more, lostSight } =
    since === counter.value
      ? { ...NO_CHANGES, last: since }
      : await readChanges(db, { ...reader, since: since ?? 0, limit });

  const flags = `"more":${more},"reset":${since === null},"lostSight":${lostSight}`;
  return `{"changes":${changesJson},"removed":${removedJson},"cursor":"${counter.epoch}.${last}",${flags}}`;
}

// Makes every phone reload. Gives the number of organizations.
export function startNewEpoch(db) {
  return renewEpochs(db);
}
