import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { addRecord, removeRecord } from "../edits/editThunks";

export function recordWin(prospect, fields) {
  const win = { id: winProductionId(prospect.id), pipelineItemId: prospect.id, ownerId: prospect.ownerId };
  return addRecord("production", { ...fields, ...win });
}

// For a sale that this phone has not read. The name labels the edit, should the server refuse it.
export function removeWin({ id, prospectName }) {
  return removeRecord("production", { id: winProductionId(id), prospectName });
}
