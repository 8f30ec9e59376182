import assert from "node:assert/strict";
import { test } from "node:test";
import { clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addGoal, addSale, addTask } from "../support/records.js";
import { addWeeksGoal, logWork, newReportFirm, walkProspect } from "./reportSetup.js";

const LAST_FRIDAY = "2027-01-08T15:00:00.000Z";
const LONG_AGO = "2026-12-10T15:00:00.000Z";

function sheetOf({ manager, agent }) {
  return bodyOf(manager.get(`/users/${agent.id}/one-on-one`));
}

async function commitmentTitles(firm) {
  return (await sheetOf(firm)).commitments.map((commitment) => commitment.title);
}

test("last week starts on the organization's first day of the week", async () => {
  const firm = await newReportFirm();
  await bodyOf(firm.admin.patch("/organization", { weekStart: 0 }));

  const { from, to } = await sheetOf(firm);
  assert.deepEqual({ from, to }, { from: "2027-01-03", to: "2027-01-09" });
});

test("a commitment is a task from someone who oversees the agent", async () => {
  const firm = await newReportFirm();
  for (const giver of [firm.admin, firm.manager, firm.colleague, firm.agent]) {
    await addTask(giver, { ownerId: firm.agent.id, title: `From ${giver.name}`, dueAt: LAST_FRIDAY });
  }

  assert.deepEqual((await commitmentTitles(firm)).sort(), ["From Ada Admin", "From Max Manager"]);
});

test("an older commitment stays on the sheet until the week after it is kept", async () => {
  const firm = await newReportFirm();
  const old = { ownerId: firm.agent.id, dueAt: LONG_AGO };
  await addTask(firm.manager, { ...old, title: "Still open" });
  await logWork(firm.manager, firm.types.Call, "2027-01-05", { ...old, title: "Kept last week" });
  await logWork(firm.manager, firm.types.Call, "2027-01-03", { ...old, title: "Kept before" });

  assert.deepEqual((await commitmentTitles(firm)).sort(), ["Kept last week", "Still open"]);
});

test("cancelled and deleted commitments are left out", async () => {
  const firm = await newReportFirm();
  const commitment = { ownerId: firm.agent.id, dueAt: LAST_FRIDAY };
  await addTask(firm.manager, { ...commitment, status: "cancelled" });
  await bodyOf(firm.manager.delete(`/tasks/${(await addTask(firm.manager, commitment)).id}`));

  assert.deepEqual(await commitmentTitles(firm), []);
});

test("results are against the goals that ran last week", async () => {
  const firm = await newReportFirm();
  await addGoal(firm.agent, { title: "Last week", startDate: "2027-01-04", endDate: "2027-01-10" });
  await addWeeksGoal(firm.agent, { title: "This week" });
  await logWork(firm.agent, firm.types.Call, "2027-01-08", { times: 4 });

  const { goals } = await sheetOf(firm);
  assert.deepEqual(
    goals.map(({ title, actual, status }) => [title, actual, status]),
    [["Last week", 4, "missed"]]
  );
});

test("calls per meeting stand beside those of the agent's own team", async () => {
  const firm = await newReportFirm();
  const { agent, colleague, types } = firm;
  await logWork(agent, types.Call, "2027-01-05", { times: 6 });
  await logWork(agent, types.Meeting, "2027-01-06");
  await logWork(colleague, types.Call, "2027-01-05");
  await logWork(colleague, types.Meeting, "2027-01-06", { times: 2 });
  await logWork(await firm.addUser(), types.Meeting, "2027-01-06");

  assert.deepEqual((await sheetOf(firm)).callsPerMeeting, { own: 6, team: 2.3 });
});

test("without a meeting there are no calls per meeting", async () => {
  const firm = await newReportFirm();
  await logWork(firm.agent, firm.types.Call, "2027-01-05");

  assert.deepEqual((await sheetOf(firm)).callsPerMeeting, { own: null, team: null });
});

test("production is last week's alone", async () => {
  const firm = await newReportFirm();
  await addSale(firm.agent, { amount: 250_000, date: "2027-01-10" });
  await addSale(firm.agent, { amount: 100, date: "2027-01-11" });

  assert.deepEqual((await sheetOf(firm)).production, { total: 250_000, count: 1 });
});

test("the sheet lists the prospects that have gone quiet", async () => {
  const firm = await newReportFirm();
  await walkProspect(firm.agent, [firm.stages.New], clock.time);
  const forgotten = await walkProspect(firm.agent, [firm.stages.New], LONG_AGO);

  const { quietProspects } = await sheetOf(firm);
  assert.deepEqual(
    quietProspects.items.map(({ id, quietDays }) => [id, quietDays]),
    [[forgotten.id, 35]]
  );
});

test("a long list of quiet prospects is cut short but counted whole", async () => {
  const firm = await newReportFirm();
  await Promise.all(Array.from({ length: 25 }, () => walkProspect(firm.agent, [firm.stages.New], LONG_AGO)));

  const { count, items } = (await sheetOf(firm)).quietProspects;
  assert.deepEqual([count, items.length], [25, 24]);
});
