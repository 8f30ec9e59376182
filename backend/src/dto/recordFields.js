// The columns that a record's owner may read. One that is not named here is never answered, synced or logged.

const BOOKKEEPING_FIELDS = ["id", "orgId", "createdBy", "createdAt", "updatedAt"];

export const CONTENT_FIELDS = {
  tasks: [
    "ownerId",
    "title",
    "notes",
    "goalId",
    "pipelineItemId",
    "activityTypeId",
    "dueAt",
    "durationMin",
    "status",
    "completedAt",
    "completedOn",
    "outcome",
    "isTally",
    "calendarSync"
  ],
  goals: ["ownerId", "title", "metric", "activityTypeId", "target", "startDate", "endDate", "status", "repeat"],
  pipelineItems: [
    "ownerId",
    "prospectName",
    "company",
    "phone",
    "email",
    "productType",
    "expectedValue",
    "stageId",
    "notes"
  ],
  production: ["ownerId", "pipelineItemId", "amount", "productType", "date"]
};

export const RECORD_FIELDS = {
  tasks: [...BOOKKEEPING_FIELDS, ...CONTENT_FIELDS.tasks],
  goals: [...BOOKKEEPING_FIELDS, ...CONTENT_FIELDS.goals, "seriesId", "isException"],
  pipelineItems: [...BOOKKEEPING_FIELDS, ...CONTENT_FIELDS.pipelineItems, "hasOthersProduction"],
  production: [...BOOKKEEPING_FIELDS, ...CONTENT_FIELDS.production],
  stageChanges: ["id", "pipelineItemId", "fromStageId", "toStageId", "byUserId", "ownerId", "at"],
  notifications: ["id", "ownerId", "kind", "title", "body", "recordId", "createdAt", "readAt"]
};

export function recordDto(collection, row) {
  const record = {};
  for (const field of RECORD_FIELDS[collection]) record[field] = row[field];
  return record;
}
