// A viewer is { id, role, overseenIds }, where overseenIds lists everyone else whom they oversee.

const COLLEAGUE_TASK_FIELDS = ["id", "title", "ownerId", "dueAt", "status"];
export const PRIVATE_TASK_FIELDS = ["notes", "goalId", "pipelineItemId"];

export function isLeader(user) {
  return user.role === "manager" || user.role === "admin";
}

export function managesTeam(user, teamId, teams) {
  return teams.some((team) => team.id === teamId && team.managerIds.includes(user.id));
}

// An admin oversees everyone. A manager oversees the agents whose team lists that manager.
export function oversees(leader, user, teams) {
  if (leader.id === user.id) return false;
  if (leader.role === "admin") return true;
  if (leader.role !== "manager" || user.role !== "agent") return false;
  return managesTeam(leader, user.teamId, teams);
}

// Whether the viewer sees all of this owner's records, and may create and edit them.
export function actsFor(viewer, ownerId) {
  return viewer.id === ownerId || viewer.overseenIds.includes(ownerId);
}

// "full", "creator", "colleague" or "none", for a task of the viewer's organization.
export function taskAccess(viewer, task) {
  if (actsFor(viewer, task.ownerId)) return "full";
  if (task.createdBy === viewer.id) return "creator";
  return task.isTally ? "none" : "colleague";
}

// The part of a task that the viewer may read, or null.
export function visibleTask(viewer, task) {
  const access = taskAccess(viewer, task);
  if (access === "full") return task;
  if (access === "none") return null;

  const isVisible = (field) =>
    access === "creator" ? !PRIVATE_TASK_FIELDS.includes(field) : COLLEAGUE_TASK_FIELDS.includes(field);
  return Object.fromEntries(Object.entries(task).filter(([field]) => isVisible(field)));
}

export function canEditTask(viewer, task) {
  return ["full", "creator"].includes(taskAccess(viewer, task));
}

// An agent cannot change a goal that their manager set.
export function canEditGoal(viewer, goal) {
  if (viewer.role === "admin" || viewer.overseenIds.includes(goal.ownerId)) return true;
  return goal.ownerId === viewer.id && goal.createdBy === viewer.id;
}
