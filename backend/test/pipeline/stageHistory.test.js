import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { insertImportedProspects } from "../../src/service/pipeline/importProspects.js";
import { writeAsUser } from "../../src/service/records/writes.js";
import { api } from "../support/fileApi.js";
import { itemsOf, pull } from "../support/records.js";
import { MONDAY, newPipelineFirm, TUESDAY, WEDNESDAY } from "./pipelineSetup.js";

let firm;

beforeEach(async () => (firm = await newPipelineFirm()));

function historyOf(prospect, person = firm.manager) {
  return itemsOf(person, "/stage-changes", { pipelineItemId: prospect.id });
}

test("creating a prospect writes a stage change from no stage", async () => {
  const prospect = await firm.addProspect({ stageId: firm.stages.Contacted.id, updatedAt: MONDAY });

  const moves = (await historyOf(prospect)).map((move) => [move.fromStageId, move.toStageId, move.at]);
  assert.deepEqual(moves, [[null, firm.stages.Contacted.id, MONDAY]]);
});

test("a move is written at the time it was made, with who made it and who owned the prospect", async () => {
  const { agent, manager, stages } = firm;
  const prospect = await firm.addProspect({ updatedAt: MONDAY });
  await firm.change(prospect, { stageId: stages.Proposal.id, updatedAt: TUESDAY }, manager);

  const [move] = await historyOf(prospect);
  assert.deepEqual(
    [move.fromStageId, move.toStageId, move.at, move.byUserId, move.ownerId],
    [stages.New.id, stages.Proposal.id, TUESDAY, manager.id, agent.id]
  );
});

test("a move to the same stage writes no stage change", async () => {
  const prospect = await firm.addProspect();
  await firm.change(prospect, { stageId: prospect.stageId });

  assert.equal((await historyOf(prospect)).length, 1);
});

test("a move that loses to a later one writes no stage change", async () => {
  const { Contacted, Proposal, New } = firm.stages;
  const prospect = await firm.addProspect({ updatedAt: MONDAY });
  await firm.change(prospect, { stageId: Proposal.id, updatedAt: WEDNESDAY });
  const late = await firm.agent.patch(`/pipeline-items/${prospect.id}`, { stageId: Contacted.id, updatedAt: TUESDAY });

  assert.equal(late.status, 409);
  assert.deepEqual(
    (await historyOf(prospect)).map((move) => move.toStageId),
    [Proposal.id, New.id]
  );
});

test("a move that arrives after a change of owner is credited to the owner at its time", async () => {
  const prospect = await firm.addProspect({ updatedAt: MONDAY });
  await firm.change(prospect, { ownerId: firm.colleague.id, updatedAt: WEDNESDAY }, firm.admin);
  await firm.change(prospect, { stageId: firm.stages.Proposal.id, updatedAt: TUESDAY }, firm.manager);

  assert.equal((await historyOf(prospect))[0].ownerId, firm.agent.id);
});

test("a prospect's history leaves its former owner's phone and arrives on the new owner's", async () => {
  const prospect = await firm.addProspect();
  const [{ id }] = await historyOf(prospect);
  const { cursor } = await pull(firm.agent);
  await firm.change(prospect, { ownerId: firm.colleague.id }, firm.manager);

  const former = await pull(firm.agent, cursor);
  const next = await pull(firm.colleague);
  assert.deepEqual(former.removed.stageChanges, [id]);
  assert.deepEqual(
    next.changes.stageChanges.map((move) => [move.id, move.ownerId]),
    [[id, firm.agent.id]]
  );
});

test("a deleted prospect's history is not listed", async () => {
  const prospect = await firm.addProspect();
  await firm.agent.delete(`/pipeline-items/${prospect.id}`);

  assert.deepEqual(await historyOf(prospect), []);
});

test("of imported prospects, only the open ones start a history", async () => {
  const { New, Won, Lost } = firm.stages;
  const rows = [New, Won, Lost].map((stage) => ({ prospectName: "Kim", ownerId: firm.agent.id, stageId: stage.id }));
  await writeAsUser(api.context, firm.agent, (write) => insertImportedProspects(write, rows, [New, Won, Lost]));

  assert.equal((await itemsOf(firm.agent, "/pipeline-items", { search: "kim" })).length, 3);
  assert.deepEqual(
    (await itemsOf(firm.agent, "/stage-changes")).map((move) => move.toStageId),
    [New.id]
  );
});

test("another organization's stage is refused", async () => {
  const other = await newPipelineFirm();
  const { status, body } = await firm.agent.post("/pipeline-items", {
    prospectName: "Kim",
    stageId: other.stages.New.id
  });

  assert.deepEqual([status, Object.keys(body.fields)], [400, ["stageId"]]);
});
