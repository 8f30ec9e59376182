import assert from "node:assert/strict";
import { test } from "node:test";
import { eachDay } from "../../src/days.js";
import { buildDayTotals } from "../../src/goals/dayTotals.js";
import { streakLength } from "../../src/goals/streak.js";

// The clocks change here on 14 March 2027.
process.env.TZ = "America/New_York";

const [THURSDAY, FRIDAY, SATURDAY, , MONDAY, TUESDAY] = eachDay("2027-01-07", "2027-01-12");

function streakOn(today, doneDays, { workdays = [1, 2, 3, 4, 5], production = [] } = {}) {
  const tasks = doneDays.map((completedOn) => ({ status: "done", completedOn }));
  return streakLength(buildDayTotals(tasks, production), today, workdays);
}

test("Thursday, Friday and Monday make a streak of 3 on Tuesday", () => {
  assert.equal(streakOn(TUESDAY, [THURSDAY, FRIDAY, MONDAY]), 3);
});

test("a workday without a completed task breaks the streak", () => {
  assert.equal(streakOn(TUESDAY, [THURSDAY, FRIDAY]), 0);
});

test("a day off with a completed task counts", () => {
  assert.equal(streakOn(MONDAY, [FRIDAY, SATURDAY]), 2);
});

test("the streak runs through a change of the clocks", () => {
  assert.equal(streakOn("2027-03-15", eachDay("2027-03-12", "2027-03-15")), 4);
});

test("a sale alone does not keep the streak", () => {
  assert.equal(streakOn(TUESDAY, [FRIDAY], { production: [{ date: MONDAY, amount: 100 }] }), 0);
});

test("with no workdays, no day breaks the streak", () => {
  assert.equal(streakOn(TUESDAY, [THURSDAY], { workdays: [] }), 1);
});
