import assert from "node:assert/strict";
import { after, test } from "node:test";
import { EXPORT_TABLES } from "../../src/service/transfer/exportTables.js";
import { makeClock } from "../support/clock.js";
import { startTestApi } from "../support/testApi.js";
import { ACCESS_TABLE } from "./accessTable.js";
import { curiousRequests } from "./generatedRequests.js";
import { fieldsOf } from "./inputSchemas.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene, secretsKeptFrom } from "./scene.js";

const api = await startTestApi({ now: makeClock().now });
after(api.stop);
const scene = await makeScene(api.url);

async function leaksFrom(route, sample) {
  const leaks = [];
  for (const request of curiousRequests(scene, route, sample)) {
    for (const caller of ["creator", "otherManager", "outsider"]) {
      const { text } = await sendTo(api.url, route, scene[caller], request);
      const secret = secretsKeptFrom(scene, caller).find((secret) => text.includes(secret));
      if (secret) leaks.push({ caller, query: request.query, secret });
    }
  }
  return leaks;
}

const canNameOthers = (route) => ["scope", "recordId"].some((field) => field in fieldsOf(route));

for (const route of Object.keys(ACCESS_TABLE).filter((route) => canNameOthers(route) && !route.includes(":name"))) {
  test(`no choice of filters makes ${route} show what its caller may not see`, async () => {
    assert.deepEqual(await leaksFrom(route, await SAMPLE_REQUESTS[route](scene)), []);
  });
}

for (const name of EXPORT_TABLES.keys()) {
  test(`no choice of filters makes the export of ${name} show what its caller may not see`, async () => {
    assert.deepEqual(await leaksFrom("GET /exports/:name", { id: name }), []);
  });
}
