import { ORGANIZATION_FIELDS } from "../../dto/organizationFields.js";

export function findOrganization(db, id) {
  return db("organizations").where({ id }).first(ORGANIZATION_FIELDS);
}

export function insertOrganization(db, organization) {
  return db("organizations").insert(organization);
}

export function insertSyncCounter(db, orgId, value) {
  return db("sync_counters").insert({ orgId, value });
}

export async function updateOrganization(db, id, changes) {
  const [saved] = await db("organizations").where({ id }).update(changes, ORGANIZATION_FIELDS);
  return saved;
}

// Deleted records count, since they can be restored.
export async function hasAmounts(db, orgId) {
  const { rows } = await db.raw(
    `select exists (select from production where "orgId" = :orgId)
      or exists (select from pipeline_items where "orgId" = :orgId and "expectedValue" > 0)
      or exists (select from goals where "orgId" = :orgId and metric = 'productionAmount') as found`,
    { orgId }
  );
  return rows[0].found;
}
