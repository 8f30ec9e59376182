import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { withGoalFirm } from "./goalSetup.js";

const firm = withGoalFirm();

async function titlesOf(person, query) {
  const { items } = await bodyOf(person.get(`/goals?${query}`));
  return items.map((goal) => goal.title);
}

async function addGoalsOfEveryAge(person) {
  await firm.addGoal(person, { title: "Ended", startDate: "2026-12-28", endDate: "2027-01-03" });
  await firm.addGoal(person, { title: "Running" });
  await firm.addGoal(person, { title: "Upcoming", startDate: "2027-01-11", endDate: "2027-01-17" });
  await firm.addGoal(person, { title: "Archived", endDate: "2027-01-31", status: "archived" });
}

test("a manager sets a goal for an agent", async () => {
  const { status, body } = await firm.postGoal(firm.manager, { ownerId: firm.agent.id });
  assert.deepEqual([status, body.ownerId, body.createdBy], [201, firm.agent.id, firm.manager.id]);
});

test("an agent cannot set a goal for a colleague", async () => {
  assert.equal((await firm.postGoal(firm.agent, { ownerId: firm.colleague.id })).status, 403);
});

test("an agent cannot lower a target that their manager set", async () => {
  const goal = await firm.addGoal(firm.manager, { ownerId: firm.agent.id, target: 100 });
  assert.equal((await firm.agent.patch(`/goals/${goal.id}`, { target: 1 })).status, 403);
});

test("an agent cannot delete a goal that their manager set", async () => {
  const goal = await firm.addGoal(firm.manager, { ownerId: firm.agent.id });
  assert.equal((await firm.agent.delete(`/goals/${goal.id}`)).status, 403);
});

test("a manager may change a goal that an agent set", async () => {
  const goal = await firm.addGoal(firm.agent);
  assert.equal((await firm.manager.patch(`/goals/${goal.id}`, { target: 50 })).body.target, 50);
});

test("a colleague sees nothing of an agent's goal", async () => {
  const goal = await firm.addGoal(firm.agent);
  assert.equal((await firm.colleague.get(`/goals/${goal.id}`)).status, 404);
  assert.deepEqual(await titlesOf(firm.colleague, `ownerId=${firm.agent.id}`), []);
});

test("a production goal keeps no activity type", async () => {
  assert.equal((await firm.addGoal(firm.agent, { metric: "productionCount" })).activityTypeId, null);
});

for (const [what, fields, field] of [
  ["a target of zero", { target: 0 }, "target"],
  ["a target with a fraction", { target: 2.5 }, "target"],
  ["an amount past the limit", { metric: "productionAmount", target: 1_000_000_000_01 }, "target"],
  ["an end before the start", { endDate: "2027-01-03" }, "endDate"],
  ["a period of over five years", { endDate: "2032-01-04" }, "endDate"],
  ["a day that does not exist", { startDate: "2027-02-30", repeat: "week" }, "startDate"],
  ["a week that repeats monthly", { repeat: "month" }, "endDate"],
  ["no metric", { metric: undefined }, "metric"],
  ["an unknown activity type", { activityTypeId: randomUUID() }, "activityTypeId"]
]) {
  test(`${what} is refused, naming the field`, async () => {
    const { status, body } = await firm.postGoal(firm.agent, fields);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  });
}

for (const [query, titles] of [
  ["", ["Archived", "Upcoming", "Running", "Ended"]],
  ["archived=true", ["Archived"]],
  ["archived=false&startsBy=2027-01-07&endsFrom=2027-01-07", ["Running"]],
  ["endsBefore=2027-01-07", ["Ended"]],
  ["startsAfter=2027-01-07", ["Upcoming"]],
  ["status=missed", ["Ended"]]
]) {
  test(`/goals?${query} lists ${titles.join(", ")}`, async () => {
    await addGoalsOfEveryAge(firm.agent);
    assert.deepEqual(await titlesOf(firm.agent, query), titles);
  });
}

test("the next page goes on where the last one ended", async () => {
  await addGoalsOfEveryAge(firm.agent);
  const { next } = await bodyOf(firm.agent.get("/goals?limit=3"));
  assert.deepEqual(await titlesOf(firm.agent, `after=${next}`), ["Ended"]);
});

test("a manager reads an agent's day totals", async () => {
  await firm.addCall(firm.agent);
  const { dayTotals } = await bodyOf(firm.manager.get(`/users/${firm.agent.id}/day-totals`));
  assert.deepEqual(dayTotals, { "2027-01-07": { done: { [firm.types.Call.id]: 1 }, amount: 0, sales: 0 } });
});

test("day totals come with their owner's today", async () => {
  const agent = await firm.addUser({ timeZone: "Asia/Tokyo" });
  assert.equal((await firm.admin.get(`/users/${agent.id}/day-totals`)).body.today, "2027-01-08");
});

test("a colleague cannot read an agent's day totals", async () => {
  assert.equal((await firm.colleague.get(`/users/${firm.agent.id}/day-totals`)).status, 404);
});
