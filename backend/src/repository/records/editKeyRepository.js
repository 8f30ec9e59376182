export async function findOutcome(db, userId, key) {
  const row = await db("edit_keys").where({ userId, key }).first("outcome");
  return row?.outcome;
}

export function insertOutcome(db, { userId, key, outcome, createdAt }) {
  return db("edit_keys")
    .insert({ userId, key, outcome: JSON.stringify(outcome), createdAt })
    .onConflict()
    .ignore();
}

export function deleteOutcomesBefore(db, time) {
  return db("edit_keys").where("createdAt", "<", time).delete();
}
