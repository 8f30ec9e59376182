import { randomUUID } from "node:crypto";
import { prospectSearchText } from "@fieldpace/rules/search";
import { PROSPECT_DEFAULTS } from "@fieldpace/rules/validation/pipeline";
import { insertRecords, newRecord } from "../records/saveRecords.js";
import { startStageHistories } from "./stageHistory.js";

/**
 * Stores many prospects in three statements, and gives them. Each row is already checked, has its `ownerId` and
 * `stageId`, and may have an `importId`. Those that arrive won or lost get no stage change, which keeps them out
 * of conversion.
 */
export async function insertImportedProspects(write, rows, stages) {
  const prospects = rows.map((row) => {
    const fields = { ...PROSPECT_DEFAULTS, importId: null, ...row };
    return newRecord(write, { ...fields, id: randomUUID(), searchText: prospectSearchText(fields) });
  });
  const openStageIds = stages.filter((stage) => stage.kind === "open").map((stage) => stage.id);
  const openProspects = prospects.filter((prospect) => openStageIds.includes(prospect.stageId));

  await insertRecords(write, "pipelineItems", "import", prospects);
  await startStageHistories(write, openProspects);
  return prospects;
}
