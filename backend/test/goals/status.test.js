import assert from "node:assert/strict";
import test from "node:test";
import { closeEndedGoals } from "../../src/service/goals/goalStatusService.js";
import { bodyOf } from "../support/firm.js";
import { setUpGoalTests } from "./goalSetup.js";

const MONDAY_MIDNIGHT_IN_NEW_YORK = "2027-01-11T05:00:00.000Z";

const world = setUpGoalTests();

async function statusOf(goal) {
  return (await world.reread(goal)).status;
}

async function closeGoalsAt(time) {
  world.time = time;
  await closeEndedGoals(world.api.context);
}

test("a goal counts its owner's calls, linked or not, and nobody else's", async () => {
  const goal = await world.goal(world.agent, { target: 10 });
  await world.call(world.agent, { goalId: goal.id });
  await world.call(world.agent);
  await world.call(world.colleague);
  assert.equal((await world.reread(goal)).actual, 2);
});

test("the call that reaches the target makes the goal achieved", async () => {
  const goal = await world.goal(world.agent, { target: 1 });
  await world.call(world.agent);
  assert.equal(await statusOf(goal), "achieved");
});

test("the sale that reaches the target makes the goal achieved", async () => {
  const goal = await world.goal(world.agent, { metric: "productionAmount", target: 5000_00 });
  await bodyOf(world.agent.post("/production", { amount: 5000_00, date: "2027-01-07" }));
  assert.equal(await statusOf(goal), "achieved");
});

test("reopening a task turns an achieved goal back into an active one", async () => {
  const goal = await world.goal(world.agent, { target: 1 });
  const call = await world.call(world.agent);
  await bodyOf(world.agent.patch(`/tasks/${call.id}`, { status: "open" }));
  assert.equal(await statusOf(goal), "active");
});

test("raising the target turns an achieved goal back into an active one", async () => {
  const goal = await world.goal(world.agent, { target: 1 });
  await world.call(world.agent);
  assert.equal((await world.agent.patch(`/goals/${goal.id}`, { target: 5 })).body.status, "active");
});

test("a type that stops counting as activity stops counting toward a goal for any activity", async () => {
  const goal = await world.goal(world.agent, { activityTypeId: null, target: 1 });
  await world.call(world.agent);
  await bodyOf(world.admin.patch(`/activity-types/${world.types.Call.id}`, { countsAsActivity: false }));
  assert.equal(await statusOf(goal), "active");
});

test("a goal cannot be marked achieved by hand", async () => {
  const goal = await world.goal(world.agent);
  assert.equal((await world.agent.patch(`/goals/${goal.id}`, { status: "achieved" })).body.status, "active");
});

test("an archived goal stays archived when its target is reached", async () => {
  const goal = await world.goal(world.agent, { target: 1, status: "archived" });
  await world.call(world.agent);
  assert.equal(await statusOf(goal), "archived");
});

test("a goal that leaves the archive takes the status that its figures give", async () => {
  const goal = await world.goal(world.agent, { target: 1, status: "archived" });
  await world.call(world.agent);
  assert.equal((await world.agent.patch(`/goals/${goal.id}`, { status: "active" })).body.status, "achieved");
});

test("a goal is missed only once its last day is over for its owner", async () => {
  const inNewYork = await world.goal(world.agent);
  const inLosAngeles = await world.goal(await world.addUser({ timeZone: "America/Los_Angeles" }));
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  assert.deepEqual([await statusOf(inNewYork), await statusOf(inLosAngeles)], ["missed", "active"]);
});

test("a closed goal reaches its owner's phone", async () => {
  await world.goal(world.agent);
  const { cursor } = await bodyOf(world.agent.get("/sync"));
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  const { changes } = await bodyOf(world.agent.get(`/sync?since=${cursor}`));
  assert.equal(changes.goals[0].status, "missed");
});

test("Friday's call that syncs on Monday turns missed into achieved", async () => {
  const goal = await world.goal(world.agent, { target: 1 });
  await closeGoalsAt(MONDAY_MIDNIGHT_IN_NEW_YORK);
  await world.call(world.agent, { completedAt: "2027-01-08T20:00:00.000Z" });
  assert.equal(await statusOf(goal), "achieved");
});

test("a goal that is reached twice is congratulated once", async () => {
  const goal = await world.goal(world.agent, { target: 1 });
  const call = await world.call(world.agent);
  await bodyOf(world.agent.delete(`/tasks/${call.id}`));
  await world.call(world.agent);

  const jobs = await world.api.db("graphile_worker._private_jobs").whereRaw("payload->>'recordId' = ?", [goal.id]);
  assert.equal(jobs.length, 1);
});
