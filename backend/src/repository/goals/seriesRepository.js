import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";

// A series is due for another period once its latest has started. It rests while its owner is deactivated.
function dueSeries(db, now) {
  return db("goal_series")
    .join("users", "users.id", "goal_series.ownerId")
    .where("users.active", true)
    .whereRaw(`goal_series."startDate" <= ${OWNERS_TODAY_SQL}`, { now });
}

export function findOrgIdsWithDueSeries(db, now) {
  return dueSeries(db, now).distinct().pluck("goal_series.orgId");
}

// Each comes with its owner's `today`.
export function findDueSeries(db, orgId, now) {
  return dueSeries(db, now)
    .where("goal_series.orgId", orgId)
    .select("goal_series.*", db.raw(`${OWNERS_TODAY_SQL} as today`, { now }));
}

export function findSeries(db, id) {
  return db("goal_series").where({ id }).first();
}

export async function insertSeries(db, series) {
  await db("goal_series").insert(series);
}

export async function changeSeries(db, id, changes) {
  await db("goal_series").where({ id }).update(changes);
}

export async function deleteSeries(db, id) {
  await db("goal_series").where({ id }).delete();
}

// The periods of the goal's series that come after it, and are not over.
export function findFollowingPeriods(db, goal, today) {
  return db("goals")
    .where({ seriesId: goal.seriesId, deletedAt: null })
    .whereNot({ id: goal.id })
    .where("startDate", ">", goal.startDate)
    .where("endDate", ">=", today);
}
