import assert from "node:assert/strict";
import { test } from "node:test";
import { newFirm } from "../support/fileApi.js";
import { addGoal, addTask } from "../support/records.js";
import { inboxOf, runMinute } from "./notificationSetup.js";

const FRIDAY_AT_EIGHT = "2027-01-08T13:00:00.000Z";

async function summaryTimesOf(person) {
  return (await inboxOf(person, "summary")).map(({ createdAt }) => createdAt).reverse();
}

test("in New York the summary goes at 13:00 UTC on 13 March 2027, and at 12:00 once the clocks change", async () => {
  const { agent } = await newFirm();
  for (const day of ["2027-03-13", "2027-03-14"]) {
    for (const time of ["11:59", "12:00", "12:59", "13:00"]) await runMinute(`${day}T${time}:00Z`);
  }

  assert.deepEqual(await summaryTimesOf(agent), ["2027-03-13T13:00:00.000Z", "2027-03-14T12:00:00.000Z"]);
});

test("each agent's summary follows their own zone", async () => {
  const firm = await newFirm();
  const inKathmandu = await firm.addUser({ timeZone: "Asia/Kathmandu" });
  await runMinute("2027-01-08T02:15:00Z");

  assert.deepEqual(await summaryTimesOf(inKathmandu), ["2027-01-08T02:15:00.000Z"]);
  assert.deepEqual(await summaryTimesOf(firm.agent), []);
});

test("two servers that run 08:00 together send one summary", async () => {
  const { agent } = await newFirm();
  await Promise.all([runMinute(FRIDAY_AT_EIGHT), runMinute(FRIDAY_AT_EIGHT)]);

  assert.deepEqual(await summaryTimesOf(agent), [FRIDAY_AT_EIGHT]);
});

test("a server that starts at 08:40 still sends the morning's summary", async () => {
  const { agent } = await newFirm();
  await runMinute("2027-01-08T08:40:00-05:00");

  assert.equal((await summaryTimesOf(agent)).length, 1);
});

test("managers get no summary", async () => {
  const { manager } = await newFirm();
  await runMinute(FRIDAY_AT_EIGHT);

  assert.deepEqual(await summaryTimesOf(manager), []);
});

test("the summary counts the day's tasks in the agent's zone, and gives today's number", async () => {
  const { agent, types } = await newFirm();
  const calls = { title: "Calls", activityTypeId: types.Call.id };
  await addGoal(agent, { ...calls, metric: "activityCount", target: 10 });
  await addTask(agent, { ...calls, status: "done", completedAt: "2027-01-07T09:00:00-05:00" });
  await addTask(agent, { title: "Overdue", dueAt: "2027-01-07T23:00:00-05:00" });
  await addTask(agent, { title: "Late today", dueAt: "2027-01-08T23:00:00-05:00" });
  await runMinute(FRIDAY_AT_EIGHT);

  const [summary] = await inboxOf(agent, "summary");
  assert.equal(summary.body, "1 task due today, 1 overdue\n9 more calls today");
});
