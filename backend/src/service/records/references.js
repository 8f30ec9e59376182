import { actsFor } from "@fieldpace/rules/access";
import { findOnceOverseenIds } from "../../repository/records/oversightRepository.js";
import { findRow, findRowInAnyOrganization } from "../../repository/records/recordRepository.js";
import { wasRemovedFrom } from "../../repository/records/removalRepository.js";
import { invalid } from "../errors.js";
import { idsActedFor } from "./scope.js";

// Checks of what a record points to, for a resource's `prepare` step. Each takes the version, { before, after },
// and looks only at a value that the edit changed: an old link or a departed owner never blocks other edits.

const LINKS = {
  goalId: { collection: "goals", message: "Choose a goal that you can see" },
  pipelineItemId: { collection: "pipelineItems", message: "Choose a prospect that you can see" }
};

export function hasChanged({ before, after }, field) {
  return before?.[field] !== after[field];
}

export async function requireActiveOwner(write, version) {
  if (!hasChanged(version, "ownerId") || version.after.ownerId === write.user.id) return;

  const owner = await findRow(write.trx, "users", write.orgId, version.after.ownerId);
  if (!owner?.active) throw invalid({ ownerId: "Choose an active member of your organization" });
}

export async function requireActivityType(write, version) {
  const { activityTypeId } = version.after;
  if (!activityTypeId || !hasChanged(version, "activityTypeId")) return;

  const type = await findRow(write.trx, "activityTypes", write.orgId, activityTypeId);
  if (!type) throw invalid({ activityTypeId: "Choose one of your organization's activity types" });
}

async function wasOnceVisible({ trx, user }, collection, target) {
  const everActedFor = [...idsActedFor(user), ...(await findOnceOverseenIds(trx, user.id))];
  return everActedFor.includes(target.ownerId) || wasRemovedFrom(trx, everActedFor, collection, target.id);
}

// The value to store for "goalId" or "pipelineItemId". An edit may wait on a phone for days, so a link whose target
// has gone, or gone to someone else, is dropped and the rest is saved. Only one that was never the writer's is refused.
export async function checkedLink(write, version, field) {
  const id = version.after[field];
  if (!id || !hasChanged(version, field)) return id;

  const { collection, message } = LINKS[field];
  const target = await findRowInAnyOrganization(write.trx, collection, id);
  if (!target) return null;
  if (actsFor(write.user, target.ownerId)) return target.deletedAt ? null : id;
  if (await wasOnceVisible(write, collection, target)) return null;
  throw invalid({ [field]: message });
}
