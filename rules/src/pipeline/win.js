import { v5 as nameBasedId } from "uuid";

const WIN_NAMESPACE = "6f0c1f5e-8a53-4b0e-9d47-2c7a1be3d904";

// Every phone gives a win's sale the same id, so recording it twice edits one record.
export function winProductionId(prospectId) {
  return nameBasedId(prospectId, WIN_NAMESPACE);
}

export function isWinProduction({ id, pipelineItemId }) {
  return Boolean(pipelineItemId) && id === winProductionId(pipelineItemId);
}
