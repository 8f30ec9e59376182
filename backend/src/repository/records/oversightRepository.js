// Called before a change of roles or teams, while the oversight that it may end still stands.
export function rememberOversight(db, orgId) {
  return db.raw(
    `insert into past_oversight ("leaderId", "userId")
     select leader.id, member.id
     from users member
     left join teams on teams.id = member."teamId"
     join users leader on leader."orgId" = member."orgId"
       and (leader.role = 'admin' or (member.role = 'agent' and leader.id = any(teams."managerIds")))
     where member."orgId" = ? and leader.role <> 'agent'
     on conflict do nothing`,
    [orgId]
  );
}

export function findOnceOverseenIds(db, leaderId) {
  return db("past_oversight").where({ leaderId }).pluck("userId");
}
