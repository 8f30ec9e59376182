import { actsFor } from "@fieldpace/rules/access";
import { findOwnersDay } from "../../repository/accounts/userRepository.js";
import {
  countOpenWork,
  findOpenWork,
  moveGoalSeries,
  stopGoalSeries
} from "../../repository/handover/handoverRepository.js";
import { findRow } from "../../repository/records/recordRepository.js";
import { forbidden, invalid, notFound } from "../errors.js";
import { refreshGoalStatuses } from "../goals/goalStatusService.js";
import { notifyTasksHandedOver } from "../notifications/notify.js";
import { refreshOthersProduction } from "../pipeline/othersProduction.js";
import { changeRecords } from "../records/saveRecords.js";
import { writeOnce } from "../records/writes.js";

// Only unfinished work moves. Done tasks, production and stage credit stay with the leaver, so past reports hold.

async function findLeaver(db, user, id) {
  const leaver = await findRow(db, "users", user.orgId, id);
  if (!leaver) throw notFound("There is no such user");
  if (!user.overseenIds.includes(id)) throw forbidden("You can hand over only the work of someone whom you oversee");
  return leaver;
}

async function requireSuccessor({ trx, user }, leaver, newOwnerId) {
  const successor = await findRow(trx, "users", user.orgId, newOwnerId);
  if (!successor?.active || newOwnerId === leaver.id || !actsFor(user, newOwnerId)) {
    throw invalid({ newOwnerId: "Choose yourself, or another active person whom you oversee" });
  }
}

async function moveTasks(write, tasks, leaver, newOwnerId) {
  await changeRecords(write, "tasks", "handover", tasks, { ownerId: newOwnerId });
  await notifyTasksHandedOver(write.trx, { newOwnerId, formerOwnerName: leaver.name, count: tasks.length }, write.user);
}

async function moveProspects(write, prospects, newOwnerId) {
  await changeRecords(write, "pipelineItems", "handover", prospects, { ownerId: newOwnerId });
  const prospectIds = prospects.map((prospect) => prospect.id);
  await refreshOthersProduction(write, prospectIds);
}

async function moveGoals(write, goals, leaver, newOwnerId) {
  await changeRecords(write, "goals", "handover", goals, { ownerId: newOwnerId });
  await moveGoalSeries(write.trx, leaver.id, newOwnerId);
  await refreshGoalStatuses(write, { ownerIds: [newOwnerId] });
}

async function archiveGoals(write, goals, leaver) {
  await changeRecords(write, "goals", "handover", goals, { status: "archived", repeat: null });
  await stopGoalSeries(write.trx, leaver.id);
}

export async function previewHandover({ db, now }, user, id) {
  const leaver = await findLeaver(db, user, id);
  return countOpenWork(db, leaver, await findOwnersDay(db, leaver.id, now()));
}

export function handOver(context, user, key, id, { newOwnerId, goals: goalChoice }) {
  return writeOnce(context, user, key, async (write) => {
    const leaver = await findLeaver(write.trx, user, id);
    await requireSuccessor(write, leaver, newOwnerId);

    const today = await findOwnersDay(write.trx, leaver.id, write.now);
    const { tasks, prospects, goals } = await findOpenWork(write.trx, leaver, today);
    await moveTasks(write, tasks, leaver, newOwnerId);
    await moveProspects(write, prospects, newOwnerId);
    if (goalChoice === "move") await moveGoals(write, goals, leaver, newOwnerId);
    else await archiveGoals(write, goals, leaver);

    return { tasks: tasks.length, prospects: prospects.length, goals: goals.length };
  });
}
