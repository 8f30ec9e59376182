import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { bodyOf } from "../support/firm.js";
import { newKey } from "../support/records.js";

const FAULT_COUNT = Number(process.env.FAULTS ?? 3);
const WRITER_COUNT = 6;
const WRITES_BETWEEN_FAULTS = 12;
const MOST_TRIES = 200;
const SERVER_GONE = ["ECONNREFUSED", "ECONNRESET", "EPIPE"];

// As a phone does: it sends again after a lost connection or a 503. Any other failure, a 500 included, is thrown.
async function untilAnswered(send) {
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const answer = await send().catch((error) => (SERVER_GONE.includes(error.code) ? null : Promise.reject(error)));
    if (answer && answer.status !== 503) return bodyOf(answer);
    await sleep(20);
  }
  throw new Error("The server did not recover");
}

// A phone that keeps the amounts of its user's sales, by id.
function syncingPhone(cluster) {
  const amounts = new Map();
  let since = "";

  return async function pull() {
    const page = await untilAnswered(() => cluster.send(cluster.firm.agent, "GET", `/sync?since=${since}`));
    for (const sale of page.changes.production) amounts.set(sale.id, sale.amount);
    since = page.cursor;
    return page.more ? pull() : [...amounts.values()].sort();
  };
}

/**
 * Several writers record sales, each with an amount of its own, while a phone syncs and `fault(number)` strikes again
 * and again. A sale is sent without an id, so only its key keeps it from being stored twice. Gives the amounts that
 * were `acknowledged`, those that are `stored`, and those that the phone has `synced`.
 */
export async function writeThroughFaults(cluster, fault, { copies = 1 } = {}) {
  const acknowledged = [];
  const progress = new EventEmitter();
  const pull = syncingPhone(cluster);
  let lastAmount = 0;
  let isOver = false;

  async function recordSale() {
    const sale = { body: { amount: ++lastAmount, date: "2027-01-07" }, headers: newKey() };
    const send = () => untilAnswered(() => cluster.send(cluster.firm.agent, "POST", "/production", sale));
    await Promise.all(Array.from({ length: copies }, send));
    acknowledged.push(sale.body.amount);
    progress.emit("write");
  }

  async function keepDoing(work) {
    while (!isOver) await work();
  }

  async function someWrites() {
    for (let count = 0; count < WRITES_BETWEEN_FAULTS; count += 1) await once(progress, "write");
  }

  async function strike() {
    for (let number = 0; number < FAULT_COUNT; number += 1) {
      await someWrites();
      // Each fault meets the write under way at another point.
      await sleep(number % 10);
      await fault(number);
    }
    await someWrites();
  }

  const writers = Array.from({ length: WRITER_COUNT }, () => keepDoing(recordSale));
  await Promise.all([strike(), keepDoing(pull), ...writers].map((part) => part.finally(() => (isOver = true))));

  return {
    acknowledged: acknowledged.sort(),
    stored: await syncingPhone(cluster)(),
    synced: await pull(),
    summary: `${FAULT_COUNT} faults, ${acknowledged.length} writes`
  };
}
