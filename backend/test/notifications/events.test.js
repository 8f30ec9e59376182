import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { notifyTaskAssigned } from "../../src/service/notifications/notify.js";
import { api, newFirm } from "../support/fileApi.js";
import { addGoal, addTask, newKey } from "../support/records.js";
import { editTask, inboxOf, runJobs } from "./notificationSetup.js";

const DONE = { status: "done", completedAt: "2027-01-07T15:00:00Z" };

async function deliveredTo(person) {
  await runJobs();
  return (await inboxOf(person)).map(({ kind, title, body, recordId }) => ({ kind, title, body, recordId }));
}

async function reachGoal({ agent, types }) {
  const goal = await addGoal(agent, { title: "One call", metric: "activityCount", target: 1 });
  const call = await addTask(agent, { title: "Call", activityTypeId: types.Call.id, ...DONE });
  return { goal, call };
}

test("an assigned task tells its owner who assigned it and its title, and not its notes", async () => {
  const { manager, agent } = await newFirm();
  const task = await addTask(manager, { title: "Call Harbor Dental", notes: "Private", ownerId: agent.id });

  assert.deepEqual(await deliveredTo(agent), [
    { kind: "assigned", title: "Max Manager assigned you a task", body: "Call Harbor Dental", recordId: task.id }
  ]);
});

test("a task that one makes for oneself sends nothing", async () => {
  const { agent } = await newFirm();
  await addTask(agent, { title: "Send forms" });

  assert.deepEqual(await deliveredTo(agent), []);
});

test("a reassigned task notifies its new owner alone", async () => {
  const { manager, agent, colleague } = await newFirm();
  await editTask(manager, await addTask(agent, { title: "Send forms" }), { ownerId: colleague.id });

  assert.equal((await deliveredTo(colleague)).length, 1);
  assert.equal((await deliveredTo(agent)).length, 0);
});

test("a handover of several tasks sends one notification", async () => {
  const { admin, manager, agent, colleague } = await newFirm();
  for (const title of ["Send forms", "Book review"]) await addTask(agent, { title });
  await admin.patch(`/users/${agent.id}`, { active: false });
  await manager.post(`/users/${agent.id}/handover`, { newOwnerId: colleague.id, goals: "archive" });

  assert.deepEqual(await deliveredTo(colleague), [
    { kind: "assigned", title: "Max Manager assigned you 2 tasks", body: "Handed over from Ana Agent", recordId: null }
  ]);
});

test("an assignment that is sent twice notifies once", async () => {
  const { manager, agent } = await newFirm();
  const task = { id: randomUUID(), title: "Send forms", ownerId: agent.id, updatedAt: "2027-01-07T15:00:00Z" };
  const headers = newKey();
  await manager.post("/tasks", task, headers);
  await manager.post("/tasks", task, headers);

  assert.equal((await deliveredTo(agent)).length, 1);
});

test("a write that is rolled back notifies nobody", async () => {
  const { manager, agent } = await newFirm();
  const trx = await api.db.transaction();
  await notifyTaskAssigned(trx, { id: randomUUID(), title: "Send forms", ownerId: agent.id, status: "open" }, manager);
  await trx.rollback();

  assert.deepEqual(await deliveredTo(agent), []);
});

test("reaching a goal congratulates its owner", async () => {
  const firm = await newFirm();
  const { goal } = await reachGoal(firm);

  assert.deepEqual(await deliveredTo(firm.agent), [
    { kind: "achieved", title: "Goal achieved", body: "One call", recordId: goal.id }
  ]);
});

test("a goal that is reached, lost and reached again is congratulated once", async () => {
  const firm = await newFirm();
  const { call } = await reachGoal(firm);
  await editTask(firm.agent, call, { status: "open" });
  await editTask(firm.agent, call, DONE);

  assert.equal((await deliveredTo(firm.agent)).length, 1);
});

test("a kind that the user has muted is not sent, and the others are", async () => {
  const firm = await newFirm();
  await firm.agent.patch("/me", { mutedNotifications: ["assigned"] });
  await addTask(firm.manager, { title: "Send forms", ownerId: firm.agent.id });
  await reachGoal(firm);

  const kinds = (await deliveredTo(firm.agent)).map(({ kind }) => kind);
  assert.deepEqual(kinds, ["achieved"]);
});

test("a user who is deactivated before the job runs is sent nothing", async () => {
  const { admin, manager, agent } = await newFirm();
  await addTask(manager, { title: "Send forms", ownerId: agent.id });
  await admin.patch(`/users/${agent.id}`, { active: false });
  await runJobs();

  assert.deepEqual(await api.db("notifications").where({ ownerId: agent.id }), []);
});
