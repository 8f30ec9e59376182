import { QUIET_AFTER_DAYS } from "@fieldpace/rules/pipeline/nextStep";
import { FIELD_BREAK } from "@fieldpace/rules/search";
import { RECORD_FIELDS } from "../../dto/recordFields.js";
import { OWNERS_TODAY_SQL, ownersDayOf } from "../ownersDaySql.js";
import { readPage } from "../records/paging.js";

// The twins of rules/pipeline/nextStep. Only the owner's tasks count, since those are all that their phone holds.

const OWNERS_TASKS = `
  from tasks
  where tasks."pipelineItemId" = prospects.id and tasks."ownerId" = prospects."ownerId" and tasks."deletedAt" is null`;

const OPEN_TASKS = `${OWNERS_TASKS} and tasks.status = 'open'`;

const NEXT_TASK = `(
  select json_build_object('id', id, 'title', title, 'activityTypeId', "activityTypeId", 'dueAt', "dueAt")
  ${OPEN_TASKS} order by "dueAt", id limit 1)`;

const LAST_CONTACT_ON = `greatest(
  ${ownersDayOf(`prospects."createdAt"`)},
  ${ownersDayOf(`(select max(at) from stage_changes where "pipelineItemId" = prospects.id)`)},
  (select max("completedOn") ${OWNERS_TASKS}))`;

const NEEDS_ATTENTION = {
  noNextStep: `stages.kind = 'open' and not exists (select ${OPEN_TASKS})`,
  quiet: `stages.kind = 'open'
    and not exists (select ${OPEN_TASKS} and ${ownersDayOf(`tasks."dueAt"`)} >= ${OWNERS_TODAY_SQL})
    and ${OWNERS_TODAY_SQL} - ${LAST_CONTACT_ON} >= ${QUIET_AFTER_DAYS}`
};

const HAS_PRODUCTION = `(prospects."hasOthersProduction" or
  (select count(*) from production where "pipelineItemId" = prospects.id and "deletedAt" is null) > 0)`;

const BY_STAGE_THEN_NEWEST = {
  keys: [`stages."order"`, `(extract(epoch from prospects."createdAt") * -1000)::bigint`, "prospects.id"]
};

// strpos, unlike LIKE, has no wildcards to escape.
function whereFound(query, { text, digits, stageIds }) {
  query.whereRaw(
    `(prospects."stageId" = any(:stageIds)
      or strpos(prospects."searchText", :text) > 0
      or strpos(split_part(prospects."searchText", :fieldBreak, 1), :digits) > 0)`,
    { text, digits, stageIds, fieldBreak: FIELD_BREAK }
  );
}

function matchingProspects(db, { ownerIds, stageId, terms, attention, now }) {
  const query = db({ prospects: "pipeline_items" })
    .join("stages", "stages.id", "prospects.stageId")
    .join("users", "users.id", "prospects.ownerId")
    .whereRaw(`prospects."ownerId" = any(?)`, [ownerIds])
    .whereNull("prospects.deletedAt");
  if (stageId) query.where("prospects.stageId", stageId);
  if (terms) whereFound(query, terms);
  if (attention) query.whereRaw(NEEDS_ATTENTION[attention], { now });
  return query;
}

function listedProspects(db, filter) {
  return matchingProspects(db, filter)
    .select(RECORD_FIELDS.pipelineItems.map((field) => `prospects.${field}`))
    .select(db.raw(`${NEXT_TASK} as "nextTask", ${LAST_CONTACT_ON} as "lastContactOn"`))
    .select(db.raw(`${HAS_PRODUCTION} as "hasProduction"`));
}

export function readProspects(db, filter) {
  return readPage(listedProspects(db, filter), BY_STAGE_THEN_NEWEST, filter);
}

export function findStageTotals(db, filter) {
  return matchingProspects(db, filter)
    .select({ stageId: "stages.id" })
    .count({ count: "*" })
    .sum({ value: "prospects.expectedValue" })
    .groupBy("stages.id")
    .orderBy("stages.order");
}

export function quietProspectsOf(db, ownerId, now) {
  return listedProspects(db, { ownerIds: [ownerId], attention: "quiet", now }).select(
    db.raw(`${OWNERS_TODAY_SQL} - ${LAST_CONTACT_ON} as "quietDays"`, { now })
  );
}
