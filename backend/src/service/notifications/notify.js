import { randomUUID } from "node:crypto";
import { claimOccasion, insertDeliveryJob } from "../../repository/notifications/outboxRepository.js";

// The id stays the same on every try, so that a gateway can tell a retry from a new message.
export function queueNotification(trx, { userId, kind, title, body, recordId = null }) {
  return insertDeliveryJob(trx, { id: randomUUID(), userId, kind, title, body, recordId });
}

// For a task that has just been created or has changed owner.
export async function notifyTaskAssigned(trx, task, assigner) {
  if (task.ownerId === assigner.id || task.status !== "open") return;
  await queueNotification(trx, {
    userId: task.ownerId,
    kind: "assigned",
    title: `${assigner.name} assigned you a task`,
    body: task.title,
    recordId: task.id
  });
}

// A handover moves many tasks at once, and they share one notification.
export async function notifyTasksHandedOver(trx, { newOwnerId, formerOwnerName, count }, assigner) {
  if (newOwnerId === assigner.id || count === 0) return;
  await queueNotification(trx, {
    userId: newOwnerId,
    kind: "assigned",
    title: `${assigner.name} assigned you ${count === 1 ? "a task" : `${count} tasks`}`,
    body: `Handed over from ${formerOwnerName}`
  });
}

// A goal can fall below its target and reach it again. Only the first time is congratulated.
export async function notifyGoalAchieved(trx, goal) {
  if (!(await claimOccasion(trx, `achieved ${goal.id} ${goal.ownerId}`))) return;
  await queueNotification(trx, {
    userId: goal.ownerId,
    kind: "achieved",
    title: "Goal achieved",
    body: goal.title,
    recordId: goal.id
  });
}
