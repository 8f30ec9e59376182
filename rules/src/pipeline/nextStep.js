import { daysBetween, localDayOf } from "../days.js";

export const QUIET_AFTER_DAYS = 14;

function isDueBefore(task, other) {
  return task.dueAt !== null && (other.dueAt === null || task.dueAt < other.dueAt);
}

function laterOf(one, other) {
  return one > other ? one : other;
}

// From one prospect's tasks and stage changes, in the phone's zone. The server's list gives the same two facts.
// Contact is a done task, a stage move, or adding the prospect.
export function followUpFacts(prospect, tasks, stageChanges) {
  const movedAt = stageChanges.reduce((time, change) => laterOf(time, change.at), prospect.createdAt);
  let lastContactOn = localDayOf(movedAt);
  let nextTask = null;

  for (const task of tasks) {
    if (task.status === "done") lastContactOn = laterOf(lastContactOn, task.completedOn);
    if (task.status === "open" && (!nextTask || isDueBefore(task, nextTask))) nextTask = task;
  }
  return { nextTask, lastContactOn };
}

// What an open prospect shows: { kind: "planned", task }, { kind: "quiet", days } or { kind: "noNextStep" }.
// Only a task that is still ahead excuses the silence. An overdue or undated one would hide a forgotten prospect.
export function nextStepOf({ nextTask, lastContactOn }, today) {
  const days = daysBetween(lastContactOn, today);
  const isAhead = Boolean(nextTask?.dueAt) && localDayOf(nextTask.dueAt) >= today;

  if (days >= QUIET_AFTER_DAYS && !isAhead) return { kind: "quiet", days };
  return nextTask ? { kind: "planned", task: nextTask } : { kind: "noNextStep" };
}
