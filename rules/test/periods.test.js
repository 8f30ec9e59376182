import assert from "node:assert/strict";
import { test } from "node:test";
import { isPeriodTooLong, periodAround, shiftPeriod } from "../src/periods.js";

const SUNDAY = 0;
const MONDAY = 1;

test("a Sunday ends the week that starts on Monday", () => {
  assert.deepEqual(periodAround("2027-01-10", "week", MONDAY), { from: "2027-01-04", to: "2027-01-10" });
});

test("a Sunday opens the week in a firm whose week starts on Sunday", () => {
  assert.deepEqual(periodAround("2027-01-10", "week", SUNDAY), { from: "2027-01-10", to: "2027-01-16" });
});

test("February of a leap year has 29 days", () => {
  assert.deepEqual(periodAround("2028-02-10", "month"), { from: "2028-02-01", to: "2028-02-29" });
});

test("August is in the third quarter", () => {
  assert.deepEqual(periodAround("2027-08-31", "quarter"), { from: "2027-07-01", to: "2027-09-30" });
});

test("the period before March is all of February", () => {
  assert.deepEqual(shiftPeriod({ from: "2027-03-01", to: "2027-03-31" }, -1), { from: "2027-02-01", to: "2027-02-28" });
});

test("a custom period moves by its own length", () => {
  assert.deepEqual(shiftPeriod({ from: "2027-03-11", to: "2027-03-20" }, 1), { from: "2027-03-21", to: "2027-03-30" });
});

test("five whole years are not too long", () => {
  assert.equal(isPeriodTooLong({ from: "2027-01-01", to: "2031-12-31" }), false);
});

test("five years and a day are too long", () => {
  assert.equal(isPeriodTooLong({ from: "2027-01-01", to: "2032-01-01" }), true);
});
