import assert from "node:assert/strict";
import { test } from "node:test";
import { summaryMessage } from "../src/notifications.js";

const THURSDAY = "2027-01-07";
const SATURDAY = "2027-01-09";
const CALLS = {
  metric: "activityCount",
  activityTypeId: "call",
  target: 125,
  startDate: "2027-01-04",
  endDate: "2027-01-10",
  status: "active"
};

function summaryLines(day, facts) {
  const { body } = summaryMessage(day, {
    dueCount: 0,
    overdueCount: 0,
    goals: [CALLS],
    dayTotals: { "2027-01-06": { done: { call: 75 }, amount: 0, sales: 0 } },
    activityTypes: [{ id: "call", name: "Call", countsAsActivity: true }],
    workdays: [1, 2, 3, 4, 5],
    currency: "USD",
    ...facts
  });
  return body.split("\n");
}

test("the summary gives the day's tasks, then today's number", () => {
  assert.deepEqual(summaryLines(THURSDAY, { dueCount: 3 }), ["3 tasks due today", "25 more calls today"]);
});

test("the summary of a day off asks for no calls", () => {
  assert.deepEqual(summaryLines(SATURDAY), ["No tasks due today"]);
});

test("the summary leaves out goals that are reached or archived", () => {
  const goals = [
    { ...CALLS, target: 75 },
    { ...CALLS, status: "archived" }
  ];
  assert.deepEqual(summaryLines(THURSDAY, { goals }), ["No tasks due today"]);
});
