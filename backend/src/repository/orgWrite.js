const lastTurnByOrgId = new Map();

// The counter's lock alone would order the writers, but each would hold a connection while it waited, and one long
// import would leave none for reads. Gives the function that ends the turn.
async function waitForTurn(orgId) {
  const previousTurn = lastTurnByOrgId.get(orgId);
  let endTurn;
  lastTurnByOrgId.set(orgId, new Promise((resolve) => (endTurn = resolve)));
  await previousTurn;
  return endTurn;
}

// Most writes change one row, so taking the lock also reserves one value, which spares them a second statement.
async function lockCounter(trx, orgId) {
  const [{ value }] = await trx("sync_counters")
    .where({ orgId })
    .increment("value")
    .returning("value")
    .options({ name: "lock_counter" });
  return value;
}

/**
 * Runs `work(trx, nextSeq)` in a transaction that holds the organization's sync counter, and gives its result.
 * Each changed row takes `seq: nextSeq()`. The lock makes rows commit in the order of their `seq`, so a phone that
 * has seen one value can never have missed a lower one.
 *
 * `work` must not call this function again, since the inner call would wait for the outer one.
 */
export async function writeInOrganization(db, orgId, work) {
  const endTurn = await waitForTurn(orgId);
  try {
    return await db.transaction(async (trx) => {
      const reserved = await lockCounter(trx, orgId);
      let value = reserved - 1;
      const result = await work(trx, () => ++value);
      if (value !== reserved) await trx("sync_counters").where({ orgId }).update({ value });
      // While this commit waits for the disk, the next writer can get as far as the lock.
      endTurn();
      return result;
    });
  } finally {
    endTurn();
  }
}
