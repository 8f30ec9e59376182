import assert from "node:assert/strict";
import { test } from "node:test";
import { newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

const { agent } = await newFirm();

test("a user changes their name, workdays, time zone and muted notifications", async () => {
  const changes = { name: "Ana Peñalto", workdays: [2, 6], timeZone: "Europe/London", mutedNotifications: ["summary"] };
  const before = await bodyOf(agent.get("/me"));
  await bodyOf(agent.patch("/me", changes));
  assert.deepEqual(await bodyOf(agent.get("/me")), { ...before, ...changes });
});

test("a profile change cannot set the user's role or team", async () => {
  const { role, teamId } = await bodyOf(agent.patch("/me", { role: "admin", teamId: null }));
  assert.deepEqual({ role, teamId }, { role: "agent", teamId: agent.teamId });
});

test("workdays are stored in order, each once", async () => {
  assert.deepEqual((await bodyOf(agent.patch("/me", { workdays: [5, 1, 5] }))).workdays, [1, 5]);
});

test("a week needs at least one workday", async () => {
  assert.equal((await agent.patch("/me", { workdays: [] })).body.fields.workdays, "Choose at least one workday");
});

test("a time zone must be known both to Node and to PostgreSQL", async () => {
  for (const timeZone of ["Mars/Olympus", "AET", "Factory", "UTC+3"]) {
    assert.match((await agent.patch("/me", { timeZone })).body.fields.timeZone, /is not known/);
  }
});
