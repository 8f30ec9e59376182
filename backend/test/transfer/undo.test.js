import assert from "node:assert/strict";
import { test } from "node:test";
import { clock, withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addProspect, itemsOf, pull } from "../support/records.js";
import { namesOf, sendImport } from "./importCalls.js";

let admin, agent, colleague, manager, stages;
withFirm((firm) => ({ admin, agent, colleague, manager, stages } = firm));

async function importTwo() {
  const { id } = await bodyOf(sendImport(agent, "Name\nAnn\nBo", { fileName: "seminar.csv" }));
  const [ann] = await itemsOf(agent, "/pipeline-items?search=Ann");
  return { path: `/imports/${id}`, annPath: `/pipeline-items/${ann.id}` };
}

test("undoing an import deletes its prospects and no others", async () => {
  await addProspect(agent, stages.New);
  const { path } = await importTwo();

  assert.equal((await agent.delete(path)).status, 204);

  assert.deepEqual(await namesOf(agent), ["Harbor Dental"]);
});

test("a manager's undo takes the prospects off the agent's phone", async () => {
  const { path } = await importTwo();
  const { cursor } = await pull(agent);

  await manager.delete(path);

  assert.equal((await pull(agent, cursor)).removed.pipelineItems.length, 2);
});

test("an undone file can be imported again", async () => {
  await agent.delete((await importTwo()).path);

  await importTwo();

  assert.deepEqual(await namesOf(agent), ["Ann", "Bo"]);
});

test("a second undo leaves a prospect that was restored after the first", async () => {
  const { path, annPath } = await importTwo();
  await agent.delete(path);
  await agent.post(`${annPath}/restore`);

  await agent.delete(path);

  assert.deepEqual(await namesOf(agent), ["Ann"]);
});

test("an undo leaves a prospect that now belongs to a colleague", async () => {
  const { path, annPath } = await importTwo();
  await admin.patch(annPath, { ownerId: colleague.id });

  await agent.delete(path);

  assert.deepEqual(await namesOf(colleague), ["Ann"]);
});

test("a past import is listed with how many of its prospects have changed since", async () => {
  const { annPath } = await importTwo();
  clock.time = "2027-03-01T15:00:00.000Z";
  await agent.patch(annPath, { notes: "Called" });

  const [{ fileName, remaining, edited }] = await itemsOf(agent, "/imports");

  assert.deepEqual({ fileName, remaining, edited }, { fileName: "seminar.csv", remaining: 2, edited: 1 });
});

test("a colleague can neither see nor undo an import", async () => {
  const { path } = await importTwo();

  assert.deepEqual(await itemsOf(colleague, "/imports"), []);
  assert.equal((await colleague.delete(path)).status, 404);
});
