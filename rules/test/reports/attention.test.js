import assert from "node:assert/strict";
import { test } from "node:test";
import { compareByAttention, paceOf } from "../../src/reports/attention.js";

// On Thursday, with goals of 100 for the week: 43 is on pace.
function paceWith({ actuals = [], lastActiveOn = "2027-01-13" }) {
  const goals = actuals.map((actual) => ({ startDate: "2027-01-11", endDate: "2027-01-17", target: 100, actual }));
  return paceOf({ goals, lastActiveOn, today: "2027-01-14", workdays: [1, 2, 3, 4, 5] });
}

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
