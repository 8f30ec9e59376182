import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../support/fileApi.js";
import { ACCESS_TABLE } from "./accessTable.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene } from "./scene.js";

const scene = await makeScene(api.url);

// The last value that is allowed, the first that is not, and how the refusal names the limit.
const NAME = ["é".repeat(120), "é".repeat(121), "120 characters"];
const NOTES = ["😀".repeat(10_000), "😀".repeat(10_001), "10,000 characters"];
const SHORT_PASSWORD = ["x".repeat(8), "x".repeat(7), "8 characters"];
const LONG_PASSWORD = ["é".repeat(36), `${"é".repeat(36)}x`, "72 bytes"];
const AMOUNT = [100_000_000_000, 100_000_000_001, "1,000,000,000"];

const LIMITS = [
  ["POST /tasks", "title", NAME],
  ["POST /goals", "title", NAME],
  ["POST /pipeline-items", "prospectName", NAME],
  ["POST /pipeline-items", "company", NAME],
  ["POST /production", "productType", NAME],
  ["POST /auth/signup", "name", NAME],
  ["POST /auth/signup", "organizationName", NAME],
  ["POST /teams", "name", NAME],
  ["POST /stages", "name", NAME],
  ["POST /activity-types", "name", NAME],
  ["PATCH /tasks/:id", "notes", NOTES],
  ["PATCH /pipeline-items/:id", "notes", NOTES],
  ["POST /auth/signup", "password", SHORT_PASSWORD],
  ["POST /auth/signup", "password", LONG_PASSWORD],
  ["POST /auth/reset-password", "password", SHORT_PASSWORD],
  ["POST /auth/reset-password", "password", LONG_PASSWORD],
  ["POST /pipeline-items", "expectedValue", AMOUNT],
  ["POST /goals", "endDate", ["2032-01-03", "2032-01-04", "5 years"]],
  ["GET /reports", "to", ["2031-12-31", "2032-01-01", "5 years"]],
  ["GET /sync", "limit", [1000, 1001, "1,000 rows"]]
];

async function sendWith(route, fields) {
  const request = await SAMPLE_REQUESTS[route](scene, scene.admin);
  const part = request.body ? "body" : "query";
  return sendTo(api.url, route, scene.admin, { ...request, [part]: { ...request[part], ...fields } });
}

for (const route of Object.keys(ACCESS_TABLE).filter((route) => route.startsWith("GET"))) {
  const isList = (await sendWith(route)).body.items !== undefined;
  if (isList) LIMITS.push([route, "limit", [200, 201, "200 rows"]]);
}

for (const [route, field, [allowed, refused, limit]] of LIMITS) {
  test(`${route} holds ${field} to ${limit}, and says so`, async () => {
    assert.equal((await sendWith(route, { [field]: allowed })).status, ACCESS_TABLE[route].admin);
    assert.match((await sendWith(route, { [field]: refused })).body.fields[field], new RegExp(limit));
  });
}
