import assert from "node:assert/strict";
import { test } from "node:test";
import { comparedPeriod, trendSteps } from "../../src/reports/reportPeriods.js";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };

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
