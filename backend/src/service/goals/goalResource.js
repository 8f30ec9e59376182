import { randomUUID } from "node:crypto";
import { actsFor, canEditGoal } from "@fieldpace/rules/access";
import { GOAL_DEFAULTS, GOAL_FIELD_GROUPS, goalChanges, goalSchema } from "@fieldpace/rules/validation/goal";
import { goalDto } from "../../dto/goalDto.js";
import { findGoalWithActual } from "../../repository/goals/goalRepository.js";
import { forbidden } from "../errors.js";
import { requireActiveOwner, requireActivityType } from "../records/references.js";
import { refreshGoalStatuses } from "./goalStatusService.js";
import { followEditInSeries } from "./seriesService.js";

// An edit can only archive a goal or bring it back. Once it is saved, the facts decide among the other statuses.
function statusToStore({ before, after }) {
  if (after.status === "archived") return "archived";
  return before && before.status !== "archived" ? before.status : "active";
}

async function prepare(write, version) {
  const { after } = version;
  if (!actsFor(write.user, after.ownerId)) {
    throw forbidden("You can set goals only for yourself and people you oversee");
  }
  await requireActiveOwner(write, version);
  await requireActivityType(write, version);

  return {
    ...after,
    activityTypeId: after.metric === "activityCount" ? after.activityTypeId : null,
    status: statusToStore(version),
    seriesId: after.seriesId ?? (after.repeat ? randomUUID() : null)
  };
}

async function afterSave(write, version) {
  await refreshGoalStatuses(write, { ids: [version.after.id] });
  await followEditInSeries(write, version);
}

export const goalResource = {
  collection: "goals",
  noun: "goal",
  defaults: GOAL_DEFAULTS,
  fieldGroups: GOAL_FIELD_GROUPS,
  changesSchema: () => goalChanges,
  recordSchema: goalSchema,
  canSee: (user, goal) => actsFor(user, goal.ownerId),
  editRefusal: (user, goal) =>
    canEditGoal(user, goal) ? null : "Only a manager can change a goal that was set for you",
  prepare,
  afterSave,
  present: async ({ db }, user, goal) => goalDto(await findGoalWithActual(db, goal.id))
};
