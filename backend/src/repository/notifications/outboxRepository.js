const TRIES_IN_ALL = 4;

// The job commits or rolls back with the caller's transaction.
export async function insertDeliveryJob(trx, message) {
  await trx.raw("select graphile_worker.add_job('deliverNotification', ?::json, max_attempts => ?)", [
    JSON.stringify(message),
    TRIES_IN_ALL
  ]);
}

export async function unlockDeliveriesTakenBefore(db, time) {
  await db.raw(
    `select graphile_worker.force_unlock_workers(array(
       select locked_by from graphile_worker.jobs where task_identifier = 'deliverNotification' and locked_at < ?
     ))`,
    [time]
  );
}

// True for the first caller alone, whichever server it runs on.
export async function claimOccasion(trx, occasion, forgetAt = null) {
  const claimed = await trx("notified_occasions")
    .insert({ occasion, forgetAt })
    .onConflict()
    .ignore()
    .returning("occasion");
  return claimed.length > 0;
}

export async function deleteExpiredOccasions(db, now) {
  await db("notified_occasions").where("forgetAt", "<", now).delete();
}
