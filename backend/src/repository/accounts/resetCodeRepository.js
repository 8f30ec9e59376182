export function replaceResetCode(db, resetCode) {
  return db("reset_codes").insert(resetCode).onConflict("userId").merge();
}

export function findUnexpiredResetCode(db, { email, hash }, time) {
  return db("reset_codes")
    .join("users", "users.id", "reset_codes.userId")
    .where({ email, hash })
    .where("expiresAt", ">", time)
    .first("userId", "hash");
}

// Gives the number deleted.
export function deleteResetCodes(db, where) {
  return db("reset_codes").where(where).delete();
}
