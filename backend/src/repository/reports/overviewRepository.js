import { GOAL_ACTUAL_SQL } from "../goals/goalSql.js";
import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";

const RUNNING_GOALS = `
  select target, "startDate", "endDate", status, ${GOAL_ACTUAL_SQL} as actual
  from goals
  where "ownerId" = users.id and "deletedAt" is null and status <> 'archived'
    and "endDate" >= ${OWNERS_TODAY_SQL} and "startDate" <= ${OWNERS_TODAY_SQL}`;

const OVERVIEW_SQL = `
  select
    users.id as "userId", name, role, workdays, ${OWNERS_TODAY_SQL} as today,
    latest."completedAt" as "lastActiveAt", latest."completedOn" as "lastActiveOn",
    (select coalesce(json_agg(goal), '[]') from (${RUNNING_GOALS}) goal) as goals
  from users
  left join lateral (
    select "completedAt", "completedOn"
    from tasks
    where "ownerId" = users.id and status = 'done' and "deletedAt" is null
    order by "completedOn" desc, "completedAt" desc
    limit 1
  ) latest on true
  where users.id = any(:ownerIds) and active
  order by name, users.id`;

// The active people among these, each with their running goals and the time of their latest done task.
export async function findOverviewFacts(db, ownerIds, now) {
  const { rows } = await db.raw(OVERVIEW_SQL, { ownerIds, now });
  return rows;
}
