import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MONDAY, THURSDAY, TUESDAY, WEDNESDAY } from "../support/clock.js";
import { clock, withFirm } from "../support/fileApi.js";
import { addGoal, addTask, logOf } from "../support/records.js";

let agent, manager;
withFirm((firm) => ({ agent, manager } = firm));

function edit(person, task, updatedAt, changes) {
  return person.patch(`/tasks/${task.id}`, { ...changes, updatedAt });
}

test("a manager's rename does not undo an agent's earlier offline completion", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Send signed forms" });

  const { status, body } = await edit(agent, task, MONDAY, { status: "done" });

  assert.deepEqual([status, body.status, body.title], [200, "done", "Send signed forms"]);
});

test("an older edit of the same field gets a 409 with the current record", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Later" });

  const { status, body } = await edit(agent, task, MONDAY, { title: "Earlier" });

  assert.deepEqual([status, body.record.title], [409, "Later"]);
});

test("the losing value is kept in the log", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Later" });
  await edit(agent, task, MONDAY, { title: "Earlier" });

  const [{ userId, at, applied, lost }] = await logOf(agent, task);

  assert.deepEqual(
    { userId, at, applied, lost },
    { userId: agent.id, at: MONDAY, applied: false, lost: { title: "Earlier" } }
  );
});

test("when one field of an edit loses, its other fields still apply", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Later" });

  const { status, body } = await edit(agent, task, MONDAY, { title: "Earlier", notes: "Bring ID" });

  assert.deepEqual([status, body.record.title, body.record.notes], [409, "Later", "Bring ID"]);
});

test("a tie goes to the later arrival", async () => {
  const task = await addTask(agent);
  await edit(manager, task, MONDAY, { title: "First" });

  assert.equal((await edit(agent, task, MONDAY, { title: "Second" })).body.title, "Second");
});

test("an older edit that agrees with the record is no conflict", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Same" });

  assert.equal((await edit(agent, task, MONDAY, { title: "Same" })).status, 200);
});

test("an older edit never moves updatedAt back", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Later" });

  assert.equal((await edit(agent, task, MONDAY, { notes: "Bring ID" })).body.updatedAt, WEDNESDAY);
});

test("an edit from a phone whose clock is a day fast loses to one made five minutes later", async () => {
  const task = await addTask(agent);
  await edit(agent, task, "2027-01-08T15:00:00.000Z", { title: "Fast phone" });
  clock.time = "2027-01-07T15:05:00.000Z";

  const { status, body } = await edit(manager, task, clock.time, { title: "Manager's" });

  assert.deepEqual([status, body.title], [200, "Manager's"]);
});

test("a new edit wins on a server whose clock is behind the one that took the last edit", async () => {
  const task = await addTask(agent, { updatedAt: THURSDAY });
  clock.time = "2027-01-07T14:59:58.000Z";

  const { status, body } = await edit(agent, task, "2027-01-07T15:00:01.000Z", { title: "Corrected" });

  assert.deepEqual([status, body.title], [200, "Corrected"]);
});

test("fields that belong together lose together", async () => {
  const goal = await addGoal(agent);
  await agent.patch(`/goals/${goal.id}`, { endDate: "2027-01-05", updatedAt: WEDNESDAY });

  const { status, body } = await agent.patch(`/goals/${goal.id}`, { startDate: "2027-01-08", updatedAt: MONDAY });

  assert.deepEqual([status, body.record.startDate], [409, "2027-01-04"]);
});

test("an edit that would leave the whole record invalid is refused", async () => {
  const goal = await addGoal(agent);

  const { status, body } = await agent.patch(`/goals/${goal.id}`, { startDate: "2027-02-01" });

  assert.deepEqual([status, Object.keys(body.fields)], [400, ["endDate"]]);
});

test("creating a record that exists edits only the fields that are given", async () => {
  const task = await addTask(agent, { notes: "Bring ID" });

  const { status, body } = await manager.post("/tasks", { id: task.id, title: "Again" });

  assert.deepEqual([status, body.title, body.notes, body.ownerId], [200, "Again", "Bring ID", agent.id]);
});

test("Monday's edit that arrives after Wednesday's delete leaves the record deleted", async () => {
  const task = await addTask(agent);
  await manager.delete(`/tasks/${task.id}?updatedAt=${WEDNESDAY}`);

  const { status, body } = await edit(agent, task, MONDAY, { title: "Too late" });

  assert.deepEqual([status, body.code], [404, "deleted"]);
  assert.equal((await agent.get(`/tasks/${task.id}`)).status, 404);
});

test("an edit that loses to a delete is kept in the log", async () => {
  const task = await addTask(agent);
  await manager.delete(`/tasks/${task.id}?updatedAt=${WEDNESDAY}`);
  await edit(agent, task, MONDAY, { title: "Too late" });

  assert.deepEqual((await logOf(agent, task))[0].lost, { title: "Too late" });
});

test("an edit made after a delete brings the record back", async () => {
  const task = await addTask(agent);
  await manager.delete(`/tasks/${task.id}?updatedAt=${MONDAY}`);
  await edit(agent, task, WEDNESDAY, { title: "Still needed" });

  assert.equal((await agent.get(`/tasks/${task.id}`)).body.title, "Still needed");
});

test("Monday's delete that arrives after Wednesday's edit is only logged", async () => {
  const task = await addTask(agent);
  await edit(manager, task, WEDNESDAY, { title: "Still needed" });

  const { status, body } = await agent.delete(`/tasks/${task.id}?updatedAt=${MONDAY}`);

  const [{ action, applied }] = await logOf(agent, task);
  assert.deepEqual([status, body.record.title], [409, "Still needed"]);
  assert.deepEqual({ action, applied }, { action: "delete", applied: false });
});

test("a delete made before a restore cannot undo it", async () => {
  const task = await addTask(agent);
  await agent.delete(`/tasks/${task.id}?updatedAt=${MONDAY}`);
  await agent.post(`/tasks/${task.id}/restore?updatedAt=${WEDNESDAY}`);

  assert.equal((await manager.delete(`/tasks/${task.id}?updatedAt=${TUESDAY}`)).status, 409);
});

test("edits give the same record in whatever order they arrive", async () => {
  const changes = fc.record(
    { title: fc.constantFrom("A", "B"), durationMin: fc.constantFrom(15, 60) },
    { requiredKeys: [] }
  );
  const times = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY];
  const arrivalOrder = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

  const property = fc.asyncProperty(fc.tuple(...times.map(() => changes)), arrivalOrder, async (edits, order) => {
    const task = await addTask(agent);
    for (const index of order) await edit(agent, task, times[index], edits[index]);

    const { body } = await agent.get(`/tasks/${task.id}`);
    assert.deepEqual(body, Object.assign(task, ...edits, { updatedAt: THURSDAY }));
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
