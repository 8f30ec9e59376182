import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { authCalls } from "../support/authCalls.js";
import { makeFirm } from "../support/firm.js";
import { createEmptyDatabase, urlOfDatabase } from "../support/scratchDatabase.js";
import { commandPath, startServerProcess } from "../support/serverProcess.js";
import { startTestApi, TEST_ENV } from "../support/testApi.js";

const api = await startTestApi();
after(api.stop);
const ENV = { ...TEST_ENV, DATABASE_URL: api.database.url };

function run(command, env, ...args) {
  return promisify(execFile)(process.execPath, [commandPath(command), ...args], { env });
}

async function emptyDatabaseEnv(t) {
  const database = await createEmptyDatabase();
  t.after(database.drop);
  return { ...ENV, DATABASE_URL: database.url };
}

test("the server refuses to start without its settings, and names each one", async () => {
  await assert.rejects(run("start", {}), { code: 1, stderr: /^DATABASE_URL must be set.*\nTOKEN_SECRET must be/ });
});

test("the server refuses a secret of 31 characters, a bad port and a bad proxy", async () => {
  const env = { ...ENV, TOKEN_SECRET: "x".repeat(31), PORT: "http", TRUST_PROXY: "true" };
  await assert.rejects(run("start", env), {
    stderr: /^TOKEN_SECRET must be 32 .*\nPORT must be .*\nTRUST_PROXY must be /
  });
});

test("a database that does not exist gets one sentence", async () => {
  const env = { DATABASE_URL: urlOfDatabase("fieldpace_never_made") };
  await assert.rejects(run("migrate", env), { code: 1, stderr: /^Can't use the database at DATABASE_URL: .*\n$/ });
});

test("the server refuses a database that has not been migrated", async (t) => {
  await assert.rejects(run("start", await emptyDatabaseEnv(t)), { code: 1, stderr: /npm run migrate/ });
});

test("migrating a second time changes nothing", async (t) => {
  const env = await emptyDatabaseEnv(t);
  assert.match((await run("migrate", env)).stdout, /Applied 001_accounts/);
  assert.equal((await run("migrate", env)).stdout, "The database is up to date.\n");
});

test("a server that is told to stop finishes the request under way, then exits cleanly", async (t) => {
  const { admin } = await makeFirm(api.url);
  const server = await startServerProcess(ENV);
  t.after(() => server.kill("SIGKILL"));
  // The server answers "100 Continue" once it has taken the request, and then waits for the body.
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const signIn = request(`${server.url}/auth/login`, { method: "POST", headers });
  await once(signIn, "continue");

  server.kill("SIGTERM");
  await server.logged("Stopping");
  const [response] = await once(signIn.end(JSON.stringify(admin)), "response");
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await server.exitCode, 0);
});

test("the operator's command gives a sole admin a working reset code", async () => {
  const { admin } = await makeFirm(api.url);
  const { stdout } = await run("resetCode", ENV, admin.email.toUpperCase());
  const [, code] = /: (\w{8})$/m.exec(stdout);
  assert.equal((await authCalls(api).redeem({ email: admin.email, code, password: "a new password" })).status, 200);
});

test("the operator's command says when nobody has that email", async () => {
  await assert.rejects(run("resetCode", ENV, "nobody@example.com"), { code: 1, stderr: "There is no such user\n" });
});
