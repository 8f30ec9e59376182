import { readPage } from "../records/paging.js";
import { GOAL_ACTUAL_SQL } from "./goalSql.js";

const LATEST_END_FIRST = { keys: ['"endDate"', "id"], direction: "desc" };

function goalsWithActuals(db) {
  return db("goals").select("goals.*", db.raw(`${GOAL_ACTUAL_SQL} as actual`));
}

export function findGoalWithActual(db, id) {
  return goalsWithActuals(db).where({ id }).first();
}

export function readGoals(db, ownerIds, filter) {
  const query = goalsWithActuals(db).whereRaw(`"ownerId" = any(?)`, [ownerIds]).whereNull("deletedAt");

  if (filter.archived !== undefined) query.where("status", filter.archived ? "=" : "<>", "archived");
  if (filter.status) query.where("status", filter.status);
  if (filter.endsFrom) query.where("endDate", ">=", filter.endsFrom);
  if (filter.endsBefore) query.where("endDate", "<", filter.endsBefore);
  if (filter.startsBy) query.where("startDate", "<=", filter.startsBy);
  if (filter.startsAfter) query.where("startDate", ">", filter.startsAfter);
  return readPage(query, LATEST_END_FIRST, filter);
}
