import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createLogger } from "../../src/config/logger.js";
import { startJobs } from "../../src/job/startJobs.js";
import { api, newFirm } from "../support/fileApi.js";
import { addTask } from "../support/records.js";
import { inboxOf, runJobs } from "./notificationSetup.js";

const quietLogger = () => createLogger("silent");

async function assignTask({ manager, agent }, title = "Send forms") {
  await addTask(manager, { title, ownerId: agent.id });
}

// More rounds than any job has tries, each without the wait that the queue leaves between tries.
async function runEveryRetry(overrides) {
  for (let round = 0; round < 6; round += 1) {
    await runJobs({ logger: quietLogger(), ...overrides });
    await api.db.raw("select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())");
  }
}

function startWorker(t, overrides) {
  const jobs = startJobs({ ...api.context, ...overrides });
  t.after(async () => (await jobs).stop());
}

async function waitForInbox(t, person, length) {
  while ((await inboxOf(person)).length < length) await sleep(25, null, { signal: t.signal });
}

test("a gateway that always fails is tried four times in all", async () => {
  await assignTask(await newFirm());
  const send = mock.fn(() => Promise.reject(new Error("Gateway down")));
  await runEveryRetry({ push: { send } });

  assert.equal(send.mock.callCount(), 4);
});

test("after its last try a message is dropped and logged", async () => {
  await assignTask(await newFirm());
  const logger = Object.assign(quietLogger(), { error: mock.fn() });
  await runEveryRetry({ logger, push: { send: () => Promise.reject(new Error("Gateway down")) } });

  assert.equal(logger.error.mock.calls.at(-1).arguments[1], "Dropped a notification after its last try");
  assert.deepEqual(await api.db("graphile_worker.jobs"), []);
});

test("a send that is repeated because its answer was lost leaves one message in the inbox", async () => {
  const firm = await newFirm();
  await assignTask(firm);
  async function send(...message) {
    await api.context.push.send(...message);
    throw new Error("Answer lost");
  }
  await runEveryRetry({ push: { send } });

  assert.equal((await inboxOf(firm.agent)).length, 1);
});

test("two servers that start on messages queued earlier send each once", { timeout: 60_000 }, async (t) => {
  const firm = await newFirm();
  for (let count = 0; count < 10; count += 1) await assignTask(firm);
  const send = mock.fn(api.context.push.send);
  startWorker(t, { push: { send } });
  startWorker(t, { push: { send } });
  await waitForInbox(t, firm.agent, 10);

  assert.equal(send.mock.callCount(), 10);
});

test("jobs go on after the worker's connection is cut as it marks one finished", { timeout: 60_000 }, async (t) => {
  // A sequence keeps its count through the rollback, so only the first finished job loses its connection.
  await api.db.raw(`
    create sequence cuts;
    create function cut_once() returns trigger language plpgsql as $$ begin
      if nextval('cuts') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger cut before delete on graphile_worker._private_jobs for each row execute function cut_once()`);
  const firm = await newFirm();
  const workerHasStopped = new Promise((warn) => startWorker(t, { logger: Object.assign(quietLogger(), { warn }) }));
  await assignTask(firm, "Before the cut");
  await workerHasStopped;
  await assignTask(firm, "After the cut");
  await waitForInbox(t, firm.agent, 2);

  const bodies = (await inboxOf(firm.agent)).map(({ body }) => body);
  assert.deepEqual(bodies.sort(), ["After the cut", "Before the cut"]);
});
