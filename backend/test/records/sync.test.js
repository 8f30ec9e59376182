import assert from "node:assert/strict";
import { test } from "node:test";
import { startNewEpoch } from "../../src/service/records/syncService.js";
import { MONDAY } from "../support/clock.js";
import { api, withFirm } from "../support/fileApi.js";
import { addProspect, addSale, addTask, pull } from "../support/records.js";

let addUser, admin, agent, colleague, manager, stages;
withFirm((firm) => ({ addUser, admin, agent, colleague, manager, stages } = firm));

const idsOf = (records) => records.map((record) => record.id);

test("a first pull holds the organization's people, teams, types and stages", async () => {
  const { organizations, users, teams, activityTypes, stages } = (await pull(agent)).changes;

  const counts = [organizations, users, teams, activityTypes, stages].map((rows) => rows.length);
  assert.deepEqual(counts, [1, 4, 1, 4, 6]);
});

test("a pull holds only the user's own records, even for their manager", async () => {
  await addTask(agent);
  const own = await addTask(manager);

  assert.deepEqual(idsOf((await pull(manager)).changes.tasks), [own.id]);
});

test("a pulled record is exactly what its own route gives", async () => {
  const task = await addTask(agent, {
    notes: 'A "quoted"\nline 🙂',
    dueAt: "2027-03-01T09:00:00-07:00",
    status: "done"
  });
  const sale = await addSale(agent, { amount: 100_000_000_000 });

  const { changes } = await pull(agent);

  assert.deepEqual([changes.tasks, changes.production], [[task], [sale]]);
});

test("a pull with nothing new is empty and keeps the cursor", async () => {
  const first = await pull(agent);

  const { changes, removed, cursor } = await pull(agent, first.cursor);

  assert.deepEqual([Object.values({ ...changes, ...removed }).flat(), cursor], [[], first.cursor]);
});

test("a change of role reaches every phone", async () => {
  const { cursor } = await pull(agent);
  await admin.patch(`/users/${colleague.id}`, { role: "manager" });

  const [user] = (await pull(agent, cursor)).changes.users;

  assert.deepEqual([user.id, user.role], [colleague.id, "manager"]);
});

test("a deleted record is sent as removed", async () => {
  const task = await addTask(agent);
  const { cursor } = await pull(agent);
  await manager.delete(`/tasks/${task.id}`);

  const { changes, removed } = await pull(agent, cursor);

  assert.deepEqual([changes.tasks, removed.tasks], [[], [task.id]]);
});

test("a record that changes owner leaves one phone and reaches the other", async () => {
  const task = await addTask(agent);
  const { cursor } = await pull(agent);
  await manager.patch(`/tasks/${task.id}`, { ownerId: colleague.id });

  assert.deepEqual((await pull(agent, cursor)).removed.tasks, [task.id]);
  assert.deepEqual(idsOf((await pull(colleague, cursor)).changes.tasks), [task.id]);
});

test("a manager's phone is told when an agent's record passes out of their sight", async () => {
  const sale = await addSale(agent);
  const { cursor } = await pull(manager);
  await admin.patch(`/production/${sale.id}`, { ownerId: (await addUser()).id });

  assert.equal((await pull(manager, cursor)).lostSight, true);
});

test("a manager's phone is told so too when the record had left that agent once before", async () => {
  const sale = await addSale(agent);
  await agent.delete(`/production/${sale.id}`);
  await agent.post(`/production/${sale.id}/restore`);
  const { cursor } = await pull(manager);
  await admin.patch(`/production/${sale.id}`, { ownerId: admin.id });

  assert.equal((await pull(manager, cursor)).lostSight, true);
});

test("a record that passes between a manager's own agents stays in their sight", async () => {
  const sale = await addSale(agent);
  const { cursor } = await pull(manager);
  await admin.patch(`/production/${sale.id}`, { ownerId: colleague.id });

  assert.equal((await pull(manager, cursor)).lostSight, false);
});

test("a record that was deleted and restored is not sent as removed", async () => {
  const task = await addTask(agent);
  const { cursor } = await pull(agent);
  await agent.delete(`/tasks/${task.id}`);
  await agent.post(`/tasks/${task.id}/restore`);

  const { changes, removed } = await pull(agent, cursor);

  assert.deepEqual([idsOf(changes.tasks), removed.tasks], [[task.id], []]);
});

test("a prospect's stage history follows it to its new owner", async () => {
  const prospect = await addProspect(agent, stages.New);
  await agent.patch(`/pipeline-items/${prospect.id}`, { stageId: stages.Contacted.id, updatedAt: MONDAY });
  const { cursor, changes } = await pull(agent);
  await manager.patch(`/pipeline-items/${prospect.id}`, { ownerId: colleague.id });

  assert.equal(changes.stageChanges.length, 2);
  assert.deepEqual((await pull(colleague, cursor)).changes.stageChanges, changes.stageChanges);
  assert.deepEqual((await pull(agent, cursor)).removed.stageChanges.sort(), idsOf(changes.stageChanges).sort());
});

test("a deleted prospect's stage history is left out of a first pull", async () => {
  const prospect = await addProspect(agent, stages.New);
  await agent.delete(`/pipeline-items/${prospect.id}`);

  assert.deepEqual((await pull(agent)).changes.stageChanges, []);
});

test("a restored prospect brings its stage history back", async () => {
  const prospect = await addProspect(agent, stages.New);
  await agent.delete(`/pipeline-items/${prospect.id}`);
  const { cursor } = await pull(agent);
  await agent.post(`/pipeline-items/${prospect.id}/restore`);

  assert.equal((await pull(agent, cursor)).changes.stageChanges.length, 1);
});

test("a page holds no more rows than asked for, across collections, and the next goes on from it", async () => {
  const { cursor } = await pull(agent);
  const [first, sale, last] = [await addTask(agent), await addSale(agent), await addTask(agent)];

  const page = (await agent.get(`/sync?since=${cursor}&limit=2`)).body;
  const rest = await pull(agent, page.cursor);

  assert.deepEqual([page.changes.tasks, page.changes.production, page.more], [[first], [sale], true]);
  assert.deepEqual([rest.changes.tasks, rest.changes.production, rest.more], [[last], [], false]);
});

test("a phone that pulls while others write misses no record", async () => {
  let isWriting = true;
  const writes = Array.from({ length: 30 }, () => addTask(manager, { ownerId: agent.id }));
  const written = Promise.all(writes).finally(() => (isWriting = false));

  const pulled = [];
  let cursor;
  async function pullOnce() {
    const page = await pull(agent, cursor);
    pulled.push(...page.changes.tasks);
    cursor = page.cursor;
  }
  while (isWriting) await pullOnce();
  await pullOnce();

  assert.deepEqual(idsOf(pulled).sort(), idsOf(await written).sort());
});

test("after a new epoch, an old cursor gets a reset and the first page", async () => {
  const task = await addTask(agent);
  const { cursor } = await pull(agent);
  await startNewEpoch(api.db);

  const { reset, changes } = await pull(agent, cursor);

  assert.deepEqual([reset, changes.tasks], [true, [task]]);
});

test("a cursor that is ahead of the counter gets a reset", async () => {
  await addTask(agent);
  const { cursor } = await pull(agent);
  await api.db("sync_counters").where({ orgId: agent.orgId }).decrement("value");

  assert.equal((await pull(agent, cursor)).reset, true);
});

test("a damaged cursor gets a reset", async () => {
  assert.equal((await pull(agent, "damaged")).reset, true);
});
