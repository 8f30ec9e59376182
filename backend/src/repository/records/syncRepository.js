import { OWNED_COLLECTIONS } from "@fieldpace/rules/collections";
import {
  ACTIVITY_TYPE_FIELDS,
  ORGANIZATION_FIELDS,
  STAGE_FIELDS,
  TEAM_FIELDS,
  USER_FIELDS
} from "../../dto/organizationFields.js";
import { RECORD_FIELDS } from "../../dto/recordFields.js";
import { TABLES } from "./tables.js";

const IN_ORGANIZATION = `"orgId" = :orgId`;
const OWNED = `"ownerId" = :userId and "deletedAt" is null`;
const OF_OWNED_PROSPECT = `"holderId" = :userId
  and (select "deletedAt" is null from pipeline_items where id = "pipelineItemId")`;

// What a phone holds of each collection.
const HELD = [
  { collection: "organizations", fields: ORGANIZATION_FIELDS, condition: "id = :orgId" },
  { collection: "users", fields: USER_FIELDS, condition: IN_ORGANIZATION },
  { collection: "teams", fields: TEAM_FIELDS, condition: IN_ORGANIZATION },
  { collection: "activityTypes", fields: ACTIVITY_TYPE_FIELDS, condition: IN_ORGANIZATION },
  { collection: "stages", fields: STAGE_FIELDS, condition: IN_ORGANIZATION },
  { collection: "tasks", fields: RECORD_FIELDS.tasks, condition: OWNED },
  { collection: "goals", fields: RECORD_FIELDS.goals, condition: OWNED },
  { collection: "pipelineItems", fields: RECORD_FIELDS.pipelineItems, condition: OWNED },
  { collection: "stageChanges", fields: RECORD_FIELDS.stageChanges, condition: OF_OWNED_PROSPECT },
  { collection: "production", fields: RECORD_FIELDS.production, condition: OWNED },
  { collection: "notifications", fields: RECORD_FIELDS.notifications, condition: `"ownerId" = :userId` }
];

const NEW_REMOVALS = `removals where "userId" = :userId and seq > :since`;
const IN_PAGE = "seq <= page.last";

function newRows({ collection, condition }) {
  return `${TABLES[collection]} where ${condition} and seq > :since`;
}

// The phone compares times as text, so they are written just as JavaScript writes them.
function answerColumn(field) {
  const isTime = field === "at" || field.endsWith("At");
  return isTime
    ? `to_char("${field}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
    : `"${field}"`;
}

function changesEntry(held) {
  return `'${held.collection}', array_to_json(array(
    select record from (
      select ${held.fields.map(answerColumn).join(", ")} from ${newRows(held)} and ${IN_PAGE} order by seq
    ) record
  ))`;
}

// A record that has since come back to this phone is not reported as removed.
function removedEntry({ collection, condition }) {
  return `'${collection}', array(
    select "recordId" from removed where collection = '${collection}'
      and (select ${condition} from ${TABLES[collection]} where id = removed."recordId") is not true
  )`;
}

const NEW_SEQS = [...HELD.map(newRows), NEW_REMOVALS]
  .map((rows) => `(select seq from ${rows} order by seq limit :limit + 1)`)
  .join(" union all ");

const REMOVABLE = HELD.filter(({ collection }) => OWNED_COLLECTIONS.includes(collection));

// Whether a record has passed from someone whose records the user sees in full to someone whose they do not.
const LOST_SIGHT = `exists (
  select from removals
  where "userId" = any(:actedForIds) and seq > :since and ${IN_PAGE}
    and "newOwnerId" is not null and "newOwnerId" <> all(:actedForIds)
)`;

// A single statement reads every table, and the counter, in one snapshot.
const PULL = `
  with next_page as (${NEW_SEQS} order by seq offset :limit limit 1),
  page as materialized (
    select coalesce(next_page.seq - 1, value) as last, next_page.seq is not null as more
    from sync_counters left join next_page on true where ${IN_ORGANIZATION}
  ),
  removed as (select collection, "recordId" from page, ${NEW_REMOVALS} and ${IN_PAGE})
  select last, more, ${LOST_SIGHT} as "lostSight",
    json_build_object(${HELD.map(changesEntry).join(", ")})::text as "changesJson",
    json_build_object(${REMOVABLE.map(removedEntry).join(", ")})::text as "removedJson"
  from page`;

// Restoring a dump makes the table anew, under another object id, and so changes the epoch with no further step.
export function findCounter(db, orgId) {
  return db("sync_counters")
    .where({ orgId })
    .first(db.raw("concat(epoch, '-', tableoid) as epoch"), "value")
    .options({ name: "find_counter" });
}

// Up to `limit` changes after `since`, as JSON text, and the `last` counter value that they cover.
export async function readChanges(db, { orgId, userId, actedForIds, since, limit }) {
  const { rows } = await db.raw(PULL, { orgId, userId, actedForIds, since, limit }).options({ name: "pull_changes" });
  return rows[0];
}

export function renewEpochs(db) {
  return db("sync_counters").update({ epoch: db.raw("gen_random_uuid()") });
}
