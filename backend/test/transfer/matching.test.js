import assert from "node:assert/strict";
import { test } from "node:test";
import { fileWith, read, valuesIn } from "./reading.js";

const stagesFor = (labels, choices) => valuesIn(fileWith("Stage", ...labels), "stageId", choices);
const ownersFor = (labels, choices) => valuesIn(fileWith("Advisor", ...labels), "ownerId", choices);

test("a stage is matched by its name, in any case, or by how the label starts", async () => {
  assert.deepEqual(await stagesFor(["CONTACTED", "Proposal sent"]), ["Contacted", "Proposal"]);
});

test("won and lost are matched by meaning, whatever our stages are called", async () => {
  assert.deepEqual(await stagesFor(["Closed - Won", "closed_lost"]), ["Signed", "Lost"]);
});

test("a label that only mentions a stage is listed as unmatched, with the default", async () => {
  const { stages } = await read(fileWith("Stage", "Not contacted", "not contacted", ""));

  assert.deepEqual(stages, [{ label: "Not contacted", id: "New", isMatched: false, rows: 2 }]);
});

test("an archived stage is matched only by its exact name", async () => {
  assert.deepEqual(await stagesFor(["Seminar", "Seminar guest"]), ["Seminar", "New"]);
});

test("a won or lost status overrules the stage, and an open one does not", async () => {
  const file = "Name,Stage,Status\nAnn,Proposal,won\nBo,Proposal,lost\nCy,Proposal,open";

  assert.deepEqual(await valuesIn(file, "stageId"), ["Signed", "Lost", "Proposal"]);
});

test("a status column is the stage in a file with no other", async () => {
  assert.deepEqual(await valuesIn("Name,Status\nAnn,Contacted", "stageId"), ["Contacted"]);
});

test("the user's match overrules the guess", async () => {
  assert.deepEqual(await stagesFor(["Warm", "New"], { stages: { Warm: "Proposal", New: "Lost" } }), [
    "Proposal",
    "Lost"
  ]);
});

test("an owner is matched by email, by name in either order, or by a first name of their own", async () => {
  const labels = ["ANA@example.com", "ana agent", "Agent, Ana", "Ana"];

  assert.deepEqual(await ownersFor(labels), Array(4).fill("Ana Agent"));
});

test("a first name that two people share goes to the importer", async () => {
  assert.deepEqual(await ownersFor(["Sam"]), ["Max Manager"]);
});

test("a row of someone whom the importer does not oversee goes to the importer", async () => {
  assert.deepEqual(await ownersFor(["Sam South"]), ["Max Manager"]);
});
