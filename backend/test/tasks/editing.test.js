import assert from "node:assert/strict";
import { test } from "node:test";
import { MONDAY } from "../support/clock.js";
import { withFirm } from "../support/fileApi.js";
import { addTask } from "../support/records.js";

const LOS_ANGELES_EVENING = "2027-01-31T17:30:00-08:00";

let addUser, admin, agent;
withFirm((firm) => ({ addUser, admin, agent } = firm));

async function edited(task, changes) {
  return (await agent.patch(`/tasks/${task.id}`, changes)).body;
}

test("a task needs only a title, and is then the caller's and open", async () => {
  const { status, body } = await agent.post("/tasks", { title: "Send forms" });

  assert.deepEqual([status, body.ownerId, body.status], [201, agent.id, "open"]);
});

test("a task completed offline is completed when the edit was made", async () => {
  const { completedAt, completedOn } = await edited(await addTask(agent), { status: "done", updatedAt: MONDAY });

  assert.deepEqual([completedAt, completedOn], [MONDAY, "2027-01-04"]);
});

test("the day of completion is the owner's, whoever completes the task", async () => {
  const owner = await addUser({ timeZone: "America/Los_Angeles" });

  const task = await addTask(admin, { ownerId: owner.id, status: "done", completedAt: "2027-01-31T22:30:00-08:00" });

  assert.equal(task.completedOn, "2027-01-31");
});

test("the day of completion stays when the owner moves to another time zone", async () => {
  await agent.patch("/me", { timeZone: "America/Los_Angeles" });
  const task = await addTask(agent, { status: "done", completedAt: LOS_ANGELES_EVENING });
  await agent.patch("/me", { timeZone: "Europe/London" });

  assert.equal((await edited(task, { title: "Renamed" })).completedOn, "2027-01-31");
});

test("the day that the phone sends is kept", async () => {
  const task = await addTask(agent, { status: "done", completedAt: LOS_ANGELES_EVENING, completedOn: "2027-02-01" });

  assert.equal(task.completedOn, "2027-02-01");
});

test("a new time of completion brings a new day", async () => {
  const task = await addTask(agent, { status: "done" });

  assert.equal((await edited(task, { completedAt: MONDAY })).completedOn, "2027-01-04");
});

test("a reopened task has no completion or outcome", async () => {
  const task = await addTask(agent, { status: "done", outcome: "spoke" });

  const { completedAt, completedOn, outcome } = await edited(task, { status: "open" });

  assert.deepEqual([completedAt, completedOn, outcome], [null, null, null]);
});

test("a completion whose day is before 1970 for its owner is refused", async () => {
  const task = { title: "Send forms", status: "done", completedAt: "1970-01-01T00:00:00Z" };

  assert.match((await agent.post("/tasks", task)).body.fields.completedOn, /between 1970 and 2199/);
});

const BAD_TASKS = {
  "no title": { title: undefined },
  "a title of 121 characters": { title: "x".repeat(121) },
  "a NUL in its title": { title: "Send\0forms" },
  "half an emoji in its title": { title: "Send \ud83d" },
  "notes of 10,001 characters": { notes: "x".repeat(10_001) },
  "a due time that is no time": { dueAt: "tomorrow" },
  "an id that is no UUID": { id: "7" },
  "an updatedAt that is no time": { updatedAt: 7 }
};

for (const [fault, fields] of Object.entries(BAD_TASKS)) {
  test(`a task with ${fault} gets a 400 that names the field`, async () => {
    const { status, body } = await agent.post("/tasks", { title: "Send forms", ...fields });

    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(fields)]);
  });
}
