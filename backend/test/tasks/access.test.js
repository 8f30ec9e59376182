import assert from "node:assert/strict";
import { test } from "node:test";
import { MONDAY } from "../support/clock.js";
import { newFirm, withFirm } from "../support/fileApi.js";
import { addTask, itemsOf } from "../support/records.js";

let addUser, admin, agent, colleague, manager;
withFirm((firm) => ({ addUser, admin, agent, colleague, manager } = firm));

async function givenTaskWithNotes() {
  const task = await addTask(colleague, { ownerId: agent.id });
  await agent.patch(`/tasks/${task.id}`, { title: "Renamed", notes: "Private" });
  return `/tasks/${task.id}`;
}

test("a colleague sees only a task's id, title, owner, due time and status", async () => {
  const { id } = await addTask(agent, { notes: "Private" });
  const visible = { id, title: "Send forms", ownerId: agent.id, dueAt: null, status: "open" };

  assert.deepEqual((await colleague.get(`/tasks/${id}`)).body, visible);
  assert.deepEqual(await itemsOf(colleague, "/tasks"), [visible]);
});

test("the owner's manager and an admin see the whole task", async () => {
  const task = await addTask(agent, { notes: "Private" });

  for (const person of [manager, admin]) assert.deepEqual((await person.get(`/tasks/${task.id}`)).body, task);
});

test("a colleague or another team's manager cannot edit, delete or overwrite a task", async () => {
  const { id } = await addTask(agent);

  for (const person of [colleague, await addUser({ role: "manager" })]) {
    assert.equal((await person.patch(`/tasks/${id}`, { title: "Mine" })).status, 403);
    assert.equal((await person.delete(`/tasks/${id}`)).status, 403);
    assert.equal((await person.post("/tasks", { id, title: "Mine" })).status, 403);
  }
});

test("a task does not exist for another organization", async () => {
  const { id } = await addTask(agent);
  const { admin: stranger } = await newFirm();

  assert.equal((await stranger.get(`/tasks/${id}`)).status, 404);
  assert.equal((await stranger.post("/tasks", { id, title: "Mine" })).status, 404);
  assert.deepEqual(await itemsOf(stranger, `/tasks?ownerId=${agent.id}`), []);
});

test("a tally does not exist for a colleague", async () => {
  const { id } = await addTask(agent, { status: "done", isTally: true });

  assert.equal((await colleague.get(`/tasks/${id}`)).status, 404);
  assert.deepEqual(await itemsOf(colleague, "/tasks"), []);
});

test("a manager who is made an agent sees only a colleague's share from their next request", async () => {
  const { id } = await addTask(agent, { notes: "Private" });
  await admin.patch(`/users/${manager.id}`, { role: "agent" });

  assert.equal((await manager.get(`/tasks/${id}`)).body.notes, undefined);
});

test("a task cannot be given to a deactivated user", async () => {
  await admin.patch(`/users/${agent.id}`, { active: false });

  const { body } = await manager.post("/tasks", { title: "Send forms", ownerId: agent.id });

  assert.deepEqual(Object.keys(body.fields), ["ownerId"]);
});

test("a manager can still edit a deactivated agent's task", async () => {
  const { id } = await addTask(agent);
  await admin.patch(`/users/${agent.id}`, { active: false });

  assert.equal((await manager.patch(`/tasks/${id}`, { status: "cancelled" })).status, 200);
});

test("a creator edits the task that they gave away without seeing its notes", async () => {
  const { body } = await colleague.patch(await givenTaskWithNotes(), { durationMin: 60 });

  assert.deepEqual([body.durationMin, body.notes], [60, undefined]);
});

test("a creator's 409 holds no notes", async () => {
  const { body } = await colleague.patch(await givenTaskWithNotes(), { title: "Earlier", updatedAt: MONDAY });

  assert.deepEqual([body.record.title, body.record.notes], ["Renamed", undefined]);
});

test("a creator cannot overwrite the notes", async () => {
  assert.equal((await colleague.patch(await givenTaskWithNotes(), { notes: "" })).status, 403);
});

test("a creator cannot gain the notes by making themself the owner", async () => {
  assert.equal((await colleague.patch(await givenTaskWithNotes(), { ownerId: colleague.id })).status, 403);
});

test("the server sets the creator and the organization, whatever is sent", async () => {
  const task = await addTask(agent, { createdBy: manager.id, orgId: manager.id });

  assert.deepEqual([task.createdBy, task.orgId], [agent.id, agent.orgId]);
});
