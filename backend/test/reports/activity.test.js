import assert from "node:assert/strict";
import { test } from "node:test";
import { clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addTask } from "../support/records.js";
import { countOf, logWork, newReportFirm, reportOf } from "./reportSetup.js";

const WEEK = { from: "2027-01-11", to: "2027-01-17" };

test("three calls on Sunday and four on Monday give four for Monday's week", async () => {
  const { agent, types } = await newReportFirm();
  await logWork(agent, types.Call, "2027-01-10", { times: 3 });
  await logWork(agent, types.Call, "2027-01-11", { times: 4 });

  assert.equal(countOf(await reportOf(agent, "me", WEEK), types.Call), 4);
});

test("a call on the evening of 31 January in Los Angeles stays in January after a move to London", async () => {
  const { agent, types } = await newReportFirm({ timeZone: "America/Los_Angeles" });
  clock.time = "2027-02-01T01:30:00.000Z";
  await addTask(agent, { activityTypeId: types.Call.id, status: "done", completedAt: clock.time });
  await bodyOf(agent.patch("/me", { timeZone: "Europe/London" }));

  assert.equal(countOf(await reportOf(agent), types.Call), 1);
});

test("a type that does not count as activity is in neither the table nor the trend", async () => {
  const { admin, agent, types } = await newReportFirm();
  await logWork(agent, types.Meeting, "2027-01-11");
  await bodyOf(admin.patch(`/activity-types/${types.Meeting.id}`, { countsAsActivity: false }));

  const report = await reportOf(agent, "me", WEEK);
  assert.equal(countOf(report, types.Meeting), undefined);
  assert.equal(report.trend.steps[0].activity, 0);
});

test("an archived type is listed only for a period in which it was used", async () => {
  const { admin, agent, types } = await newReportFirm();
  await logWork(agent, types.Referral, "2027-01-04");
  await bodyOf(admin.patch(`/activity-types/${types.Referral.id}`, { archived: true }));

  assert.equal(countOf(await reportOf(agent), types.Referral), 1);
  assert.equal(countOf(await reportOf(agent, "me", WEEK), types.Referral), undefined);
});

test("a deleted task counts neither as activity nor as due", async () => {
  const { agent, types } = await newReportFirm();
  const [task] = await logWork(agent, types.Call, "2027-01-11", { dueAt: "2027-01-11T15:00:00.000Z" });
  await bodyOf(agent.delete(`/tasks/${task.id}`));

  const report = await reportOf(agent);
  assert.equal(countOf(report, types.Call), 0);
  assert.deepEqual(report.tasks, { due: 0, completed: 0 });
});

test("dials are all calls, conversations are those answered, and bookings those that led to a meeting", async () => {
  const { agent, types } = await newReportFirm();
  for (const outcome of ["booked", "spoke", "spoke", "leftMessage", "noAnswer", null]) {
    await logWork(agent, types.Call, "2027-01-12", { outcome });
  }

  const { dials, conversations, bookings } = (await reportOf(agent)).calls;
  assert.deepEqual({ dials, conversations, bookings }, { dials: 6, conversations: 3, bookings: 1 });
});

test("a renamed call type still gives dials", async () => {
  const { admin, agent, types } = await newReportFirm();
  await logWork(agent, types.Call, "2027-01-12");
  await bodyOf(admin.patch(`/activity-types/${types.Call.id}`, { name: "Anruf" }));

  assert.equal((await reportOf(agent)).calls.dials, 1);
});

test("completed vs due counts the tasks due in the period, whenever they were done", async () => {
  const { agent, types } = await newReportFirm();
  await addTask(agent, { dueAt: "2027-01-12T15:00:00.000Z" });
  await logWork(agent, types.Call, "2027-01-08", { dueAt: "2027-01-12T15:00:00.000Z" });
  await logWork(agent, types.Call, "2027-01-12", { dueAt: "2027-01-08T15:00:00.000Z" });

  assert.deepEqual((await reportOf(agent, "me", WEEK)).tasks, { due: 2, completed: 1 });
});

test("cancelled tasks, undated tasks and tallies are never due", async () => {
  const { agent, types } = await newReportFirm();
  await addTask(agent, { dueAt: "2027-01-12T15:00:00.000Z", status: "cancelled" });
  await logWork(agent, types.Call, "2027-01-12");
  await logWork(agent, types.Call, "2027-01-12", { isTally: true, dueAt: "2027-01-12T15:00:00.000Z" });

  assert.deepEqual((await reportOf(agent)).tasks, { due: 0, completed: 0 });
});

test("a task is due on its owner's day, not on the reader's", async () => {
  const { manager, team, addUser } = await newReportFirm({ timeZone: "Europe/London" });
  const westerner = await addUser({ teamId: team.id, timeZone: "America/Los_Angeles" });
  await addTask(westerner, { dueAt: "2027-02-01T07:59:00.000Z" });
  await addTask(westerner, { dueAt: "2027-02-01T08:00:00.000Z" });

  assert.equal((await reportOf(manager, "team")).tasks.due, 1);
});
