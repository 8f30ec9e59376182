import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { itemsOf, pull } from "../support/records.js";
import { newPipelineFirm, winOf } from "./pipelineSetup.js";

let firm;

beforeEach(async () => (firm = await newPipelineFirm()));

async function firmsSales() {
  return (await itemsOf(firm.admin, "/production")).map((sale) => [sale.ownerId, sale.amount]);
}

async function wonProspect() {
  const prospect = await firm.addProspect({ stageId: firm.stages.Won.id });
  return { prospect, sale: await firm.addSale(winOf(prospect)) };
}

function giveToColleague(prospect) {
  return firm.change(prospect, { ownerId: firm.colleague.id }, firm.manager);
}

test("a win recorded from two phones at once gives one sale", async () => {
  const prospect = await firm.addProspect();
  await Promise.all([firm.addSale(winOf(prospect)), firm.addSale(winOf(prospect), firm.manager)]);

  assert.deepEqual(await firmsSales(), [[firm.agent.id, 250000]]);
});

test("recording a win again edits its sale", async () => {
  const { prospect } = await wonProspect();
  await firm.addSale(winOf(prospect, { amount: 260000 }));

  assert.deepEqual(await firmsSales(), [[firm.agent.id, 260000]]);
});

test("a win's sale goes to the prospect's owner, whoever records it", async () => {
  const prospect = await firm.addProspect();
  await firm.addSale(winOf(prospect, { ownerId: firm.manager.id }), firm.manager);

  assert.deepEqual(await firmsSales(), [[firm.agent.id, 250000]]);
});

test("a further sale to a won prospect is a record of its own", async () => {
  const { prospect } = await wonProspect();
  await firm.addSale({ pipelineItemId: prospect.id });

  assert.equal((await firmsSales()).length, 2);
});

test("a win's sale cannot be moved to another prospect", async () => {
  const { sale } = await wonProspect();
  const other = await firm.addProspect();

  assert.equal((await firm.agent.patch(`/production/${sale.id}`, { pipelineItemId: other.id })).status, 400);
});

test("a prospect whose sale was removed can be won again", async () => {
  const { prospect, sale } = await wonProspect();
  await firm.agent.delete(`/production/${sale.id}`);
  await firm.addSale(winOf(prospect, { amount: 90000 }));

  assert.deepEqual(await firmsSales(), [[firm.agent.id, 90000]]);
});

test("a new owner can win a prospect whose former owner's sale was removed, and reads nothing of that sale", async () => {
  const { prospect, sale } = await wonProspect();
  await firm.agent.delete(`/production/${sale.id}`);
  await giveToColleague(prospect);
  await firm.addSale(winOf(prospect, { amount: 90000 }), firm.colleague);

  assert.deepEqual(await firmsSales(), [[firm.colleague.id, 90000]]);
  assert.equal((await itemsOf(firm.colleague, "/activity-log", { recordId: sale.id })).length, 1);
});

test("a new owner cannot overwrite the former owner's win", async () => {
  const { prospect } = await wonProspect();
  await giveToColleague(prospect);

  assert.equal((await firm.colleague.post("/production", winOf(prospect, { amount: 1 }))).status, 404);
  assert.deepEqual(await firmsSales(), [[firm.agent.id, 250000]]);
});

test("a new owner is told that the prospect has production under someone else", async () => {
  const { prospect } = await wonProspect();

  assert.equal((await giveToColleague(prospect)).hasOthersProduction, true);
});

test("a new owner's phone learns when the former owner's sale is removed", async () => {
  const { prospect, sale } = await wonProspect();
  await giveToColleague(prospect);
  const { cursor } = await pull(firm.colleague);
  await firm.agent.delete(`/production/${sale.id}`);

  const { changes } = await pull(firm.colleague, cursor);
  assert.deepEqual(
    changes.pipelineItems.map((item) => item.hasOthersProduction),
    [false]
  );
});

test("a win that arrives after its prospect was taken away is saved without the link", async () => {
  const prospect = await firm.addProspect();
  await giveToColleague(prospect);
  const sale = await firm.addSale(winOf(prospect));

  assert.deepEqual([sale.ownerId, sale.pipelineItemId], [firm.agent.id, null]);
});

test("a win that lost its link is not asked of the new owner again", async () => {
  const prospect = await firm.addProspect();
  await giveToColleague(prospect);
  await firm.addSale(winOf(prospect));

  assert.equal((await itemsOf(firm.colleague, "/pipeline-items"))[0].hasOthersProduction, true);
});

test("deleting a prospect keeps its production and its tasks", async () => {
  const { prospect } = await wonProspect();
  await firm.addTask(prospect);
  await firm.agent.delete(`/pipeline-items/${prospect.id}`);

  assert.equal((await firmsSales()).length, 1);
  assert.equal((await itemsOf(firm.agent, "/tasks")).length, 1);
});
