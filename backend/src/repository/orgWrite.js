const lastWriterByOrgId = new Map();

// The counter's lock alone would order the writers, but each would hold a connection while it waited, and one long
// import would leave none for reads.
async function inTurn(orgId, work) {
  const result = (lastWriterByOrgId.get(orgId) ?? Promise.resolve()).then(work);
  const finished = Promise.allSettled([result]);
  lastWriterByOrgId.set(orgId, finished);
  await finished;
  if (lastWriterByOrgId.get(orgId) === finished) lastWriterByOrgId.delete(orgId);
  return result;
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
export function writeInOrganization(db, orgId, work) {
  return inTurn(orgId, () =>
    db.transaction(async (trx) => {
      const reserved = await lockCounter(trx, orgId);
      let value = reserved - 1;
      const result = await work(trx, () => ++value);
      if (value !== reserved) await trx("sync_counters").where({ orgId }).update({ value });
      return result;
    })
  );
}
