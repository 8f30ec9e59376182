import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, localTimeOn } from "../../src/days.js";
import { followUpFacts, nextStepOf } from "../../src/pipeline/nextStep.js";

const TODAY = "2027-01-28";

const noonIn = (days) => localTimeOn(addDays(TODAY, days), 12);
const openTask = (days) => ({ status: "open", dueAt: days === null ? null : noonIn(days) });
const doneTask = (days) => ({ status: "done", dueAt: null, completedOn: addDays(TODAY, days) });

function stepOf({ daysOld = 1, tasks = [], moves = [] }) {
  return nextStepOf(followUpFacts({ createdAt: noonIn(-daysOld) }, tasks, moves), TODAY);
}

test("the next step is the open task that is due first", () => {
  const soonest = openTask(1);
  assert.deepEqual(stepOf({ tasks: [openTask(null), openTask(5), soonest] }), { kind: "planned", task: soonest });
});

test("done and cancelled tasks are no next step", () => {
  assert.deepEqual(stepOf({ tasks: [doneTask(0), { ...openTask(1), status: "cancelled" }] }), { kind: "noNextStep" });
});

test("a prospect turns quiet on the fourteenth day without contact", () => {
  assert.deepEqual(stepOf({ daysOld: 13 }), { kind: "noNextStep" });
  assert.deepEqual(stepOf({ daysOld: 14 }), { kind: "quiet", days: 14 });
});

test("quiet days count from the last done task", () => {
  assert.deepEqual(stepOf({ daysOld: 60, tasks: [doneTask(-16), doneTask(-40)] }), { kind: "quiet", days: 16 });
});

test("a stage move ends the quiet", () => {
  assert.deepEqual(stepOf({ daysOld: 60, moves: [{ at: noonIn(-2) }] }), { kind: "noNextStep" });
});

test("a prospect with a task due today is not quiet", () => {
  assert.equal(stepOf({ daysOld: 60, tasks: [openTask(0)] }).kind, "planned");
});

test("an overdue or undated task does not hide a quiet prospect", () => {
  assert.equal(stepOf({ daysOld: 20, tasks: [openTask(-1)] }).kind, "quiet");
  assert.equal(stepOf({ daysOld: 20, tasks: [openTask(null)] }).kind, "quiet");
});
