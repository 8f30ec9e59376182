import { GOAL_ACTUAL_SQL } from "../goals/goalSql.js";
import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";
import { CONVERSION_SQL } from "./conversionSql.js";

// The period starts and ends at midnight in each person's own zone.
const PEOPLE = `
  select
    id, name, role, active, ${OWNERS_TODAY_SQL} as today,
    cast(:from as date)::timestamp at time zone "timeZone" as starts,
    (cast(:to as date) + 1)::timestamp at time zone "timeZone" as ends
  from users
  where id = any(:ownerIds)`;

// A won stage is later than every open one, and a lost stage is never later.
const STEPS = `
  select
    id, name, kind, archived,
    case when kind <> 'lost' then rank() over (order by kind = 'won', "order", id) end as rank
  from stages
  where "orgId" = :orgId`;

const ACTIVITY_TYPES = `
  select id, name, kind, "countsAsActivity", archived from activity_types where "orgId" = :orgId order by "order", id`;

const DONE_TASKS = `tasks where "ownerId" = any(:ownerIds) and status = 'done' and "deletedAt" is null`;
const COUNTS_AS_ACTIVITY = `"activityTypeId" = any(array(select id from types where "countsAsActivity"))`;
const SALES = `production where "ownerId" = any(:ownerIds) and "deletedAt" is null`;

const PARTS = {
  people: `select id, name, role, active, today from people order by name, id`,

  activityTypes: `select * from types`,

  stages: `select id, name, archived from steps where kind = 'open' order by rank`,

  work: `
    select "ownerId", "activityTypeId", outcome, count(*)
    from ${DONE_TASKS} and "completedOn" between :from and :to
    group by "ownerId", "activityTypeId", outcome`,

  dueTasks: `
    select people.id as "ownerId", due, completed
    from people
    cross join lateral (
      select count(*) as due, count(*) filter (where status = 'done') as completed
      from tasks
      where "ownerId" = people.id and "dueAt" >= people.starts and "dueAt" < people.ends
        and status <> 'cancelled' and not "isTally" and "deletedAt" is null
    ) counts
    where due > 0`,

  sales: `
    select "ownerId", "productType", sum(amount) as total, count(*)
    from ${SALES} and date between :from and :to
    group by "ownerId", "productType"`,

  conversion: CONVERSION_SQL,

  goals: `
    select
      id, "ownerId", title, metric, "activityTypeId", target, "startDate", "endDate", status,
      ${GOAL_ACTUAL_SQL} as actual
    from goals
    where "ownerId" = any(:ownerIds) and "deletedAt" is null and "endDate" >= :from and "startDate" <= :to
    order by "startDate", "endDate", title, id`,

  activityByDay: `
    select "completedOn" as day, count(*) as value
    from ${DONE_TASKS} and "completedOn" between :previousFrom and :to and ${COUNTS_AS_ACTIVITY}
    group by "completedOn"`,

  productionByDay: `
    select date as day, sum(amount) as value from ${SALES} and date between :previousFrom and :to group by date`
};

const PARTS_AS_COLUMNS = Object.entries(PARTS).map(
  ([name, rows]) => `(select coalesce(json_agg(part), '[]') from (${rows}) part) as "${name}"`
);

// One statement reads one snapshot, so that a report's figures agree with each other while people keep working.
export const REPORT_SQL = `
  with people as (${PEOPLE}), steps as (${STEPS}), types as (${ACTIVITY_TYPES})
  select (cast(:now as timestamptz) at time zone :timeZone)::date as today, ${PARTS_AS_COLUMNS.join(", ")}`;

// Takes { orgId, ownerIds, from, to, previousFrom, now, timeZone }. Gives the reader's today, and each part's rows.
export async function findReportFacts(db, bindings) {
  const { rows } = await db.raw(REPORT_SQL, bindings);
  return rows[0];
}
