import { randomUUID } from "node:crypto";
import { actsFor } from "@fieldpace/rules/access";
import { isWinProduction } from "@fieldpace/rules/pipeline/win";
import { PRODUCTION_DEFAULTS, productionFields } from "@fieldpace/rules/validation/pipeline";
import { recordDto } from "../../dto/recordFields.js";
import { changeSaleId } from "../../repository/pipeline/productionRepository.js";
import { findRow } from "../../repository/records/recordRepository.js";
import { invalid } from "../errors.js";
import { refreshGoalStatuses } from "../goals/goalStatusService.js";
import { checkedLink, hasChanged } from "../records/references.js";
import { isGoneForGood } from "../records/restoreWindow.js";
import { refreshOthersProduction } from "./othersProduction.js";
import { requireOverseenOwner } from "./owners.js";

function findProspectOf(write, sale) {
  return findRow(write.trx, "pipelineItems", write.orgId, sale.pipelineItemId);
}

// True when a win is recorded for the first time, or anew after its sale was removed.
function recordsWin({ before, after, changes }) {
  return isWinProduction(after) && "pipelineItemId" in changes && (!before || before.deletedAt !== null);
}

async function prepare(write, version) {
  // Moved elsewhere it would keep the win's id, and the prospect's next win would overwrite it.
  if (version.before && isWinProduction(version.before) && hasChanged(version, "pipelineItemId")) {
    throw invalid({ pipelineItemId: "The sale that won a prospect stays with that prospect" });
  }

  const sale = { ...version.after, pipelineItemId: await checkedLink(write, version, "pipelineItemId") };
  const wonProspect = recordsWin({ ...version, after: sale }) && (await findProspectOf(write, sale));
  if (wonProspect && actsFor(write.user, wonProspect.ownerId)) return { ...sale, ownerId: wonProspect.ownerId };

  await requireOverseenOwner(write, version);
  return sale;
}

async function afterSave(write, { before, after, changes }) {
  const sales = before ? [before, after] : [after];
  // `changes` still names the prospect when the link was dropped, because it had gone to someone else meanwhile.
  const prospectIds = [before, after, changes].map((fields) => fields?.pipelineItemId).filter(Boolean);

  await refreshOthersProduction(write, prospectIds);
  await refreshGoalStatuses(write, {
    ownerIds: sales.map((sale) => sale.ownerId),
    days: sales.map((sale) => sale.date)
  });
}

// A deleted win keeps its id. Where it cannot simply be brought back, because it is a former owner's or is past
// restoring, it moves to another id so that the prospect can be won again.
async function vacateId(write, sale) {
  if (!sale.deletedAt || !isWinProduction(sale)) return false;

  const prospect = await findProspectOf(write, sale);
  if (!prospect || !actsFor(write.user, prospect.ownerId)) return false;
  if (prospect.ownerId === sale.ownerId && !isGoneForGood(sale, write.now)) return false;

  await changeSaleId(write.trx, sale.id, randomUUID());
  return true;
}

export const productionResource = {
  collection: "production",
  noun: "sale",
  defaults: PRODUCTION_DEFAULTS,
  changesSchema: (currency) => productionFields(currency).partial(),
  recordSchema: productionFields,
  canSee: (user, sale) => actsFor(user, sale.ownerId),
  editRefusal: () => null,
  vacateId,
  prepare,
  afterSave,
  present: (context, user, sale) => recordDto("production", sale)
};
