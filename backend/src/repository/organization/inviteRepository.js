const UNSPENT = { usedBy: null, revokedAt: null };

// Gives nothing when the code is taken.
export async function insertInvite(db, invite) {
  const [saved] = await db("invites").insert(invite).onConflict("code").ignore().returning("*");
  return saved;
}

export function findInvite(db, where) {
  return db("invites").where(where).first();
}

export function findInvites(db, orgId) {
  return db("invites").where({ orgId }).orderBy("createdAt", "desc").orderBy("code");
}

export function markInviteUsed(db, code, usedBy) {
  return db("invites").where({ code }).update({ usedBy });
}

export function revokeInvites(db, where, time) {
  return db("invites").where(where).where(UNSPENT).where("expiresAt", ">", time).update({ revokedAt: time });
}
