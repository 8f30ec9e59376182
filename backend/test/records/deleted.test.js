import assert from "node:assert/strict";
import { test } from "node:test";
import { purgeDeletedRecords } from "../../src/service/history/purgeService.js";
import { MONDAY } from "../support/clock.js";
import { api, clock, withFirm } from "../support/fileApi.js";
import { addGoal, addProspect, addSale, addTask, itemsOf, pull } from "../support/records.js";

const THIRTY_DAYS_ON = "2027-02-06T15:00:00.000Z";
const A_MINUTE_MORE = "2027-02-06T15:01:00.000Z";

let agent, colleague, manager, stages;
withFirm((firm) => ({ agent, colleague, manager, stages } = firm));

async function purgeAt(time) {
  clock.time = time;
  await purgeDeletedRecords(api.context);
}

test("deleted records of every kind are listed, the last deleted first, with who deleted them", async () => {
  const [task, sale] = [await addTask(agent), await addSale(agent)];
  await agent.delete(`/tasks/${task.id}`);
  clock.time = "2027-01-07T15:01:00.000Z";
  await manager.delete(`/production/${sale.id}`);

  const first = (await agent.get("/deleted-records?limit=1")).body;
  const [second] = await itemsOf(agent, `/deleted-records?after=${first.next}`);

  assert.deepEqual([first.items[0].record.amount, first.items[0].deletedBy], [250000, manager.id]);
  assert.deepEqual([second.record.title, second.deletedBy], ["Send forms", agent.id]);
});

test("a colleague's deleted records are not listed", async () => {
  await agent.delete(`/tasks/${(await addTask(agent)).id}`);

  assert.deepEqual(await itemsOf(colleague, "/deleted-records"), []);
});

test("a deleted task is listed for its creator without its notes", async () => {
  const task = await addTask(colleague, { ownerId: agent.id, notes: "Private" });
  await colleague.delete(`/tasks/${task.id}`);

  const [{ record }] = await itemsOf(colleague, "/deleted-records");

  assert.deepEqual([record.id, record.notes], [task.id, undefined]);
});

test("an agent is not offered the restore of a goal that their manager set", async () => {
  const goal = await addGoal(manager, { ownerId: agent.id });
  await manager.delete(`/goals/${goal.id}`);

  assert.equal((await itemsOf(agent, "/deleted-records?collection=goals"))[0].canRestore, false);
});

test("a record can be restored for 30 days from when its delete arrived", async () => {
  const task = await addTask(agent);
  await agent.delete(`/tasks/${task.id}?updatedAt=${MONDAY}`);
  await purgeAt(THIRTY_DAYS_ON);

  assert.equal((await agent.post(`/tasks/${task.id}/restore`)).body.title, "Send forms");
});

test("after 30 days a record cannot be restored, even before the purge has run", async () => {
  const task = await addTask(agent);
  await agent.delete(`/tasks/${task.id}`);
  clock.time = A_MINUTE_MORE;

  assert.equal((await agent.post(`/tasks/${task.id}/restore`)).status, 404);
});

test("the purge erases a record and its log", async () => {
  const task = await addTask(agent);
  await agent.delete(`/tasks/${task.id}`);

  await purgeAt(A_MINUTE_MORE);

  assert.deepEqual(await api.db("tasks").where({ id: task.id }), []);
  assert.deepEqual(await api.db("activity_log").where({ recordId: task.id }), []);
});

test("a phone that was away until after the purge still hears of the removal", async () => {
  const task = await addTask(agent);
  const { cursor } = await pull(agent);
  await agent.delete(`/tasks/${task.id}`);

  await purgeAt(A_MINUTE_MORE);

  assert.deepEqual((await pull(agent, cursor)).removed.tasks, [task.id]);
});

test("a purged prospect's tasks and sales stay, and sync without the link", async () => {
  const { id: pipelineItemId } = await addProspect(agent, stages.New);
  const [task, sale] = [await addTask(agent, { pipelineItemId }), await addSale(agent, { pipelineItemId })];
  await agent.delete(`/pipeline-items/${pipelineItemId}`);
  const { cursor } = await pull(agent);

  await purgeAt(A_MINUTE_MORE);

  const { changes } = await pull(agent, cursor);
  assert.deepEqual(changes.tasks, [{ ...task, pipelineItemId: null }]);
  assert.deepEqual(changes.production, [{ ...sale, pipelineItemId: null }]);
});

test("a purged goal's tasks stay without the link", async () => {
  const goal = await addGoal(agent);
  const task = await addTask(agent, { goalId: goal.id });
  await agent.delete(`/goals/${goal.id}`);

  await purgeAt(A_MINUTE_MORE);

  assert.equal((await agent.get(`/tasks/${task.id}`)).body.goalId, null);
});
