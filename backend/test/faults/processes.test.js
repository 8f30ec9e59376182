import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { runOnce } from "graphile-worker";
import { workerOptions } from "../../src/job/startJobs.js";
import { bodyOf, makeFirm } from "../support/firm.js";
import { cutConnections, duringOutage } from "../support/outages.js";
import { itemsOf } from "../support/records.js";
import { sendRequest } from "../support/sendRequest.js";
import { startServerProcess } from "../support/serverProcess.js";
import { startTestApi, TEST_ENV } from "../support/testApi.js";

// This API runs no jobs. It makes the firms and reads the results, beside the process under test.
const api = await startTestApi();
after(api.stop);

const WAITING = { timeout: 120_000 };

async function startServer(t) {
  const server = await startServerProcess({ ...TEST_ENV, DATABASE_URL: api.database.url });
  t.after(() => server.kill("SIGKILL"));
  return server;
}

async function waitForSome(t, read) {
  while ((await read()).length === 0) await sleep(25, null, { signal: t.signal });
}

// Stalls the work that `start` sets off at its write to this table, for as long as `interrupt` runs.
async function interruptAt(t, table, start, interrupt) {
  const { work } = await api.db.transaction(async (trx) => {
    await trx.raw("lock table ?? in share mode", [table]);
    const work = start();
    await waitForSome(t, () =>
      api.db("pg_stat_activity").where({ datname: api.database.name, wait_event: "relation" })
    );
    await interrupt();
    return { work };
  });
  return work;
}

function assignTask({ manager, agent }) {
  return bodyOf(manager.post("/tasks", { title: "Send forms", ownerId: agent.id }));
}

test("a notification that a killed server was sending arrives once, two minutes later", WAITING, async (t) => {
  const [firm, server] = await Promise.all([makeFirm(api.url), startServer(t)]);
  const kill = () => server.kill("SIGKILL");
  await interruptAt(t, "notifications", () => assignTask(firm), kill);

  const laterServer = workerOptions({ ...api.context, now: () => new Date(Date.now() + 2 * 60_000) });
  await laterServer.taskList.requeueAbandonedDeliveries();
  await runOnce(laterServer);

  assert.equal((await itemsOf(firm.agent, "/notifications")).filter(({ kind }) => kind === "assigned").length, 1);
});

test("notifications go out again after every database connection was cut", WAITING, async (t) => {
  const [firm] = await Promise.all([makeFirm(api.url), startServer(t)]);
  await cutConnections(api.database);
  await assignTask(firm);

  await assert.doesNotReject(waitForSome(t, () => itemsOf(firm.agent, "/notifications")));
});

test("a second stop signal does not cut short the write under way", WAITING, async (t) => {
  const [{ agent }, server] = await Promise.all([makeFirm(api.url), startServer(t)]);
  const addTask = () =>
    sendRequest(server.url, "POST", "/tasks", { body: { title: "Late" }, token: agent.accessToken });

  const { status } = await interruptAt(t, "tasks", addTask, async () => {
    server.kill("SIGTERM");
    await server.logged("Stopping");
    server.kill("SIGTERM");
  });

  assert.deepEqual([status, await server.exitCode], [201, 0]);
});

test("a server stops cleanly while its database is away", WAITING, async (t) => {
  const server = await startServer(t);

  assert.equal(await duringOutage(api.database, () => server.kill("SIGTERM")), 0);
});
