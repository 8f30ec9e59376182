import { actsFor } from "@fieldpace/rules/access";
import { prospectSearchText } from "@fieldpace/rules/search";
import { PROSPECT_DEFAULTS, prospectFields } from "@fieldpace/rules/validation/pipeline";
import { recordDto } from "../../dto/recordFields.js";
import { findRow } from "../../repository/records/recordRepository.js";
import { invalid } from "../errors.js";
import { hasChanged } from "../records/references.js";
import { refreshOthersProduction } from "./othersProduction.js";
import { requireOverseenOwner } from "./owners.js";
import { addStageMove, startStageHistories } from "./stageHistory.js";

// An archived stage is accepted, since it may have been archived while the edit waited on a phone.
async function requireStage(write, version) {
  if (!hasChanged(version, "stageId")) return;

  const stage = await findRow(write.trx, "stages", write.orgId, version.after.stageId);
  if (!stage) throw invalid({ stageId: "Choose one of your organization's stages" });
}

async function prepare(write, version) {
  await requireOverseenOwner(write, version);
  await requireStage(write, version);
  return { ...version.after, searchText: prospectSearchText(version.after) };
}

async function afterSave(write, version) {
  if (!version.before) return startStageHistories(write, [version.after]);

  if (hasChanged(version, "stageId")) await addStageMove(write, version);
  if (hasChanged(version, "ownerId")) await refreshOthersProduction(write, [version.after.id]);
}

export const prospectResource = {
  collection: "pipelineItems",
  noun: "prospect",
  defaults: PROSPECT_DEFAULTS,
  changesSchema: (currency) => prospectFields(currency).partial(),
  recordSchema: prospectFields,
  canSee: (user, prospect) => actsFor(user, prospect.ownerId),
  editRefusal: () => null,
  prepare,
  afterSave,
  present: (context, user, prospect) => recordDto("pipelineItems", prospect)
};
