import assert from "node:assert/strict";
import { test } from "node:test";
import { closeEndedGoals } from "../../src/service/goals/goalStatusService.js";
import { api, clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { pull } from "../support/records.js";
import { withGoalFirm } from "./goalSetup.js";

const MONDAY_MIDNIGHT_IN_NEW_YORK = "2027-01-11T05:00:00.000Z";

const firm = withGoalFirm();

async function statusOf(goal) {
  return (await firm.reread(goal)).status;
}

async function closeGoalsAt(time) {
  clock.time = time;
  await closeEndedGoals(api.context);
}

test("a goal counts its owner's calls, linked or not, and nobody else's", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 10 });
  await firm.addCall(firm.agent, { goalId: goal.id });
  await firm.addCall(firm.agent);
  await firm.addCall(firm.colleague);
  assert.equal((await firm.reread(goal)).actual, 2);
});

test("the call that reaches the target makes the goal achieved", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1 });
  await firm.addCall(firm.agent);
  assert.equal(await statusOf(goal), "achieved");
});

test("the sale that reaches the target makes the goal achieved", async () => {
  const goal = await firm.addGoal(firm.agent, { metric: "productionAmount", target: 5000_00 });
  await bodyOf(firm.agent.post("/production", { amount: 5000_00, date: "2027-01-07" }));
  assert.equal(await statusOf(goal), "achieved");
});

test("reopening a task turns an achieved goal back into an active one", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1 });
  const call = await firm.addCall(firm.agent);
  await bodyOf(firm.agent.patch(`/tasks/${call.id}`, { status: "open" }));
  assert.equal(await statusOf(goal), "active");
});

test("raising the target turns an achieved goal back into an active one", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1 });
  await firm.addCall(firm.agent);
  assert.equal((await firm.agent.patch(`/goals/${goal.id}`, { target: 5 })).body.status, "active");
});

test("a type that stops counting as activity stops counting toward a goal for any activity", async () => {
  const goal = await firm.addGoal(firm.agent, { activityTypeId: null, target: 1 });
  await firm.addCall(firm.agent);
  await bodyOf(firm.admin.patch(`/activity-types/${firm.types.Call.id}`, { countsAsActivity: false }));
  assert.equal(await statusOf(goal), "active");
});

test("a goal cannot be marked achieved by hand", async () => {
  const goal = await firm.addGoal(firm.agent);
  assert.equal((await firm.agent.patch(`/goals/${goal.id}`, { status: "achieved" })).body.status, "active");
});

test("an archived goal stays archived when its target is reached", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1, status: "archived" });
  await firm.addCall(firm.agent);
  assert.equal(await statusOf(goal), "archived");
});

test("a goal that leaves the archive takes the status that its figures give", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1, status: "archived" });
  await firm.addCall(firm.agent);
  assert.equal((await firm.agent.patch(`/goals/${goal.id}`, { status: "active" })).body.status, "achieved");
});

test("a goal is missed only once its last day is over for its owner", async () => {
  const inNewYork = await firm.addGoal(firm.agent);
  const inLosAngeles = await firm.addGoal(await firm.addUser({ timeZone: "America/Los_Angeles" }));
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  assert.deepEqual([await statusOf(inNewYork), await statusOf(inLosAngeles)], ["missed", "active"]);
});

test("a closed goal reaches its owner's phone", async () => {
  await firm.addGoal(firm.agent);
  const { cursor } = await pull(firm.agent);
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  const { changes } = await pull(firm.agent, cursor);
  assert.equal(changes.goals[0].status, "missed");
});

test("Friday's call that syncs on Monday turns missed into achieved", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1 });
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  await firm.addCall(firm.agent, { completedAt: "2027-01-08T20:00:00.000Z" });
  assert.equal(await statusOf(goal), "achieved");
});

test("a goal that is reached twice is congratulated once", async () => {
  const goal = await firm.addGoal(firm.agent, { target: 1 });
  const call = await firm.addCall(firm.agent);
  await bodyOf(firm.agent.delete(`/tasks/${call.id}`));
  await firm.addCall(firm.agent);

  const jobs = await api.db("graphile_worker._private_jobs").whereRaw("payload->>'recordId' = ?", [goal.id]);
  assert.equal(jobs.length, 1);
});
