import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { prospectMatcher } from "@fieldpace/rules/search";
import fc from "fast-check";
import { itemsOf } from "../support/records.js";
import { newPipelineFirm } from "./pipelineSetup.js";

let firm;

beforeEach(async () => (firm = await newPipelineFirm()));

const SEED = 3;
const AWKWARD = [..."aAñNeÉłLßsİıΣς'’%_\\?:50-( \n", "e\u0301", "😀", "ﬁ", "won", "ew"];

async function found(search) {
  return itemsOf(firm.agent, "/pipeline-items", { search });
}

test("search treats a percent sign as text", async () => {
  await firm.addProspect({ notes: "50% split" });
  await firm.addProspect({ notes: "500 lives" });

  assert.deepEqual(
    (await found("50%")).map((item) => item.notes),
    ["50% split"]
  );
});

test("an edited prospect is found by its new name only", async () => {
  await firm.change(await firm.addProspect(), { prospectName: "Álvaro Peñalto" });

  assert.equal((await found("penalto")).length, 1);
  assert.equal((await found("harb")).length, 0);
});

test("a renamed stage is found by its new name", async () => {
  await firm.addProspect();
  await firm.admin.patch(`/stages/${firm.stages.New.id}`, { name: "Suspect" });

  assert.equal((await found("susp")).length, 1);
});

test("a search with a NUL character is refused by name", async () => {
  const { status, body } = await firm.agent.get("/pipeline-items?search=a%00b");

  assert.deepEqual([status, Object.keys(body.fields)], [400, ["search"]]);
});

test("the phone and the server find the same prospects for any search", async () => {
  const stages = Object.values(firm.stages);
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength });
  const number = (minLength, maxLength) => fc.string({ unit: fc.constantFrom(..."505051-( ."), minLength, maxLength });
  const fields = fc.record({
    prospectName: text(8).map((name) => `x${name}`),
    company: text(8),
    notes: text(12),
    phone: number(6, 12),
    stageId: fc.constantFrom(...stages.map((stage) => stage.id))
  });
  const prospects = await Promise.all(
    fc.sample(fields, { seed: SEED, numRuns: 40 }).map((one) => firm.addProspect(one))
  );
  const idsOf = (items) => items.map((item) => item.id).sort();

  await fc.assert(
    fc.asyncProperty(fc.oneof(text(3), number(3, 5)), async (search) => {
      assert.deepEqual(idsOf(await found(search)), idsOf(prospects.filter(prospectMatcher(search, stages))));
    }),
    { seed: SEED, numRuns: 150 }
  );
});
