import { ACTIVITY_TYPE_FIELDS, STAGE_FIELDS, TEAM_FIELDS } from "../../dto/organizationFields.js";

// An organization's three short lists, which are always read whole.

export function findTeams(db, orgId) {
  return db("teams").where({ orgId }).select(TEAM_FIELDS).orderBy(["name", "id"]);
}

export function findActivityTypes(db, orgId) {
  return db("activity_types").where({ orgId }).select(ACTIVITY_TYPE_FIELDS).orderBy("order");
}

export function findStages(db, orgId) {
  return db("stages").where({ orgId }).select(STAGE_FIELDS).orderBy("order");
}

// Adds or changes the row. Gives false, and changes nothing, when its id is another organization's.
async function saveRow(db, table, row) {
  const saved = await db(table).insert(row, "id").onConflict("id").merge().where(`${table}.orgId`, row.orgId);
  return saved.length > 0;
}

export function saveTeam(db, team) {
  return saveRow(db, "teams", team);
}

export function saveActivityType(db, activityType) {
  return saveRow(db, "activity_types", activityType);
}

export function saveStage(db, stage) {
  return saveRow(db, "stages", stage);
}

// A prospect that was imported as won or lost has no stage change that leads to its stage.
export async function hasHeldProspects(db, { orgId, id }) {
  const { rows } = await db.raw(
    `select exists (select from stage_changes where "orgId" = :orgId and :id in ("fromStageId", "toStageId"))
      or exists (select from pipeline_items where "orgId" = :orgId and "stageId" = :id) as found`,
    { orgId, id }
  );
  return rows[0].found;
}
