import { GOAL_ACTUAL_SQL, GOAL_STATUS_SQL } from "../goals/goalSql.js";
import { TABLES } from "../records/tables.js";

// The first and last day of a record, for a period and for the order of the rows. They need a :timeZone binding.
const CREATION_DAY = `("createdAt" at time zone :timeZone)::date`;
const TASK_DAY = `coalesce("completedOn", ("dueAt" at time zone :timeZone)::date, ${CREATION_DAY})`;
const DAYS = {
  pipelineItems: { first: CREATION_DAY, last: CREATION_DAY },
  tasks: { first: TASK_DAY, last: TASK_DAY },
  production: { first: "date", last: "date" },
  goals: { first: `"startDate"`, last: `"endDate"` }
};

function recordsOf(db, collection, ownerIds) {
  const table = TABLES[collection];
  return db(table).whereRaw(`${table}."ownerId" = any(?)`, [ownerIds]).whereNull(`${table}.deletedAt`);
}

export function findIdsToExport(db, collection, { ownerIds, from, to, timeZone, limit }) {
  const { first, last } = DAYS[collection];
  const query = recordsOf(db, collection, ownerIds);
  if (from) query.whereRaw(`${last} >= :from`, { from, timeZone });
  if (to) query.whereRaw(`${first} <= :to`, { to, timeZone });
  return query.orderByRaw(`${first}, "createdAt", seq`, { timeZone }).limit(limit).pluck("id");
}

// A batch is { ids, visibleOwnerIds, timeZone, now }. Its rows come in the order of the ids.
function batchOf(db, collection, { ids, visibleOwnerIds }) {
  const table = TABLES[collection];
  return recordsOf(db, collection, visibleOwnerIds)
    .select(`${table}.*`, "users.name as owner", "users.email as ownerEmail")
    .joinRaw(`join unnest(?::uuid[]) with ordinality wanted (id, position) on wanted.id = ${table}.id`, [ids])
    .join("users", "users.id", `${table}.ownerId`)
    .whereRaw(`${table}.id = any(?)`, [ids])
    .orderBy("wanted.position");
}

// A record can outlast its owner's sight of what it links to, and then the link's name is not theirs to read.
function joinVisible(query, table, link, { visibleOwnerIds }) {
  query.joinRaw(
    `left join ${table} on ${table}.id = ${link} and ${table}."ownerId" = any(?) and ${table}."deletedAt" is null`,
    [visibleOwnerIds]
  );
}

function localTime(db, column, name, { timeZone }) {
  return db.raw("to_char(?? at time zone ?, 'YYYY-MM-DD HH24:MI') as ??", [column, timeZone, name]);
}

export function findProspectBatch(db, batch) {
  return batchOf(db, "pipelineItems", batch)
    .select("stages.name as stage", localTime(db, "pipeline_items.createdAt", "added", batch))
    .join("stages", "stages.id", "pipeline_items.stageId");
}

export function findTaskBatch(db, batch) {
  return batchOf(db, "tasks", batch)
    .select("activity_types.name as activityType", "pipeline_items.prospectName", "goals.title as goal")
    .select(localTime(db, "tasks.dueAt", "due", batch))
    .leftJoin("activity_types", "activity_types.id", "tasks.activityTypeId")
    .modify(joinVisible, "pipeline_items", `tasks."pipelineItemId"`, batch)
    .modify(joinVisible, "goals", `tasks."goalId"`, batch);
}

export function findProductionBatch(db, batch) {
  return batchOf(db, "production", batch)
    .select("pipeline_items.prospectName")
    .modify(joinVisible, "pipeline_items", `production."pipelineItemId"`, batch);
}

export function findGoalBatch(db, batch) {
  return batchOf(db, "goals", batch)
    .select("activity_types.name as activityType")
    .select(db.raw(`${GOAL_ACTUAL_SQL} as actual, ${GOAL_STATUS_SQL} as "statusNow"`, { now: batch.now }))
    .leftJoin("activity_types", "activity_types.id", "goals.activityTypeId");
}
