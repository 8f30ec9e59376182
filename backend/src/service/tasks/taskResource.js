import { PRIVATE_TASK_FIELDS, taskAccess } from "@fieldpace/rules/access";
import { TASK_DEFAULTS, TASK_FIELD_GROUPS, taskChanges, taskFields } from "@fieldpace/rules/validation/task";
import { taskDto } from "../../dto/taskDto.js";
import { findOwnersDay } from "../../repository/accounts/userRepository.js";
import { parseInput } from "../errors.js";
import { refreshGoalStatuses } from "../goals/goalStatusService.js";
import { notifyTaskAssigned } from "../notifications/notify.js";
import { checkedLink, hasChanged, requireActiveOwner, requireActivityType } from "../records/references.js";

const FIELDS_THAT_GOALS_COUNT = ["ownerId", "activityTypeId", "completedOn", "deletedAt"];

function creatorRefusal(task, changes) {
  if (PRIVATE_TASK_FIELDS.some((field) => field in changes)) {
    return "Only this task's owner or their manager can change its notes, goal or prospect";
  }
  // Whoever owns a task reads all of it, so choosing its owner would be a way to read what is private.
  const changesOwner = "ownerId" in changes && changes.ownerId !== task.ownerId;
  if (changesOwner && PRIVATE_TASK_FIELDS.some((field) => task[field])) {
    return "This task has private details, so only its owner or their manager can pass it on";
  }
  return null;
}

function editRefusal(user, task, changes) {
  const access = taskAccess(user, task);
  if (access === "full") return null;
  if (access === "creator") return creatorRefusal(task, changes);
  return "Only this task's owner, its creator or the owner's manager can change it";
}

async function completionOf(write, { before, after, changes }) {
  if (after.status !== "done") return { completedAt: null, completedOn: null, outcome: null };

  const completedAt = after.completedAt ?? write.at;
  const knownDay = completedAt === before?.completedAt ? after.completedOn : changes.completedOn;
  const completedOn = knownDay ?? (await findOwnersDay(write.trx, after.ownerId, completedAt));
  // A stored value that broke its rule would have every later edit of the task refused.
  return parseInput(taskChanges, { completedAt, completedOn });
}

async function prepare(write, version) {
  await requireActiveOwner(write, version);
  await requireActivityType(write, version);
  return {
    ...version.after,
    ...(await completionOf(write, version)),
    goalId: await checkedLink(write, version, "goalId"),
    pipelineItemId: await checkedLink(write, version, "pipelineItemId")
  };
}

async function afterSave(write, version) {
  if (hasChanged(version, "ownerId")) await notifyTaskAssigned(write.trx, version.after, write.user);

  const doneVersions = [version.before, version.after].filter((task) => task?.completedOn);
  if (doneVersions.length > 0 && FIELDS_THAT_GOALS_COUNT.some((field) => hasChanged(version, field))) {
    await refreshGoalStatuses(write, {
      ownerIds: doneVersions.map((task) => task.ownerId),
      days: doneVersions.map((task) => task.completedOn)
    });
  }
}

export const taskResource = {
  collection: "tasks",
  noun: "task",
  defaults: TASK_DEFAULTS,
  fieldGroups: TASK_FIELD_GROUPS,
  changesSchema: () => taskChanges,
  recordSchema: () => taskFields,
  canSee: (user, task) => taskAccess(user, task) !== "none",
  editRefusal,
  prepare,
  afterSave,
  present: (context, user, task) => taskDto(user, task)
};
