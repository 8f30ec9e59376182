import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import Papa from "papaparse";
import { CONTENT_FIELDS } from "../../src/dto/recordFields.js";
import { withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addGoal, addProspect, addSale, addTask, itemsOf } from "../support/records.js";
import { sendImport } from "./importCalls.js";

let addUser, admin, agent, colleague, manager, stages, types, team;
withFirm((firm) => ({ addUser, admin, agent, colleague, manager, stages, types, team } = firm));

async function exported(person, path) {
  const bytes = await bodyOf(person.get(`/exports/${path}`));
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

async function columnOf(person, path, heading) {
  return (await exported(person, path)).map((row) => row[heading]);
}

async function contentsOfPipeline() {
  const prospects = await itemsOf(manager, "/pipeline-items");
  return prospects.map((prospect) => JSON.stringify(prospect, CONTENT_FIELDS.pipelineItems)).sort();
}

async function assertImportsBack(prospects) {
  const before = await contentsOfPipeline();
  const file = await bodyOf(manager.get("/exports/prospects"));
  for (const { id } of prospects) await bodyOf(manager.delete(`/pipeline-items/${id}`));

  await bodyOf(sendImport(manager, file, { keepDuplicates: true }));

  assert.deepEqual(await contentsOfPipeline(), before);
}

test("an export is UTF-8 with the byte-order mark that Excel needs", async () => {
  await addProspect(agent, stages.New, { prospectName: "Zoé" });

  const { headers, body } = await agent.get("/exports/prospects");

  assert.equal(headers["content-type"], "text/csv; charset=utf-8");
  assert.match(body.toString(), /^\ufeffName,.*\r\nZoé,/);
});

test("a cell that starts like a formula stays text", async () => {
  const titles = ["=1+1", "+1", "-1", "@SUM(A1)", "=A1\nA2"];
  for (const title of titles) await addTask(agent, { title });

  assert.deepEqual(
    await columnOf(agent, "tasks", "Title"),
    titles.map((title) => `'${title}`)
  );
});

test("a phone that a spreadsheet would turn into another number stays text", async () => {
  await addProspect(agent, stages.New, { phone: "02079460000" });

  assert.deepEqual(await columnOf(agent, "prospects", "Phone"), ["'02079460000"]);
});

test("a task is exported with the names of its links, and its due time in the user's zone", async () => {
  const prospect = await addProspect(agent, stages.New);
  const goal = await addGoal(agent);
  const links = { pipelineItemId: prospect.id, goalId: goal.id, activityTypeId: types.Call.id };
  await addTask(agent, { ...links, dueAt: "2027-01-09T02:30:00.000Z" });

  const [task] = await exported(agent, "tasks");

  assert.deepEqual(
    [task.Prospect, task.Goal, task["Activity type"], task.Due],
    ["Harbor Dental", "Calls", "Call", "2027-01-08 21:30"]
  );
});

test("production is exported in major units, for the days asked", async () => {
  await addSale(agent, { date: "2026-12-31" });
  await addSale(agent, { date: "2027-01-01", amount: 123456 });

  assert.deepEqual(await columnOf(agent, "production?from=2027-01-01&to=2027-01-31", "Amount"), ["1234.56"]);
});

test("a goal is exported with its result", async () => {
  await addGoal(agent, { metric: "productionAmount", target: 200000 });
  await addSale(agent, { date: "2027-01-05" });

  const [goal] = await exported(agent, "goals");

  assert.deepEqual([goal.Target, goal.Actual, goal.Status], ["2000.00", "2500.00", "Achieved"]);
});

test("an agent's export has no colleague's task, even one that they assigned", async () => {
  await addTask(colleague);
  await addTask(agent, { ownerId: colleague.id });

  assert.deepEqual(await exported(agent, "tasks"), []);
});

test("a manager's export covers their team and nobody else", async () => {
  await addProspect(agent, stages.New);
  await addProspect(await addUser(), stages.New);

  assert.deepEqual(await columnOf(manager, "prospects", "Owner"), ["Ana Agent"]);
});

test("an agent cannot ask for a colleague's records", async () => {
  assert.equal((await agent.get(`/exports/prospects?scope=user:${colleague.id}`)).status, 403);
});

test("a sale does not name a prospect that has gone to a colleague", async () => {
  const prospect = await addProspect(agent, stages.New);
  await addSale(agent, { pipelineItemId: prospect.id });
  await admin.patch(`/pipeline-items/${prospect.id}`, { ownerId: colleague.id });

  assert.deepEqual(await columnOf(agent, "production", "Prospect"), [""]);
});

test("a deleted record is not exported", async () => {
  await agent.delete(`/tasks/${(await addTask(agent)).id}`);

  assert.deepEqual(await exported(agent, "tasks"), []);
});

test("an export is written to the activity log, where the manager sees it", async () => {
  await addProspect(agent, stages.New);
  await exported(agent, "prospects");

  const [{ userId, action, collection, rows }] = await itemsOf(manager, "/activity-log");

  assert.deepEqual([userId, action, collection, rows], [agent.id, "export", "pipelineItems", 1]);
});

test("any phone imports back as it was", async () => {
  const phones = ["+1 303 555 0140", "02079460000", "555-0001 / 555-0002", "+1 555-0001, +1 555-0002", "ask Bo", "'1"];

  await assertImportsBack(await Promise.all(phones.map((phone) => addProspect(agent, stages.New, { phone }))));
});

test("prospects import back to their own stages and owners, even owners who are namesakes", async () => {
  const namesake = await addUser({ name: agent.name, teamId: team.id });

  await assertImportsBack([await addProspect(agent, stages.Won), await addProspect(namesake, stages.Proposal)]);
});

test("any text and amount import back as they were", async () => {
  const unit = fc.constantFrom("=", "+", "-", "@", "'", '"', ",", ";", "|", " ", "0", "Total", "Łé", "😀");
  const line = fc.string({ unit, maxLength: 4 });
  const fields = fc.record({
    prospectName: line.filter((name) => name.trim() !== ""),
    company: line,
    phone: line,
    productType: line,
    expectedValue: fc.nat(),
    notes: fc.array(line, { maxLength: 3 }).map((lines) => lines.join("\n"))
  });
  const samples = fc.sample(fields, { seed: 8, numRuns: 80 });

  await assertImportsBack(await Promise.all(samples.map((sample) => addProspect(agent, stages.New, sample))));
});
