import assert from "node:assert/strict";
import { test } from "node:test";
import { compareByAttention, paceOf } from "../src/reports/attention.js";
import { commitmentStanding, splitCommitments, usualCommitmentDay } from "../src/reports/commitments.js";
import { comparedPeriod, trendSteps } from "../src/reports/reportPeriods.js";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };

// On Thursday, with goals of 100 for the week: 43 is on pace.
function paceWith({ actuals = [], lastActiveOn = "2027-01-13" }) {
  const goals = actuals.map((actual) => ({ startDate: "2027-01-11", endDate: "2027-01-17", target: 100, actual }));
  return paceOf({ goals, lastActiveOn, today: "2027-01-14", workdays: [1, 2, 3, 4, 5] });
}

test("a month that is over is compared with the whole month before", () => {
  assert.deepEqual(comparedPeriod(MARCH, "2027-04-10"), { from: "2027-02-01", to: "2027-02-28" });
});

test("the comparison for 30 March stops at the end of February", () => {
  assert.deepEqual(comparedPeriod(MARCH, "2027-03-30"), { from: "2027-02-01", to: "2027-02-28" });
});

test("a month's trend is by day", () => {
  const { unit, steps } = trendSteps(MARCH, 1);
  assert.deepEqual([unit, steps.length], ["day", 31]);
});

test("a long period's trend is by month, and ends with the period", () => {
  const { unit, steps } = trendSteps({ from: "2026-01-15", to: "2027-01-14" }, 1);
  assert.deepEqual([unit, steps.length, steps.at(-1)], ["month", 13, { from: "2027-01-01", to: "2027-01-14" }]);
});

test("idle days leave out the weekend and today", () => {
  assert.equal(paceWith({ lastActiveOn: "2027-01-08" }).idleWorkdays, 3);
});

test("three idle workdays need attention even on pace, and two do not", () => {
  assert.equal(paceWith({ actuals: [90], lastActiveOn: "2027-01-08" }).needsAttention, true);
  assert.equal(paceWith({ actuals: [90], lastActiveOn: "2027-01-11" }).needsAttention, false);
});

test("someone who has just joined is not idle", () => {
  assert.equal(paceWith({ lastActiveOn: null }).needsAttention, false);
});

test("the order is the idle, the furthest behind, the best, and then those without goals", () => {
  const inOrder = [
    paceWith({ actuals: [40], lastActiveOn: "2027-01-04" }),
    paceWith({ actuals: [8] }),
    paceWith({ actuals: [35] }),
    paceWith({ actuals: [74] }),
    paceWith({ actuals: [52] }),
    paceWith({})
  ];
  assert.deepEqual([...inOrder].reverse().sort(compareByAttention), inOrder);
});

test("trailing in half of the goals needs attention, and in one of three does not", () => {
  const needsAttention = (...actuals) => paceWith({ actuals }).needsAttention;
  assert.deepEqual([needsAttention(0, 90), needsAttention(0, 90, 90)], [true, false]);
});

test("a commitment done after its day is kept late", () => {
  const standingWhenDoneOn = (completedOn) =>
    commitmentStanding({ status: "done", dueOn: "2027-01-08", completedOn }, "2027-01-14");
  assert.deepEqual(["2027-01-08", "2027-01-09"].map(standingWhenDoneOn), ["kept", "keptLate"]);
});

test("an undated commitment is reviewed after the week in which it was agreed", () => {
  const [earlier, later] = ["2027-01-10", "2027-01-11"].map((agreedOn) => ({ dueOn: null, agreedOn }));
  assert.deepEqual(splitCommitments([earlier, later], "2027-01-10"), { reviewed: [earlier], ahead: [later] });
});

test("a commitment agreed on Monday is due that Friday, and one agreed on Friday the next", () => {
  const dueDays = ["2027-01-11", "2027-01-15"].map((today) => usualCommitmentDay(today, 1, [1, 2, 3, 4, 5]));
  assert.deepEqual(dueDays, ["2027-01-15", "2027-01-22"]);
});
