import assert from "node:assert/strict";
import { test } from "node:test";
import { writeInOrganization } from "../../src/repository/orgWrite.js";
import { api, withFirm } from "../support/fileApi.js";

let agent;
withFirm((firm) => ({ agent } = firm));

const takeSeq = () => writeInOrganization(api.db, agent.orgId, (trx, nextSeq) => nextSeq());

test("reads are answered while more writers wait than the pool has connections", async () => {
  const longWrite = writeInOrganization(api.db, agent.orgId, () => agent.get("/tasks"));
  const waitingWrites = Array.from({ length: 20 }, takeSeq);

  assert.equal((await longWrite).status, 200);
  await Promise.all(waitingWrites);
});

test("a write that fails gives its turn and its counter values to the next", async () => {
  const before = await takeSeq();
  const failing = writeInOrganization(api.db, agent.orgId, (trx, nextSeq) => {
    nextSeq();
    throw new Error("Failed");
  });
  const next = takeSeq();

  await assert.rejects(failing, /Failed/);
  assert.equal(await next, before + 1);
});

test("each of many waiting writes sees what the one before it wrote", async () => {
  const addLetter = () =>
    writeInOrganization(api.db, agent.orgId, async (trx) => {
      const { name } = await trx("users").where({ id: agent.id }).first("name");
      await trx("users").where({ id: agent.id }).update("name", `${name}x`);
      return name;
    });

  const names = await Promise.all(Array.from({ length: 20 }, addLetter));

  assert.equal(names.at(-1), agent.name + "x".repeat(19));
});
