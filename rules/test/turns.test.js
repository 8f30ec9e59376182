import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as later } from "node:timers/promises";
import { createTurns } from "../src/turns.js";

test("a quick step waits for a slow one that came first", async () => {
  const inTurn = createTurns();
  const finished = [];

  await Promise.all([inTurn(async () => finished.push(await later("slow"))), inTurn(() => finished.push("quick"))]);

  assert.deepEqual(finished, ["slow", "quick"]);
});

test("a step that fails does not stop the next", async () => {
  const inTurn = createTurns();
  const failing = inTurn(() => Promise.reject(new Error("Failed")));
  const next = inTurn(() => "done");

  await assert.rejects(failing, /Failed/);
  assert.equal(await next, "done");
});
