import { REMINDER_LEAD_MINUTES, SUMMARY_HOUR } from "@fieldpace/rules/notifications";

// How long after the hour a summary still goes out, when no server was running on the hour.
const SUMMARY_GRACE_MINUTES = 90;

// The occasion names the owner and the due time, so a task that is moved or reassigned is reminded of anew.
export async function findTasksToRemind(db, now) {
  const { rows } = await db.raw(
    `select * from (
       select tasks.id, tasks.title, tasks."ownerId",
         to_char(tasks."dueAt" at time zone users."timeZone", :timeFormat) as "dueTimeText",
         concat_ws(' ', 'reminder', tasks.id, tasks."ownerId", extract(epoch from tasks."dueAt")) as occasion
       from tasks join users on users.id = tasks."ownerId"
       where tasks.status = 'open' and tasks."deletedAt" is null
         and tasks."dueAt" > :now
         and tasks."dueAt" <= cast(:now as timestamptz) + make_interval(mins => :leadMinutes)
     ) due
     where not exists (select from notified_occasions where occasion = due.occasion)`,
    { now, timeFormat: "HH24:MI", leadMinutes: REMINDER_LEAD_MINUTES }
  );
  return rows;
}

export async function findAgentsToSummarize(db, now) {
  const { rows } = await db.raw(
    `select * from (
       select users.id, users."orgId", users."timeZone", users.workdays, organizations.currency, local::date as today,
         concat_ws(' ', 'summary', users.id, local::date) as occasion
       from users
       join organizations on organizations.id = users."orgId"
       cross join timezone(users."timeZone", cast(:now as timestamptz)) as local
       where users.active and users.role = 'agent'
         and local::time - make_time(:hour, 0, 0) between interval '0' and make_interval(mins => :graceMinutes)
     ) due
     where not exists (select from notified_occasions where occasion = due.occasion)`,
    { now, hour: SUMMARY_HOUR, graceMinutes: SUMMARY_GRACE_MINUTES }
  );
  return rows;
}

export async function countOpenTasks(db, { id, timeZone, today }) {
  const { rows } = await db.raw(
    `select count(*) filter (where ("dueAt" at time zone :timeZone)::date = :today) as "dueCount",
       count(*) filter (where ("dueAt" at time zone :timeZone)::date < :today) as "overdueCount"
     from tasks
     where "ownerId" = :id and status = 'open' and "deletedAt" is null`,
    { id, timeZone, today }
  );
  return rows[0];
}

export function findGoalsOnDay(db, ownerId, day) {
  return db("goals").where({ ownerId, deletedAt: null }).where("startDate", "<=", day).where("endDate", ">=", day);
}
