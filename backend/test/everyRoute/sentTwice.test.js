import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../support/fileApi.js";
import { newAccount } from "../support/firm.js";
import { newKey } from "../support/records.js";
import { ACCESS_TABLE } from "./accessTable.js";
import { SAMPLE_REQUESTS, sendTo } from "./sampleRequests.js";
import { makeScene } from "./scene.js";

// A repeat may open another sign-in, and may take a turn at the counter that it does not use.
const TABLES_THAT_MAY_CHANGE = ["sign_ins", "refresh_tokens", "sync_counters"];

const scene = await makeScene(api.url);

const tables = await api
  .db("pg_tables")
  .where({ schemaname: "public" })
  .whereNotIn("tablename", TABLES_THAT_MAY_CHANGE)
  .pluck("tablename");

async function storedRows() {
  const rows = await api.db.unionAll(tables.map((table) => api.db.raw("select stored::text from ?? stored", table)));
  return rows.map(({ stored }) => stored).sort();
}

// Gives a function that sends one and the same request, with one key, as often as it is called.
async function keyedRequest(route) {
  const request = { ...(await SAMPLE_REQUESTS[route](scene, scene.admin)), headers: newKey() };
  return () => sendTo(api.url, route, scene.admin, request);
}

for (const route of Object.keys(ACCESS_TABLE).filter((route) => !route.startsWith("GET"))) {
  test(`${route}, sent again with its key, gets the same status and changes nothing`, async () => {
    const send = await keyedRequest(route);
    await send();
    const rowsAfterFirst = await storedRows();

    assert.equal((await send()).status, ACCESS_TABLE[route].admin);
    assert.deepEqual(await storedRows(), rowsAfterFirst);
  });
}

test("two copies of a sign-up that arrive together both sign in to one new account", async () => {
  const send = await keyedRequest("POST /auth/signup");
  const [first, second] = await Promise.all([send(), send()]);

  assert.deepEqual([first.status, second.status, second.body.user], [201, 201, first.body.user]);
});

test("a sign-up's key does not open its account without the password", async () => {
  const [body, headers] = [newAccount({ organizationName: "New Advisors" }), newKey()];
  await api.request("POST", "/auth/signup", { body, headers });

  const guess = await api.request("POST", "/auth/signup", { body: { ...body, password: "another password" }, headers });
  assert.equal(guess.status, 401);
});

test("a reset code that is asked for again with its key is the same code", async () => {
  const send = await keyedRequest("POST /users/:id/reset-code");

  assert.deepEqual((await send()).body, (await send()).body);
});

test("a reset code is stored nowhere, even when its request has a key", async () => {
  const send = await keyedRequest("POST /users/:id/reset-code");
  const { code } = (await send()).body;

  assert.doesNotMatch((await storedRows()).join(), new RegExp(code));
});
