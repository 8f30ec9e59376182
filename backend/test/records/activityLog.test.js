import assert from "node:assert/strict";
import { test } from "node:test";
import { MONDAY, THURSDAY } from "../support/clock.js";
import { withFirm } from "../support/fileApi.js";
import { addGoal, addSale, addTask, logOf } from "../support/records.js";

let agent, colleague, manager;
withFirm((firm) => ({ agent, colleague, manager } = firm));

test("the log says who changed what and when, with old and new values", async () => {
  const task = await addTask(agent);
  await manager.patch(`/tasks/${task.id}`, { title: "Send signed forms", updatedAt: MONDAY });

  const [{ userId, at, receivedAt, changes }] = await logOf(agent, task);

  assert.deepEqual([userId, at, receivedAt], [manager.id, MONDAY, THURSDAY]);
  assert.deepEqual(changes, { title: { from: "Send forms", to: "Send signed forms" } });
});

test("the log lists a record's whole life, newest first", async () => {
  const task = await addTask(agent);
  await agent.patch(`/tasks/${task.id}`, { status: "done" });
  await agent.delete(`/tasks/${task.id}`);
  await agent.post(`/tasks/${task.id}/restore`);

  const actions = (await logOf(manager, task)).map((entry) => entry.action);

  assert.deepEqual(actions, ["restore", "delete", "edit", "create"]);
});

test("a new target is logged with the metric that says whether it is money", async () => {
  const goal = await addGoal(agent, { metric: "productionAmount" });
  await agent.patch(`/goals/${goal.id}`, { target: 500000 });

  assert.equal((await logOf(agent, goal))[0].changes.metric.to, "productionAmount");
});

test("a colleague cannot read a task's log", async () => {
  const task = await addTask(agent);

  assert.equal((await colleague.get(`/activity-log?recordId=${task.id}`)).status, 403);
});

test("a colleague is not told that a sale has a log", async () => {
  const sale = await addSale(agent);

  assert.equal((await colleague.get(`/activity-log?recordId=${sale.id}`)).status, 404);
});

test("a task's creator reads its log without the notes, won or lost", async () => {
  const task = await addTask(colleague, { ownerId: agent.id });
  await agent.patch(`/tasks/${task.id}`, { notes: "Private" });
  await agent.patch(`/tasks/${task.id}`, { notes: "Private too", updatedAt: MONDAY });

  assert.doesNotMatch(JSON.stringify(await logOf(colleague, task)), /Private/);
});

test("a creator who takes a task back does not find its erased notes in the log", async () => {
  const task = await addTask(colleague, { ownerId: agent.id });
  await agent.patch(`/tasks/${task.id}`, { notes: "Private" });
  await agent.patch(`/tasks/${task.id}`, { notes: "" });

  assert.equal((await colleague.patch(`/tasks/${task.id}`, { ownerId: colleague.id })).status, 200);
  assert.doesNotMatch(JSON.stringify(await logOf(colleague, task)), /Private/);
});

test("a task with the id of a colleague's sale does not open the sale's log", async () => {
  const sale = await addSale(agent);
  const task = await addTask(colleague, { id: sale.id });

  const collections = (await logOf(colleague, task)).map((entry) => entry.collection);

  assert.deepEqual(collections, ["tasks"]);
});
