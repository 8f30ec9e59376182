import { recordDto } from "./recordFields.js";

// A list adds what a phone works out for itself about its own records, but cannot about anyone else's.

export function listedProspectDto(row) {
  const { nextTask, lastContactOn, hasProduction } = row;
  return {
    ...recordDto("pipelineItems", row),
    nextTask: nextTask && { ...nextTask, dueAt: nextTask.dueAt && new Date(nextTask.dueAt).toISOString() },
    lastContactOn,
    hasProduction
  };
}

export function listedSaleDto(row) {
  return { ...recordDto("production", row), prospectName: row.prospectName };
}
