import assert from "node:assert/strict";
import { test } from "node:test";
import { MONDAY } from "../support/clock.js";
import { withFirm } from "../support/fileApi.js";
import { addSale, addTask, itemsOf, logOf, newKey } from "../support/records.js";

let admin, agent, colleague, manager;
withFirm((firm) => ({ admin, agent, colleague, manager } = firm));

test("a sale sent twice at once is one record, and both answers are 201", async () => {
  const key = newKey();
  const send = () => agent.post("/production", { amount: 250000, date: "2027-01-07" }, key);

  const answers = await Promise.all([send(), send()]);

  assert.deepEqual(
    answers.map((answer) => answer.status),
    [201, 201]
  );
  assert.equal((await itemsOf(agent, "/production")).length, 1);
});

test("an edit sent again does not undo the edit that followed it", async () => {
  const task = await addTask(agent);
  const key = newKey();
  await agent.patch(`/tasks/${task.id}`, { title: "First" }, key);
  await manager.patch(`/tasks/${task.id}`, { title: "Second" });

  const { status, body } = await agent.patch(`/tasks/${task.id}`, { title: "First" }, key);

  assert.deepEqual([status, body.title], [200, "Second"]);
});

test("a losing edit sent again is a 409 again, and is logged once", async () => {
  const task = await addTask(agent);
  await manager.patch(`/tasks/${task.id}`, { title: "Later" });
  const key = newKey();
  const send = () => agent.patch(`/tasks/${task.id}`, { title: "Earlier", updatedAt: MONDAY }, key);
  await send();

  assert.equal((await send()).status, 409);
  assert.equal((await logOf(agent, task)).filter((entry) => !entry.applied).length, 1);
});

test("a refused edit stays refused when it is sent again, even if it would now be allowed", async () => {
  const task = await addTask(agent);
  const key = newKey();
  const send = () => colleague.patch(`/tasks/${task.id}`, { title: "Mine" }, key);
  await send();
  await admin.patch(`/users/${colleague.id}`, { role: "admin" });

  assert.equal((await send()).status, 403);
});

test("an edit sent again after its record changed hands gives only the id", async () => {
  const sale = await addSale(agent);
  const key = newKey();
  const send = () => agent.patch(`/production/${sale.id}`, { amount: 100 }, key);
  await send();
  await manager.patch(`/production/${sale.id}`, { ownerId: colleague.id });

  const { status, body } = await send();

  assert.deepEqual([status, body], [200, { id: sale.id }]);
});

test("one user's key means nothing for another user", async () => {
  const task = await addTask(agent);
  const key = newKey();
  await agent.patch(`/tasks/${task.id}`, { title: "Agent's" }, key);

  assert.equal((await manager.patch(`/tasks/${task.id}`, { title: "Manager's" }, key)).body.title, "Manager's");
});

test("a key reused for another record is refused rather than taken as done", async () => {
  const [first, second] = [await addTask(agent), await addTask(agent)];
  const key = newKey();
  await agent.patch(`/tasks/${first.id}`, { title: "One" }, key);

  assert.equal((await agent.patch(`/tasks/${second.id}`, { title: "Two" }, key)).status, 400);
});

test("an edit's key reused for a delete is refused rather than taken as done", async () => {
  const task = await addTask(agent);
  const key = newKey();
  await agent.patch(`/tasks/${task.id}`, { title: "Renamed" }, key);

  assert.equal((await agent.delete(`/tasks/${task.id}`, undefined, key)).status, 400);
});

test("a key that is no UUID is refused", async () => {
  const { status, body } = await agent.post("/tasks", { title: "Send forms" }, { "Idempotency-Key": "7" });

  assert.deepEqual([status, body.message], [400, "Give a UUID as the Idempotency-Key"]);
});
