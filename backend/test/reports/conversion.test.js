import assert from "node:assert/strict";
import { test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { conversionTexts, DECEMBER, moveProspect, newReportFirm, reportOf, walkProspect } from "./reportSetup.js";

const NOBODY = { New: "0/0", Contacted: "0/0", "Fact-find": "0/0", Proposal: "0/0" };

// Each path is the stages, by name, that one of the agent's prospects goes through in January.
async function conversionAfter({ agent, stages }, ...paths) {
  const stageNamed = (name) => stages[name];
  for (const path of paths) await walkProspect(agent, path.map(stageNamed));
  return conversionTexts(await reportOf(agent));
}

test("each prospect counts once for a stage, a skipped stage is passed, and Lost is never later", async () => {
  const conversion = await conversionAfter(
    await newReportFirm(),
    ["New", "Contacted", "Fact-find", "Proposal", "Won"],
    ["New", "Proposal"],
    ["New", "Contacted", "Lost"],
    ["New", "Contacted", "New", "Contacted"],
    ["New", "Lost"]
  );

  assert.deepEqual(conversion, { New: "4/5", Contacted: "2/4", "Fact-find": "2/2", Proposal: "1/2" });
});

test("a prospect created mid-pipeline counts from there", async () => {
  const conversion = await conversionAfter(await newReportFirm(), ["Fact-find", "Won"]);

  assert.deepEqual(conversion, { ...NOBODY, "Fact-find": "1/1", Proposal: "1/1" });
});

test("a prospect that falls back below its first stage has not advanced from there", async () => {
  const conversion = await conversionAfter(await newReportFirm(), ["Fact-find", "New"]);

  assert.deepEqual(conversion, { ...NOBODY, New: "0/1", "Fact-find": "0/1" });
});

test("a lost prospect that comes back passes the stages that it skips", async () => {
  const conversion = await conversionAfter(await newReportFirm(), ["New", "Lost", "Fact-find"]);

  assert.deepEqual(conversion, { ...NOBODY, New: "1/1", Contacted: "1/1", "Fact-find": "0/1" });
});

test("a prospect created straight into won or lost never counts", async () => {
  const conversion = await conversionAfter(await newReportFirm(), ["Won"], ["Lost"], ["Won", "Proposal", "Won"]);

  assert.deepEqual(conversion, NOBODY);
});

test("nobody passes through an archived stage", async () => {
  const firm = await newReportFirm();
  await bodyOf(firm.admin.patch(`/stages/${firm.stages.Contacted.id}`, { archived: true }));

  assert.deepEqual(await conversionAfter(firm, ["New", "Fact-find"]), {
    New: "1/1",
    "Fact-find": "0/1",
    Proposal: "0/0"
  });
});

test("a deleted prospect does not count", async () => {
  const { agent, stages } = await newReportFirm();
  const prospect = await walkProspect(agent, [stages.New, stages.Contacted]);
  await bodyOf(agent.delete(`/pipeline-items/${prospect.id}`));

  assert.deepEqual(conversionTexts(await reportOf(agent)), NOBODY);
});

test("a period takes the prospects that first reached a stage in it, and follows them to today", async () => {
  const { agent, stages } = await newReportFirm();
  const prospect = await walkProspect(agent, [stages.New], "2026-12-10T15:00:00.000Z");
  await moveProspect(agent, prospect, stages.Contacted, "2027-01-05T15:00:00.000Z");
  await moveProspect(agent, prospect, stages.New, "2027-01-06T15:00:00.000Z");

  assert.deepEqual(conversionTexts(await reportOf(agent, "me", DECEMBER)), { ...NOBODY, New: "1/1" });
  assert.deepEqual(conversionTexts(await reportOf(agent)), { ...NOBODY, Contacted: "0/1" });
});

test("a prospect added on New Year's Eve in New York counts in December", async () => {
  const { agent, stages } = await newReportFirm();
  await walkProspect(agent, [stages.New], "2027-01-01T04:30:00.000Z");

  assert.equal(conversionTexts(await reportOf(agent, "me", DECEMBER)).New, "0/1");
});

test("a stage is credited to whoever owned the prospect when it got there", async () => {
  const { manager, agent, colleague, stages } = await newReportFirm();
  const prospect = await walkProspect(agent, [stages.New]);
  const newOwner = { ownerId: colleague.id, updatedAt: "2027-01-06T15:00:00.000Z" };
  await bodyOf(manager.patch(`/pipeline-items/${prospect.id}`, newOwner));
  await moveProspect(colleague, prospect, stages.Contacted, "2027-01-07T15:00:00.000Z");

  assert.deepEqual(conversionTexts(await reportOf(agent)), { ...NOBODY, New: "1/1" });
  assert.deepEqual(conversionTexts(await reportOf(colleague)), { ...NOBODY, Contacted: "0/1" });
});
