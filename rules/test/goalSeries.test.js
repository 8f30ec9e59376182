import assert from "node:assert/strict";
import test from "node:test";
import { periodAfter, periodsToMake } from "../src/goals/series.js";

const FIRST_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

test("the month after January is all of February", () => {
  assert.deepEqual(periodAfter("2028-01-31", "month"), { startDate: "2028-02-01", endDate: "2028-02-29" });
});

test("the quarter after December is January to March", () => {
  assert.deepEqual(periodAfter("2026-12-31", "quarter"), { startDate: "2027-01-01", endDate: "2027-03-31" });
});

test("the next period is due on the day that the latest one starts", () => {
  assert.deepEqual(periodsToMake(FIRST_WEEK, "week", "2027-01-04"), [
    { startDate: "2027-01-11", endDate: "2027-01-17" }
  ]);
});

test("nothing is due while the latest period has yet to start", () => {
  assert.deepEqual(periodsToMake(FIRST_WEEK, "week", "2027-01-03"), []);
});

test("after a long pause, only the running period and the next are made", () => {
  const periods = periodsToMake(FIRST_WEEK, "week", "2027-02-03");
  assert.deepEqual(
    periods.map((period) => period.startDate),
    ["2027-02-01", "2027-02-08"]
  );
});
