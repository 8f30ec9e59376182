import assert from "node:assert/strict";
import { test } from "node:test";
import { periodsToMake } from "../../src/goals/series.js";

const FIRST_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

test("the next period is due on the day that the latest one starts", () => {
  assert.deepEqual(periodsToMake(FIRST_WEEK, "2027-01-04"), [{ startDate: "2027-01-11", endDate: "2027-01-17" }]);
});

test("nothing is due while the latest period has yet to start", () => {
  assert.deepEqual(periodsToMake(FIRST_WEEK, "2027-01-03"), []);
});

test("January is followed by all of February", () => {
  const january = { startDate: "2028-01-01", endDate: "2028-01-31" };
  assert.deepEqual(periodsToMake(january, "2028-01-15"), [{ startDate: "2028-02-01", endDate: "2028-02-29" }]);
});

test("a year's last quarter is followed by January to March", () => {
  const quarter = { startDate: "2026-10-01", endDate: "2026-12-31" };
  assert.deepEqual(periodsToMake(quarter, "2026-10-01"), [{ startDate: "2027-01-01", endDate: "2027-03-31" }]);
});

test("after a long pause, only the running period and the next are made", () => {
  const starts = periodsToMake(FIRST_WEEK, "2027-02-03").map((period) => period.startDate);
  assert.deepEqual(starts, ["2027-02-01", "2027-02-08"]);
});
