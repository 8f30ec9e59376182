import assert from "node:assert/strict";
import { test } from "node:test";
import { actualOf, goalGains, goalHistory } from "../../src/goals/actual.js";
import { buildDayTotals } from "../../src/goals/dayTotals.js";
import { goalPercent, goalProgress, isRunning } from "../../src/goals/progress.js";

const [MONDAY, TUESDAY, THURSDAY, SUNDAY] = ["2027-01-11", "2027-01-12", "2027-01-14", "2027-01-17"];
const TYPES = [
  { id: "call", countsAsActivity: true },
  { id: "meeting", countsAsActivity: true },
  { id: "paperwork", countsAsActivity: false }
];
const CALLS = { metric: "activityCount", activityTypeId: "call", target: 70, startDate: MONDAY, endDate: SUNDAY };
const SALES = [
  { date: "2027-01-10", amount: 900_00 },
  { date: MONDAY, amount: 2500_00 },
  { date: SUNDAY, amount: 19_99 }
];

function done(activityTypeId, completedOn = MONDAY) {
  return { status: "done", activityTypeId, completedOn };
}

function actualFor(goal, tasks, production = []) {
  return actualOf(goalGains(goal, buildDayTotals(tasks, production), TYPES));
}

test("day totals count done tasks by type, and sum sales", () => {
  assert.deepEqual(buildDayTotals([done("call"), done("call"), done(null)], [SALES[1]]), {
    [MONDAY]: { done: { call: 2, none: 1 }, amount: 2500_00, sales: 1 }
  });
});

test("an activity goal counts only its own type", () => {
  assert.equal(actualFor(CALLS, [done("call"), done("meeting"), done(null)]), 1);
});

test("open and cancelled tasks do not count", () => {
  const tasks = ["open", "cancelled"].map((status) => ({ status, activityTypeId: "call", completedOn: null }));
  assert.equal(actualFor(CALLS, tasks), 0);
});

test("three calls on Sunday and four on Monday give 4 for the week from Monday", () => {
  const tasks = [...Array(3).fill(done("call", "2027-01-10")), ...Array(4).fill(done("call", MONDAY))];
  assert.equal(actualFor(CALLS, tasks), 4);
});

test("a goal with no type counts every type that counts as activity", () => {
  const tasks = [done("call"), done("meeting"), done("paperwork"), done(null)];
  assert.equal(actualFor({ ...CALLS, activityTypeId: null }, tasks), 2);
});

test("an amount goal sums the sales of its days, both ends included", () => {
  assert.equal(actualFor({ ...CALLS, metric: "productionAmount" }, [], SALES), 2519_99);
});

test("a sales goal counts the sales of its days", () => {
  assert.equal(actualFor({ ...CALLS, metric: "productionCount" }, [], SALES), 2);
});

test("percent rounds down", () => {
  assert.equal(goalPercent(199, 200), 99);
});

test("percent is capped at 999", () => {
  assert.equal(goalPercent(50, 1), 999);
});

test("nobody is behind on the first morning", () => {
  assert.equal(goalProgress(CALLS, 0, MONDAY).standing, "onPace");
});

test("on Thursday, three of a week's seven days have elapsed", () => {
  assert.equal(goalProgress(CALLS, 0, THURSDAY).elapsedPercent, 42);
});

test("pace compares whole numbers, not rounded percents", () => {
  const goal = { ...CALLS, target: 700 };
  assert.equal(goalProgress(goal, 299, THURSDAY).standing, "behind");
  assert.equal(goalProgress(goal, 300, THURSDAY).standing, "onPace");
});

test("a goal that has not started is upcoming", () => {
  assert.equal(goalProgress(CALLS, 0, "2027-01-10").standing, "upcoming");
});

test("a goal is achieved as soon as its target is reached", () => {
  assert.equal(goalProgress(CALLS, 70, TUESDAY).status, "achieved");
});

test("a goal is missed only once its last day is over", () => {
  assert.equal(goalProgress(CALLS, 69, SUNDAY).status, "active");
  assert.equal(goalProgress(CALLS, 69, "2027-01-18").status, "missed");
});

test("an achieved goal that falls below its target is active again", () => {
  assert.equal(goalProgress({ ...CALLS, status: "achieved" }, 69, THURSDAY).status, "active");
});

test("an archived goal stays archived at its target", () => {
  assert.equal(goalProgress({ ...CALLS, status: "archived" }, 70, THURSDAY).status, "archived");
});

test("an achieved goal runs until its end date", () => {
  assert.equal(isRunning({ ...CALLS, status: "achieved" }, SUNDAY), true);
});

test("history is the running total of each day up to today", () => {
  const history = goalHistory(CALLS, { [MONDAY]: 5, "2027-01-13": 2 }, THURSDAY);
  assert.deepEqual(
    history.map((point) => point.actual),
    [5, 5, 7, 7]
  );
});

test("history stops at the goal's end", () => {
  assert.equal(goalHistory(CALLS, {}, "2027-02-01").at(-1).day, SUNDAY);
});

test("history reaches a sale that is dated ahead", () => {
  assert.deepEqual(goalHistory(CALLS, { [SUNDAY]: 3 }, TUESDAY).at(-1), { day: SUNDAY, actual: 3 });
});

test("a goal that has not started has no history", () => {
  assert.deepEqual(goalHistory(CALLS, {}, "2027-01-04"), []);
});
