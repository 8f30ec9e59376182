import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { eachDay } from "@fieldpace/rules/days";
import { actualOf, goalGains } from "@fieldpace/rules/goals/actual";
import { buildDayTotals } from "@fieldpace/rules/goals/dayTotals";
import { statusOf } from "@fieldpace/rules/goals/progress";
import { GOAL_METRICS, GOAL_STATUSES } from "@fieldpace/rules/validation/goal";
import fc from "fast-check";
import { refreshGoalStatuses } from "../../src/service/goals/goalStatusService.js";
import { insertRecords, newRecord } from "../../src/service/records/saveRecords.js";
import { writeAsUser } from "../../src/service/records/writes.js";
import { api, clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { pull } from "../support/records.js";
import { withGoalFirm } from "./goalSetup.js";

const TODAY = "2027-01-07";

const firm = withGoalFirm();

function anyRecords() {
  const day = fc.constantFrom(...eachDay("2027-01-04", "2027-01-09"));
  const ownerId = fc.constantFrom(firm.agent.id, firm.agent.id, firm.colleague.id);
  const activityTypeId = fc.constantFrom(null, firm.types.Call.id, firm.types.Meeting.id, firm.types.Referral.id);
  const deletedAt = fc.constantFrom(null, null, null, clock.time);
  const several = (record) => fc.array(record, { minLength: 3, maxLength: 25, size: "max" });

  const task = fc
    .record({ ownerId, activityTypeId, deletedAt, completedOn: fc.option(day) })
    .map((fields) => ({ ...fields, title: "Task", status: fields.completedOn ? "done" : "open" }));
  const sale = fc.record({ ownerId, deletedAt, date: day, amount: fc.constantFrom(0, 1, 2, 1_000_000_000_00) });
  const goalFields = fc.record({
    ownerId,
    activityTypeId,
    metric: fc.constantFrom(...GOAL_METRICS),
    status: fc.constantFrom(...GOAL_STATUSES),
    target: fc.integer({ min: 1, max: 4 })
  });
  const goal = fc.tuple(goalFields, day, day).map(([fields, ...days]) => {
    const [startDate, endDate] = days.sort();
    return { ...fields, title: "Goal", startDate, endDate };
  });
  return fc.record({ tasks: several(task), production: several(sale), goals: several(goal) });
}

function replaceRecords(records) {
  return writeAsUser(api.context, firm.admin, async (write) => {
    for (const [collection, rows] of Object.entries(records)) {
      const newRecords = rows.map((fields) => newRecord(write, { ...fields, id: randomUUID() }));
      await write.trx(collection).delete();
      await insertRecords(write, collection, "create", newRecords);
    }
    await refreshGoalStatuses(write, { orgId: write.orgId });
  });
}

async function figuresOnPhone(person) {
  const { changes } = await pull(person);
  const dayTotals = buildDayTotals(changes.tasks, changes.production);
  const goals = changes.goals.map((goal) => {
    const actual = actualOf(goalGains(goal, dayTotals, changes.activityTypes));
    return [goal.id, { actual, status: statusOf(goal, actual, TODAY) }];
  });
  return { dayTotals, goals: Object.fromEntries(goals) };
}

async function figuresOnServer(person) {
  const { dayTotals } = await bodyOf(person.get(`/users/${person.id}/day-totals`));
  const { items } = await bodyOf(person.get("/goals"));
  return { dayTotals, goals: Object.fromEntries(items.map(({ id, actual, status }) => [id, { actual, status }])) };
}

test("the server's SQL and the phone's rules give the same progress", async () => {
  await bodyOf(firm.admin.patch(`/activity-types/${firm.types.Referral.id}`, { countsAsActivity: false }));

  const property = fc.asyncProperty(anyRecords(), async (records) => {
    await replaceRecords(records);
    assert.deepEqual(await figuresOnServer(firm.agent), await figuresOnPhone(firm.agent));
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
});
