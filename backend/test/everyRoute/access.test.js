import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runOnce } from "graphile-worker";
import { createApi } from "../../src/app.js";
import { createLogger } from "../../src/config/logger.js";
import { workerOptions } from "../../src/job/startJobs.js";
import { makeClock } from "../support/clock.js";
import { startTestApi } from "../support/testApi.js";
import { ACCESS_TABLE, CALLERS } from "./accessTable.js";
import { routesOf } from "./routesOf.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene, secretsKeptFrom } from "./scene.js";

const PASSWORD_HASH_START = "$2b$";
const ACCESS_TOKEN_START = "eyJhbGci";

const logLines = [];
const logger = createLogger("trace", { write: (line) => logLines.push(line) });
const api = await startTestApi({ now: makeClock().now, logger });
after(api.stop);
const scene = await makeScene(api.url);
await runOnce(workerOptions(api.context));

const answers = [];
for (const route of Object.keys(ACCESS_TABLE)) {
  for (const caller of CALLERS) {
    const request = await SAMPLE_REQUESTS[route](scene, scene[caller]);
    answers.push({ route, caller, ...(await sendTo(api.url, route, scene[caller], request)) });
  }
}

const credentials = [
  PASSWORD_HASH_START,
  ...(await api.db("refresh_tokens").pluck("hash")),
  ...(await api.db("reset_codes").pluck("hash")),
  ...CALLERS.flatMap((caller) => [scene[caller].password, scene[caller].accessToken, scene[caller].refreshToken])
].filter(Boolean);

function foundIn(text, secrets) {
  return secrets.filter((secret) => text.includes(secret));
}

function leaksOf(secretsFor) {
  return answers.flatMap(({ route, caller, text }) =>
    foundIn(text, secretsFor(caller)).map((secret) => `${route} gave ${secret} to ${caller}`)
  );
}

test("the table has a row for every route, and no other", (t) => {
  assert.deepEqual(Object.keys(ACCESS_TABLE).sort(), routesOf(createApi(api.context)));
  t.diagnostic(`${Object.keys(ACCESS_TABLE).length} routes, ${answers.length} route and caller pairs`);
});

for (const [route, statuses] of Object.entries(ACCESS_TABLE)) {
  test(`${route} answers each caller as the table says`, () => {
    const given = answers.filter((answer) => answer.route === route).map(({ caller, status }) => [caller, status]);
    assert.deepEqual(Object.fromEntries(given), statuses);
  });
}

test("no answer holds notes, or anything else, that its caller may not see", () => {
  assert.deepEqual(
    leaksOf((caller) => secretsKeptFrom(scene, caller)),
    []
  );
});

test("each of those secrets does reach the admin, so a leak would be noticed", () => {
  const secrets = secretsKeptFrom(scene, "noToken");
  const adminsText = answers.flatMap(({ caller, text }) => (caller === "admin" ? text : [])).join();
  assert.deepEqual(foundIn(adminsText, secrets), secrets);
});

test("no answer holds a password, a hash, or a token that was given out earlier", () => {
  assert.deepEqual(
    leaksOf(() => credentials),
    []
  );
});

test("the log holds no password, hash, token, code or private text", () => {
  const issued = answers.flatMap(({ status, body }) => (status < 300 && (body?.refreshToken ?? body?.code)) || []);
  // The log does say which user made each request.
  const secrets = secretsKeptFrom(scene, "noToken").filter((secret) => secret !== scene.owner.id);

  assert.ok(logLines.length >= answers.length);
  assert.deepEqual(foundIn(logLines.join(""), [ACCESS_TOKEN_START, ...credentials, ...issued, ...secrets]), []);
});
