import assert from "node:assert/strict";
import { test } from "node:test";
import { extendGoalSeries } from "../../src/service/goals/seriesService.js";
import { api, clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { withGoalFirm } from "./goalSetup.js";

const firm = withGoalFirm();

function weeklyGoal(fields) {
  return firm.addGoal(firm.manager, { ownerId: firm.agent.id, repeat: "week", target: 100, ...fields });
}

function change(goal, changes) {
  return bodyOf(firm.manager.patch(`/goals/${goal.id}`, changes));
}

// The agent's goals, oldest first.
async function periods() {
  const { items } = await bodyOf(firm.admin.get(`/goals?ownerId=${firm.agent.id}`));
  return items.reverse();
}

async function each(field) {
  return (await periods()).map((period) => period[field]);
}

function runJobOn(day) {
  clock.time = `${day}T05:00:00.000Z`;
  return extendGoalSeries(api.context);
}

test("a repeating goal has its next period at once", async () => {
  await weeklyGoal();
  assert.deepEqual(await each("endDate"), ["2027-01-10", "2027-01-17"]);
});

test("an existing goal can be made to repeat", async () => {
  await change(await weeklyGoal({ repeat: null }), { repeat: "week" });
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-11"]);
});

test("the job makes nothing while a period is waiting to start", async () => {
  await weeklyGoal();
  await runJobOn("2027-01-10");
  assert.equal((await periods()).length, 2);
});

test("the job makes each period once, with two servers running it", async () => {
  await weeklyGoal();
  await Promise.all([runJobOn("2027-01-11"), runJobOn("2027-01-11")]);
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-11", "2027-01-18"]);
});

test("every period has the series' creator", async () => {
  await weeklyGoal();
  await runJobOn("2027-01-11");
  assert.deepEqual(await each("createdBy"), Array(3).fill(firm.manager.id));
});

test("a deleted period is not made again, and the series goes on", async () => {
  await weeklyGoal();
  await bodyOf(firm.manager.delete(`/goals/${(await periods())[1].id}`));
  await runJobOn("2027-01-08");
  await runJobOn("2027-01-11");
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-18"]);
});

test("no period is made for a deactivated user", async () => {
  await weeklyGoal();
  await bodyOf(firm.admin.patch(`/users/${firm.agent.id}`, { active: false }));
  await runJobOn("2027-01-11");
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-11"]);
});

test("an edit reaches the following periods and leaves past ones alone", async () => {
  await weeklyGoal();
  await runJobOn("2027-01-11");
  await change((await periods())[1], { target: 150 });
  await runJobOn("2027-01-18");
  assert.deepEqual(await each("target"), [100, 150, 150, 150]);
});

test("an exception changes only its own period", async () => {
  await change(await weeklyGoal(), { target: 40, isException: true });
  await runJobOn("2027-01-11");
  assert.deepEqual(await each("target"), [40, 100, 100]);
});

test("an exception that rejoins its series passes its values on", async () => {
  const goal = await change(await weeklyGoal(), { target: 40, isException: true });
  await change(goal, { isException: false });
  assert.deepEqual(await each("target"), [40, 40]);
});

test("renaming a series keeps a later period's own target", async () => {
  const goal = await weeklyGoal();
  await change((await periods())[1], { target: 40, isException: true });
  await change(goal, { title: "Dials" });
  assert.deepEqual(
    [await each("title"), await each("target")],
    [
      ["Dials", "Dials"],
      [100, 40]
    ]
  );
});

test("an offline edit of the series does not undo a later edit of one period", async () => {
  const goal = await weeklyGoal();
  clock.time = "2027-01-08T15:00:00.000Z";
  await change((await periods())[1], { target: 40, isException: true });
  await change(goal, { target: 150, updatedAt: "2027-01-07T16:00:00.000Z" });
  assert.deepEqual(await each("target"), [150, 40]);
});

test("correcting a past period changes no other", async () => {
  const goal = await weeklyGoal();
  await runJobOn("2027-01-11");
  await change(goal, { target: 40 });
  assert.deepEqual(await each("target"), [40, 100, 100]);
});

test("a new owner takes the series along", async () => {
  await change(await weeklyGoal({ ownerId: firm.colleague.id }), { ownerId: firm.agent.id });
  await runJobOn("2027-01-11");
  assert.equal((await periods()).length, 3);
});

test("stopping removes the period ahead and leaves past ones alone", async () => {
  await weeklyGoal();
  await runJobOn("2027-01-11");
  await change((await periods())[1], { repeat: null });
  await runJobOn("2027-01-25");
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-11"]);
});

test("a stop that was made offline on Friday still holds when it arrives on Monday", async () => {
  const goal = await weeklyGoal();
  await runJobOn("2027-01-11");
  await change(goal, { repeat: null, updatedAt: "2027-01-08T20:00:00.000Z" });
  assert.deepEqual(await each("startDate"), ["2027-01-04"]);
});

test("a stopped series can be started again", async () => {
  const goal = await change(await weeklyGoal(), { repeat: null });
  await change(goal, { repeat: "week" });
  assert.deepEqual(await each("startDate"), ["2027-01-04", "2027-01-11"]);
});

test("a weekly goal that becomes monthly is followed by a month", async () => {
  await change(await weeklyGoal(), { repeat: "month", startDate: "2027-01-01", endDate: "2027-01-31" });
  assert.deepEqual(await each("endDate"), ["2027-01-31", "2027-02-28"]);
});

test("an agent cannot stop a series that has passed to a colleague", async () => {
  const goal = await firm.addGoal(firm.agent, { repeat: "week" });
  const next = await change((await periods())[1], { ownerId: firm.colleague.id });
  await bodyOf(firm.agent.patch(`/goals/${goal.id}`, { repeat: null }));
  assert.equal((await firm.reread(next)).repeat, "week");
});
