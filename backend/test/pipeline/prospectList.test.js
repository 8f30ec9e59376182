import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { itemsOf } from "../support/records.js";
import { MONDAY, newPipelineFirm, TUESDAY, winOf } from "./pipelineSetup.js";

let firm;

beforeEach(async () => (firm = await newPipelineFirm()));

const LAST_MONTH = "2026-12-15T15:00:00.000Z";

async function namesListed(params) {
  return (await itemsOf(firm.manager, "/pipeline-items", params)).map((item) => item.prospectName).sort();
}

test("pages follow the stages' order, newest prospect first within each", async () => {
  await firm.addProspect({ prospectName: "Proposed", stageId: firm.stages.Proposal.id });
  await firm.addProspect({ prospectName: "Older", updatedAt: MONDAY });
  await firm.addProspect({ prospectName: "Newer", updatedAt: TUESDAY }, firm.colleague);

  const first = await bodyOf(firm.manager.get("/pipeline-items?limit=1"));
  const rest = await itemsOf(firm.manager, "/pipeline-items", { after: first.next });
  assert.deepEqual(
    [...first.items, ...rest].map((item) => item.prospectName),
    ["Newer", "Older", "Proposed"]
  );
});

test("a stage's count and value cover the whole filter, not the page", async () => {
  await firm.addProspect({ expectedValue: 900 });
  await firm.addProspect({ expectedValue: 3200 }, firm.colleague);
  await firm.addProspect({ prospectName: "Quill Freight", expectedValue: 5 });

  const { stages } = await bodyOf(firm.manager.get("/pipeline-items?scope=team&search=harb&limit=1"));
  assert.deepEqual(stages, [{ stageId: firm.stages.New.id, count: 2, value: 4100 }]);
});

test("the list narrows to one owner and one stage", async () => {
  const stageId = firm.stages.Proposal.id;
  await firm.addProspect({ prospectName: "Wanted", stageId });
  await firm.addProspect();
  await firm.addProspect({ stageId }, firm.colleague);

  assert.deepEqual(await namesListed({ ownerId: firm.agent.id, stageId }), ["Wanted"]);
});

test("a listed prospect has the open task that is due first", async () => {
  const prospect = await firm.addProspect();
  await firm.addTask(prospect);
  await firm.addTask(prospect, { dueAt: "2027-02-09T15:00:00.000Z" });
  const { id, title, activityTypeId, dueAt } = await firm.addTask(prospect, { dueAt: "2027-02-01T15:00:00.000Z" });

  const [{ nextTask }] = await itemsOf(firm.manager, "/pipeline-items");
  assert.deepEqual(nextTask, { id, title, activityTypeId, dueAt });
});

test("a listed prospect says whether it has production", async () => {
  await firm.addSale(winOf(await firm.addProspect({ updatedAt: TUESDAY })));
  await firm.addProspect({ updatedAt: MONDAY });

  const items = await itemsOf(firm.manager, "/pipeline-items");
  assert.deepEqual(
    items.map((item) => item.hasProduction),
    [true, false]
  );
});

test("no next step means an open prospect without an open task", async () => {
  await firm.addTask(await firm.addProspect({ prospectName: "Planned" }));
  await firm.addTask(await firm.addProspect({ prospectName: "All done" }), { status: "done" });
  await firm.addProspect({ prospectName: "Lost", stageId: firm.stages.Lost.id });

  assert.deepEqual(await namesListed({ attention: "noNextStep" }), ["All done"]);
});

test("a prospect is quiet from its fourteenth day, counted in its owner's zone", async () => {
  await firm.addProspect({ prospectName: "Late on the 14th", updatedAt: "2027-01-14T23:30:00-05:00" });
  await firm.addProspect({ prospectName: "Early on the 15th", updatedAt: "2027-01-15T00:30:00-05:00" });

  assert.deepEqual(await namesListed({ attention: "quiet" }), ["Late on the 14th"]);
});

test("a done task, a stage move or a task ahead ends the quiet, and an overdue task does not", async () => {
  const addOld = (prospectName) => firm.addProspect({ prospectName, updatedAt: LAST_MONTH });
  await firm.addTask(await addOld("Called"), { status: "done", completedAt: MONDAY });
  await firm.change(await addOld("Moved"), { stageId: firm.stages.Contacted.id });
  await firm.addTask(await addOld("Booked"), { dueAt: "2027-02-01T15:00:00.000Z" });
  await firm.addTask(await addOld("Overdue"), { dueAt: MONDAY });

  assert.deepEqual(await namesListed({ attention: "quiet" }), ["Overdue"]);
});
