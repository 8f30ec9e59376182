export async function findOutcome(db, userId, key) {
  const row = await db("edit_keys").where({ userId, key }).first("outcome");
  return row?.outcome;
}

export function findOutcomeByEmail(db, email, key) {
  return findOutcome(db, db("users").where({ email }).select("id"), key);
}

// False when the key already has an outcome, which then stands.
export async function insertOutcome(db, { userId, key, outcome, createdAt }) {
  const { rowCount } = await db("edit_keys")
    .insert({ userId, key, outcome: JSON.stringify(outcome), createdAt })
    .onConflict()
    .ignore()
    .options({ name: "insert_outcome" });
  return rowCount === 1;
}

export function deleteOutcomesBefore(db, time) {
  return db("edit_keys").where("createdAt", "<", time).delete();
}
