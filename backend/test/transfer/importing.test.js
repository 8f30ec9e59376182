import assert from "node:assert/strict";
import { test } from "node:test";
import { importQuery } from "@fieldpace/rules/validation/transfer";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { importProspects } from "../../src/service/transfer/importService.js";
import { api, withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addProspect, itemsOf, logOf, newKey, pull } from "../support/records.js";
import { namesOf, sendImport, sendPreview } from "./importCalls.js";
import { workbook } from "./reading.js";

const FILE = "Name,Phone\nAnn Lee,555-0001\nBo Roy,555-0002";

let admin, agent, colleague, manager, stages;
withFirm((firm) => ({ admin, agent, colleague, manager, stages } = firm));

test("a preview saves nothing", async () => {
  await bodyOf(sendPreview(agent, FILE));

  assert.deepEqual(await namesOf(agent), []);
});

test("what reaches the importer's phone is what the preview showed", async () => {
  const file = "Name,Email,Value\nAnn Lee,ann@example.com,19.99";
  const { row, ...shown } = (await bodyOf(sendPreview(agent, file))).rows[0];

  await sendImport(agent, file);

  const [saved] = (await pull(agent)).changes.pipelineItems;
  assert.deepEqual({ ...saved, ...shown }, saved);
  assert.deepEqual([row, saved.expectedValue, saved.stageId], [2, 1999, stages.New.id]);
});

test("a preview shows the first 200 rows and counts them all", async () => {
  const names = Array.from({ length: 201 }, (_, index) => `Prospect ${index}`);

  const { rows, counts } = await bodyOf(sendPreview(agent, ["Name", ...names].join("\n")));

  assert.deepEqual([rows.length, counts.imported], [200, 201]);
});

test("an import answers with its counts", async () => {
  const { status, body } = await sendImport(agent, `${FILE}\nann  lee,555-0001\n,555-0003`);

  assert.deepEqual([status, body], [201, { id: body.id, imported: 2, duplicates: 1, skipped: 1 }]);
});

test("a confirmed mapping replaces the guess", async () => {
  await sendImport(agent, FILE, { mapping: { prospectName: [1] } });

  assert.deepEqual(await namesOf(agent), ["555-0001", "555-0002"]);
});

test("an imported prospect's history starts with the import", async () => {
  await sendImport(agent, FILE);

  const [prospect] = await itemsOf(agent, "/pipeline-items");
  assert.equal((await logOf(agent, prospect))[0].action, "import");
});

test("the same file twice adds nothing", async () => {
  await sendImport(agent, FILE);
  await sendImport(agent, FILE);

  assert.deepEqual(await namesOf(agent), ["Ann Lee", "Bo Roy"]);
});

test("the same file twice at once is imported once", async () => {
  await Promise.all([sendImport(agent, FILE), sendImport(agent, FILE)]);

  assert.deepEqual(await namesOf(agent), ["Ann Lee", "Bo Roy"]);
});

test("a repeated row and a saved prospect are each shown with the reason", async () => {
  await addProspect(agent, stages.Proposal, { prospectName: "Ann Lee", phone: "555-0001", notes: "Added since" });

  const { problems } = await bodyOf(sendPreview(agent, `${FILE}\nBo Roy,555-0002`));

  assert.deepEqual(problems, [
    { row: 2, kind: "duplicate", name: "Ann Lee", message: "Already in the pipeline." },
    { row: 4, kind: "duplicate", name: "Bo Roy", message: "Repeats row 3." }
  ]);
});

test("namesakes who differ in one field are both kept", async () => {
  await sendImport(agent, "Name,Company\nAnn Lee,Elm Bakery\nAnn Lee,Oak Garage");

  assert.deepEqual(await namesOf(agent), ["Ann Lee", "Ann Lee"]);
});

test("a colleague's prospect is no duplicate", async () => {
  await addProspect(colleague, stages.New, { prospectName: "Ann Lee", phone: "555-0001" });

  assert.deepEqual((await bodyOf(sendPreview(agent, FILE))).problems, []);
});

test("duplicates can be kept, and even then an import sent again with its key is applied once", async () => {
  const key = newKey();
  const send = () => bodyOf(sendImport(agent, "Name\nAnn\nAnn", { keepDuplicates: true }, key));

  assert.deepEqual(await send(), await send());
  assert.deepEqual(await namesOf(agent), ["Ann", "Ann"]);
});

test("an import that fails at its last row leaves nothing behind", async (t) => {
  await api.db.raw(`alter table pipeline_items add constraint fault check ("prospectName" <> 'Prospect 600')`);
  t.after(() => api.db.raw("alter table pipeline_items drop constraint fault"));
  const names = Array.from({ length: 601 }, (_, index) => `Prospect ${index}`);
  const file = { bytes: Buffer.from(["Name", ...names].join("\n")), choices: importQuery.parse({}) };

  await assert.rejects(importProspects(api.context, { ...agent, overseenIds: [] }, undefined, file), /"fault"/);

  assert.deepEqual(await namesOf(agent), []);
});

test("won and lost rows create no production, notification or conversion", async () => {
  await bodyOf(sendImport(manager, "Name,Value,Stage,Owner\nAnn,900,Won,Ana\nBo,900,Lost,Ana"));

  const report = await bodyOf(agent.get("/reports?scope=me&from=2027-01-01&to=2027-01-31"));
  assert.deepEqual(await namesOf(agent), ["Ann", "Bo"]);
  assert.equal(report.production.count, 0);
  assert.deepEqual(
    report.conversion.filter((stage) => stage.reached > 0),
    []
  );
  assert.deepEqual(await api.db("graphile_worker.jobs").pluck("id"), []);
});

test("an agent cannot import for a colleague", async () => {
  assert.equal((await sendImport(agent, FILE, { ownerId: colleague.id })).status, 403);
});

test("nothing can be imported for a deactivated user", async () => {
  await admin.patch(`/users/${agent.id}`, { active: false });

  assert.equal((await sendImport(manager, FILE, { owners: { Ana: agent.id } })).status, 403);
});

const BAD_REQUESTS = [
  ["an empty file", "", {}, "file"],
  ["a PDF", "%PDF-1.7", {}, "file"],
  ["a file with no column of names", "Town,Phone\nElm,555-0001", {}, "mapping"],
  ["a mapping that is not JSON", FILE, { mapping: "{" }, "mapping"],
  ["a mapping of a column that the file lacks", FILE, { mapping: { prospectName: [2] } }, "mapping"],
  ["a stage that is not ours", FILE, { stageId: "00000000-0000-4000-8000-000000000000" }, "stages"]
];

for (const [what, file, choices, field] of BAD_REQUESTS) {
  test(`${what} is a 400 that names ${field}`, async () => {
    const { status, body } = await sendImport(agent, file, choices);

    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  });
}

test("a file past 10 MB is refused with the limit", async () => {
  const { status, body } = await sendPreview(agent, Buffer.alloc(10 * 1024 * 1024 + 1));

  assert.deepEqual([status, body.message], [413, "That is too large: the limit is 10 MB"]);
});

test("a workbook whose cells would fill the memory is refused, and the server lives on", async () => {
  const files = unzipSync(await workbook({ List: [["Name"], ["Ann"]] }));
  const sheet = strFromU8(files["xl/worksheets/sheet1.xml"]);
  files["xl/worksheets/sheet1.xml"] = strToU8(sheet.replace('"A2"', '"ZZZZZZZ2"'));

  const { body } = await sendPreview(agent, zipSync(files));

  assert.match(body.message, /too many cells/);
  assert.equal((await sendPreview(agent, FILE)).status, 200);
});
