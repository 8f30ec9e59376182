import assert from "node:assert/strict";
import { test } from "node:test";
import { todaysNumberText } from "../../src/goals/goalText.js";
import { finishDay, todaysNumber } from "../../src/goals/todaysNumber.js";

const [MONDAY, THURSDAY, FRIDAY, SATURDAY] = ["2027-01-11", "2027-01-14", "2027-01-15", "2027-01-16"];
const WORKDAYS = [1, 2, 3, 4, 5];
const CALLS = { metric: "activityCount", activityTypeId: "call", target: 125, endDate: "2027-01-17" };
const FIRM = { activityTypes: [{ id: "call", name: "Call" }], currency: "USD" };

test("125 to reach, 75 before Thursday and 11 today reads 14 more calls today", () => {
  const number = todaysNumber(CALLS, { [MONDAY]: 75, [THURSDAY]: 11 }, THURSDAY, WORKDAYS);
  assert.equal(todaysNumberText(CALLS, number, FIRM), "14 more calls today");
});

test("the day's share is rounded up", () => {
  assert.equal(todaysNumber(CALLS, {}, THURSDAY, WORKDAYS), 63);
});

test("today's number is never below zero", () => {
  assert.equal(todaysNumber(CALLS, { [MONDAY]: 40 }, MONDAY, WORKDAYS), 0);
});

test("with no workday left, all that remains is for today", () => {
  assert.equal(todaysNumber(CALLS, { [MONDAY]: 120 }, SATURDAY, WORKDAYS), 5);
});

test("someone who works Saturdays spreads the rest over one more day", () => {
  assert.equal(todaysNumber(CALLS, { [MONDAY]: 95 }, THURSDAY, [...WORKDAYS, 6]), 10);
});

test("a week's goal is to be finished by its last workday", () => {
  assert.equal(finishDay(CALLS, THURSDAY, WORKDAYS), FRIDAY);
});

test("with no workday left, it is to be finished by its last day", () => {
  assert.equal(finishDay(CALLS, SATURDAY, WORKDAYS), CALLS.endDate);
});

for (const [change, number, sentence] of [
  [{}, 1, "1 more call today"],
  [{ activityTypeId: null }, 5, "5 more activities today"],
  [{ metric: "productionCount" }, 2, "2 more sales today"],
  [{ metric: "productionAmount" }, 1250_00, "$1,250 more today"],
  [{ metric: "productionAmount" }, 1011_27, "$1,012 more today"]
]) {
  test(`the sentence can read "${sentence}"`, () => {
    assert.equal(todaysNumberText({ ...CALLS, ...change }, number, FIRM), sentence);
  });
}
