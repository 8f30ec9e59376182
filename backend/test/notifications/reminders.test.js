import assert from "node:assert/strict";
import { test } from "node:test";
import { workerOptions } from "../../src/job/startJobs.js";
import { api, clock, newFirm } from "../support/fileApi.js";
import { addTask } from "../support/records.js";
import { editTask, inboxOf, runJobs, runMinute } from "./notificationSetup.js";

// A time of day in New York.
const at = (time) => `2027-01-07T${time}:00-05:00`;

async function firmWithTaskAtTwo() {
  const firm = await newFirm();
  const task = await addTask(firm.agent, { title: "Annual review", notes: "Private", dueAt: at("14:00") });
  return { ...firm, task };
}

async function remindersOf(person) {
  return (await inboxOf(person, "reminder")).map(({ title, body }) => `${title}: ${body}`);
}

test("a reminder goes out 15 minutes before the task is due, and no sooner", async () => {
  const { agent } = await firmWithTaskAtTwo();

  await runMinute(at("13:44"));
  assert.deepEqual(await remindersOf(agent), []);
  await runMinute(at("13:45"));
  assert.deepEqual(await remindersOf(agent), ["Annual review: Due at 14:00"]);
});

test("a reminder goes out once, when two servers run the same minute and another runs the next", async () => {
  const { agent } = await firmWithTaskAtTwo();
  await Promise.all([runMinute(at("13:45")), runMinute(at("13:45"))]);
  await runMinute(at("13:46"));

  assert.equal((await remindersOf(agent)).length, 1);
});

test("a reminder that fell due while no server ran goes out when one starts", async () => {
  const { agent } = await firmWithTaskAtTwo();
  await runMinute(at("13:55"));

  assert.equal((await remindersOf(agent)).length, 1);
});

test("the jobs that the schedule names send the reminder", async () => {
  const { agent } = await firmWithTaskAtTwo();
  clock.time = at("13:45");
  for (const { task } of workerOptions(api.context).parsedCronItems) {
    await api.db.raw("select graphile_worker.add_job(?)", [task]);
  }
  await runJobs();

  assert.equal((await remindersOf(agent)).length, 1);
});

test("a moved task reminds at its new time only", async () => {
  const { agent, task } = await firmWithTaskAtTwo();
  await editTask(agent, task, { dueAt: at("16:00") });
  await runMinute(at("13:45"));
  await runMinute(at("15:45"));

  assert.deepEqual(await remindersOf(agent), ["Annual review: Due at 16:00"]);
});

test("a task that is put off after its reminder reminds again", async () => {
  const { agent, task } = await firmWithTaskAtTwo();
  await runMinute(at("13:45"));
  await editTask(agent, task, { dueAt: at("16:00") });
  await runMinute(at("15:45"));

  assert.deepEqual(await remindersOf(agent), ["Annual review: Due at 16:00", "Annual review: Due at 14:00"]);
});

const ENDINGS = {
  done: ({ agent, task }) => editTask(agent, task, { status: "done", completedAt: at("10:00") }),
  cancelled: ({ agent, task }) => editTask(agent, task, { status: "cancelled" }),
  deleted: ({ agent, task }) => agent.delete(`/tasks/${task.id}`),
  reassigned: ({ manager, colleague, task }) => editTask(manager, task, { ownerId: colleague.id })
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a task that is ${ending} does not remind the agent who had it`, async () => {
    const firm = await firmWithTaskAtTwo();
    await end(firm);
    await runMinute(at("13:45"));

    assert.deepEqual(await remindersOf(firm.agent), []);
  });
}
