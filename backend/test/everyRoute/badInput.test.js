import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect } from "node:util";
import { SCHEDULED_JOBS } from "../../src/job/schedule.js";
import { EXPORT_TABLES } from "../../src/service/transfer/exportTables.js";
import { api, clock } from "../support/fileApi.js";
import { ACCESS_TABLE } from "./accessTable.js";
import { badRequests } from "./generatedRequests.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene } from "./scene.js";

const scene = await makeScene(api.url);
// No route stops an admin at the door, so their requests get furthest.
const { admin } = scene;

// Made first, while the firm is still in order.
const samples = [];
for (const route of Object.keys(ACCESS_TABLE)) samples.push([route, await SAMPLE_REQUESTS[route](scene, admin)]);

function isClearRefusal({ status, body }) {
  return status < 500 && body?.code && body.message && (status !== 400 || body.fields);
}

for (const [route, sample] of samples) {
  test(`${route} either accepts a generated request or refuses it clearly`, async () => {
    // The limit on failed attempts would otherwise answer for the routes that come later.
    await api.db("failed_attempts").delete();

    for (const request of badRequests(scene, route, sample)) {
      const answer = await sendTo(api.url, route, admin, request);
      assert.ok(answer.status < 300 || isClearRefusal(answer), inspect({ request, answer }, { depth: 4 }));
    }
  });
}

test("whatever was accepted can be synced, reported and exported", async () => {
  const paths = [
    "/sync",
    "/team-overview",
    "/reports?scope=team&from=1970-01-01&to=1974-12-31",
    "/reports?scope=team&from=2027-01-01&to=2027-01-31",
    "/reports?scope=team&from=2195-01-01&to=2199-12-31",
    ...[...EXPORT_TABLES.keys()].map((name) => `/exports/${name}`)
  ];
  for (const path of paths) assert.equal((await admin.get(path)).status, 200, path);
});

test("nothing that was accepted stops a scheduled job, up to its purge", async () => {
  for (const days of [0, 31]) {
    clock.advance({ days });
    for (const { job } of SCHEDULED_JOBS) await assert.doesNotReject(job(api.context));
  }
});
