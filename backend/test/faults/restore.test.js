import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { after, test } from "node:test";
import { authCalls } from "../support/authCalls.js";
import { bodyOf, makeFirm } from "../support/firm.js";
import { addTask, pull } from "../support/records.js";
import { createEmptyDatabase } from "../support/scratchDatabase.js";
import { commandPath } from "../support/serverProcess.js";
import { startTestApi } from "../support/testApi.js";

const NEEDS_PG_DUMP = { skip: spawnSync("pg_dump", ["--version"]).error && "pg_dump is not on the PATH" };

const api = await startTestApi();
after(api.stop);

function titlesIn({ changes }) {
  return changes.tasks.map((task) => task.title);
}

// These two run the commands of docs/operating.md.

function takeBackup() {
  return execFileSync("pg_dump", ["--format=custom", api.database.url]);
}

async function startOnRestored(t, backup) {
  const database = await createEmptyDatabase();
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", database.url], { input: backup });
  const restored = await startTestApi({ database });
  t.after(restored.stop);
  return restored;
}

test(
  "a phone that is ahead of a restored dump reloads, even once the counter has passed it",
  NEEDS_PG_DUMP,
  async (t) => {
    const { agent } = await makeFirm(api.url);
    await addTask(agent, { title: "Before the backup" });
    const backup = takeBackup();
    await addTask(agent, { title: "After the backup" });
    const { cursor } = await pull(agent);

    const { request } = await startOnRestored(t, backup);
    const token = agent.accessToken;
    for (const title of ["Queued", "Queued too"]) await request("POST", "/tasks", { token, body: { title } });
    const { body } = await request("GET", `/sync?since=${cursor}`, { token });

    assert.deepEqual([body.reset, titlesIn(body)], [true, ["Before the backup", "Queued", "Queued too"]]);
  }
);

test("a phone whose tokens are newer than the dump is told to sign in again", NEEDS_PG_DUMP, async (t) => {
  const { agent } = await makeFirm(api.url);
  const backup = takeBackup();
  const { refreshToken } = await bodyOf(authCalls(api).refresh(agent.refreshToken));

  const { refresh } = authCalls(await startOnRestored(t, backup));

  assert.equal((await refresh(refreshToken)).body.code, "signInEnded");
});

test("the operator's command makes every phone reload", async () => {
  const { agent } = await makeFirm(api.url);
  const { cursor } = await pull(agent);

  execFileSync(process.execPath, [commandPath("newEpoch")], { env: { DATABASE_URL: api.database.url } });

  assert.equal((await pull(agent, cursor)).reset, true);
});
