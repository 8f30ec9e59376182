import { OWNERS_TODAY_SQL } from "../ownersDaySql.js";
import { quietProspectsOf } from "../pipeline/prospectListRepository.js";

// A whole import goes quiet on the same day, and nobody reviews thousands.
const MOST_QUIET_PROSPECTS = 24;

// Someone with no team is compared with the other agents who have none.
const REVIEWED_PERSON_SQL = `
  select
    id, name, ${OWNERS_TODAY_SQL} as today,
    array(
      select peer.id
      from users peer
      where peer."orgId" = users."orgId" and peer."teamId" is not distinct from users."teamId"
        and (peer.role = 'agent' or peer.id = users.id)
    ) as "teamMemberIds"
  from users
  where id = :userId`;

// A commitment is a task given to its owner by someone who oversees them.
const COMMITMENTS_SQL = `
  select
    tasks.id, "ownerId", title, status, "dueAt", "completedOn",
    ("dueAt" at time zone owner."timeZone")::date as "dueOn",
    (tasks."createdAt" at time zone owner."timeZone")::date as "agreedOn"
  from tasks
  join users owner on owner.id = tasks."ownerId"
  join users giver on giver.id = tasks."createdBy"
  left join teams on teams.id = owner."teamId"
  where "ownerId" = :userId and "createdBy" <> "ownerId"
    and (giver.role = 'admin' or giver.id = any(teams."managerIds"))
    and status <> 'cancelled' and not "isTally" and "deletedAt" is null
    and (status = 'open' or "completedOn" >= :from or ("dueAt" at time zone owner."timeZone")::date >= :from)
  order by "dueAt", tasks."createdAt", tasks.id`;

export async function findReviewedPerson(db, userId, now) {
  const { rows } = await db.raw(REVIEWED_PERSON_SQL, { userId, now });
  return rows[0];
}

// Those that are still open, and those that were due or done on the given day or later.
export async function findCommitments(db, userId, from) {
  const { rows } = await db.raw(COMMITMENTS_SQL, { userId, from });
  return rows;
}

// How many there are, and those that have been quiet the longest.
export async function findQuietProspects(db, userId, now) {
  const quiet = () => db.from(quietProspectsOf(db, userId, now).as("quiet"));
  const { count } = await quiet().count().first();
  const items = await quiet()
    .select("id", "prospectName", "stageId", "expectedValue", "quietDays")
    .orderBy([{ column: "quietDays", order: "desc" }, { column: "expectedValue", order: "desc" }, "id"])
    .limit(MOST_QUIET_PROSPECTS);
  return { count, items };
}
