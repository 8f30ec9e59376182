import assert from "node:assert/strict";
import { test } from "node:test";
import { cutConnections } from "../support/outages.js";
import { startCluster } from "./cluster.js";
import { writeThroughFaults } from "./workload.js";

function assertEachWriteKeptOnce(t, { acknowledged, stored, synced, summary }) {
  assert.deepEqual(stored, acknowledged);
  assert.deepEqual(synced, acknowledged);
  t.diagnostic(summary);
}

test("no write is lost or doubled when the server is killed", async (t) => {
  const cluster = await startCluster(t, 1);

  assertEachWriteKeptOnce(t, await writeThroughFaults(cluster, () => cluster.killAndRestart(0)));
});

test("no write is lost or doubled when the server's database connections are cut", async (t) => {
  const cluster = await startCluster(t, 1);

  assertEachWriteKeptOnce(t, await writeThroughFaults(cluster, () => cutConnections(cluster.database)));
});

test("no write is lost or doubled when two servers each get a copy and are killed in turn", async (t) => {
  const cluster = await startCluster(t, 2);
  const killOne = (number) => cluster.killAndRestart(number % 2);

  assertEachWriteKeptOnce(t, await writeThroughFaults(cluster, killOne, { copies: 2 }));
});
