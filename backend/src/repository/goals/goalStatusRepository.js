import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";
import { opaqueList, prepared } from "../prepared.js";
import { GOAL_STATUS_SQL } from "./goalSql.js";

const DAYS = opaqueList("date", ":days");

function goalsWithOwners(db) {
  return db("goals").join("users", "users.id", "goals.ownerId").whereNull("goals.deletedAt");
}

// The goals whose stored status no longer fits the facts, each with the status that does.
// Each completed task runs this under the lock, and planning it takes longer than running it.
export async function findOutdatedStatuses(db, { ids, orgId, ownerIds, days }, now) {
  const query = goalsWithOwners(db)
    .select("goals.id", "goals.ownerId", "goals.title", { storedStatus: "goals.status" })
    .select(db.raw(`${GOAL_STATUS_SQL} as status`, { now }));

  if (ids) query.whereRaw("goals.id = any(?)", [ids]);
  if (orgId) query.where("users.orgId", orgId);
  if (ownerIds) query.whereRaw(`goals."ownerId" = any(${opaqueList("uuid")})`, [ownerIds]);
  if (days) query.whereRaw(`goals."startDate" <= any(${DAYS}) and goals."endDate" >= any(${DAYS})`, { days });
  return (await prepared(query)).filter((goal) => goal.status !== goal.storedStatus);
}

export async function saveGoalStatus(db, id, status, seq) {
  await db("goals").where({ id }).update({ status, seq });
}

// Goals that are still active although their last day is over for their owner, as [{ orgId, ids }].
export function findGoalsToClose(db, now) {
  return goalsWithOwners(db)
    .where("goals.status", "active")
    .whereRaw(`goals."endDate" < ${OWNERS_TODAY_SQL}`, { now })
    .groupBy("goals.orgId")
    .select("goals.orgId", db.raw("array_agg(goals.id) as ids"));
}
