const VIEWER_SQL = `
  select u.id, u."orgId", u."teamId", u.name, u.email, u.role, u.active, u."timeZone", u.workdays,
    o.currency, o."weekStart", s.id as "signInId",
    case u.role
      when 'admin' then array(select id from users where "orgId" = u."orgId" and id <> u.id)
      when 'manager' then array(
        select agent.id from teams join users agent on agent."orgId" = teams."orgId" and agent."teamId" = teams.id
        where teams."orgId" = u."orgId" and u.id = any(teams."managerIds") and agent.role = 'agent'
      )
      else '{}'
    end as "overseenIds"
  from sign_ins s join users u on u.id = s."userId" join organizations o on o.id = u."orgId"
  where s.id = ?`;

// Every request runs this, so it has a name, which makes each connection prepare it once.
export async function findViewer(db, signInId) {
  const { rows } = await db.raw(VIEWER_SQL, [signInId]).options({ name: "viewer" });
  return rows[0];
}

export function insertSignIn(db, signIn) {
  return db("sign_ins").insert(signIn);
}

function signInOfToken(db, hash) {
  return db("sign_ins").whereIn("id", db("refresh_tokens").where({ hash }).select("signInId"));
}

export function lockSignInOfToken(trx, hash) {
  return signInOfToken(trx, hash).forUpdate().first();
}

export function deleteSignInOfToken(db, hash) {
  return signInOfToken(db, hash).delete();
}

export function deleteOtherSignIns(db, userId, keptSignInId) {
  return db("sign_ins").where({ userId }).whereNot({ id: keptSignInId }).delete();
}

export function deleteExpiredSignIns(db, userId, time) {
  const liveTokens = db("refresh_tokens").where("signInId", db.ref("sign_ins.id")).where("expiresAt", ">", time);
  return db("sign_ins").where({ userId }).whereNotExists(liveTokens).delete();
}

export function insertRefreshToken(db, token) {
  return db("refresh_tokens").insert(token);
}

export function findUnexpiredToken(db, hash, time) {
  return db("refresh_tokens").where({ hash }).where("expiresAt", ">", time).first();
}

// Leaves in force only this token and those that were given in exchange for it.
export function markOtherTokensReplaced(db, { hash, signInId }, time) {
  return db("refresh_tokens")
    .where({ signInId, replacedAt: null })
    .whereNot({ hash })
    .whereRaw('"parentHash" is distinct from ?', [hash])
    .update({ replacedAt: time });
}

export function deleteExpiredTokens(db, signInId, time) {
  return db("refresh_tokens").where({ signInId }).where("expiresAt", "<=", time).delete();
}
