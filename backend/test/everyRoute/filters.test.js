import assert from "node:assert/strict";
import { test } from "node:test";
import { EXPORT_TABLES } from "../../src/service/transfer/exportTables.js";
import { api } from "../support/fileApi.js";
import { ACCESS_TABLE } from "./accessTable.js";
import { fieldsOf } from "./inputSchemas.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene, PRIVATE_WORD, secretsKeptFrom } from "./scene.js";

const scene = await makeScene(api.url);
const { owner, team, task, goal, prospect, sale } = scene;

// Each way of asking for the owner's records.
const FILTERS = [
  {},
  { ownerId: owner.id },
  { ownerId: owner.id, scope: "me" },
  { ownerId: owner.id, scope: "team" },
  { scope: `user:${owner.id}` },
  { scope: `team:${team.id}` },
  { goalId: goal.id },
  { pipelineItemId: prospect.id },
  { stageId: prospect.stageId },
  { search: PRIVATE_WORD },
  ...[task, goal, prospect, sale].map(({ id }) => ({ recordId: id }))
];

function filtersFor(route) {
  return FILTERS.filter((filter) => Object.keys(filter).every((field) => field in fieldsOf(route)));
}

async function leaksFrom(route, sample) {
  const leaks = [];
  for (const filter of filtersFor(route)) {
    for (const caller of ["colleague", "creator", "otherManager", "outsider"]) {
      const request = { ...sample, query: { ...sample.query, ...filter } };
      const { text } = await sendTo(api.url, route, scene[caller], request);
      if (secretsKeptFrom(scene, caller).some((secret) => text.includes(secret))) leaks.push({ caller, filter });
    }
  }
  return leaks;
}

const filteredLists = Object.keys(ACCESS_TABLE).filter(
  (route) => /^GET [^:]+$/.test(route) && filtersFor(route).length > 1
);

for (const route of filteredLists) {
  test(`no filter makes ${route} show what its caller may not see`, async () => {
    assert.deepEqual(await leaksFrom(route, await SAMPLE_REQUESTS[route](scene)), []);
  });
}

for (const name of EXPORT_TABLES.keys()) {
  test(`no filter makes the export of ${name} show what its caller may not see`, async () => {
    assert.deepEqual(await leaksFrom("GET /exports/:name", { id: name }), []);
  });
}
