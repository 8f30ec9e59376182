import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { addRecord } from "../edits/editThunks";

export function recordWin(prospect, fields) {
  const win = { id: winProductionId(prospect.id), pipelineItemId: prospect.id, ownerId: prospect.ownerId };
  return addRecord("production", { ...fields, ...win });
}
