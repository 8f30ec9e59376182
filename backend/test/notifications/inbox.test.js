import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { trimInboxes } from "../../src/service/notifications/inboxService.js";
import { api, clock, newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { pull } from "../support/records.js";
import { inboxOf } from "./notificationSetup.js";

async function firmWithMessage() {
  const firm = await newFirm();
  await api.context.push.send(firm.agent.id, "First", "Body");
  const { changes, cursor } = await pull(firm.agent);
  return { ...firm, message: changes.notifications[0], cursor };
}

const userIdsOf = (pushToken) => api.db("devices").where({ pushToken }).pluck("userId");

async function register(person, pushToken = randomUUID()) {
  await bodyOf(person.post("/devices", { pushToken, platform: "ios" }));
  return pushToken;
}

test("the inbox is listed newest first, a page at a time", async () => {
  const { agent } = await firmWithMessage();
  clock.time = "2027-01-07T15:01:00Z";
  await api.context.push.send(agent.id, "Second", "Body");

  const first = await bodyOf(agent.get("/notifications?limit=1"));
  const second = await bodyOf(agent.get(`/notifications?limit=1&after=${first.next}`));
  assert.deepEqual([first.items[0].title, second.items[0].title, second.next], ["Second", "First", null]);
});

test("not even an admin reads another user's inbox", async () => {
  const { admin } = await firmWithMessage();

  assert.deepEqual(await inboxOf(admin), []);
});

test("a message that is marked read syncs as read", async () => {
  const { agent, message, cursor } = await firmWithMessage();
  await agent.post("/notifications/read", { ids: [message.id] });

  assert.deepEqual((await pull(agent, cursor)).changes.notifications, [
    { ...message, readAt: "2027-01-07T15:00:00.000Z" }
  ]);
});

test("another user's message cannot be marked read", async () => {
  const { agent, manager, message } = await firmWithMessage();
  await manager.post("/notifications/read", { ids: [message.id] });

  assert.deepEqual(await inboxOf(agent), [message]);
});

test("a message is kept for 30 days", async () => {
  const { agent, message } = await firmWithMessage();
  clock.time = "2027-02-06T15:00:00Z";
  await trimInboxes(api.context);

  assert.deepEqual(await inboxOf(agent), [message]);
});

test("an older message is trimmed, and phones are told to drop it", async () => {
  const { agent, message, cursor } = await firmWithMessage();
  clock.time = "2027-02-06T15:01:00Z";
  await trimInboxes(api.context);

  assert.deepEqual(await inboxOf(agent), []);
  assert.deepEqual((await pull(agent, cursor)).removed.notifications, [message.id]);
});

test("a phone's token passes to the last user who registers it", async () => {
  const { agent, colleague } = await newFirm();
  const token = await register(colleague, await register(agent));

  assert.deepEqual(await userIdsOf(token), [colleague.id]);
});

test("a device is removed by its own user and by nobody else", async () => {
  const { agent, admin } = await newFirm();
  const token = await register(agent);

  await admin.delete(`/devices/${token}`);
  assert.deepEqual(await userIdsOf(token), [agent.id]);
  await agent.delete(`/devices/${token}`);
  assert.deepEqual(await userIdsOf(token), []);
});

test("a device with a bad token and platform is refused, naming both", async () => {
  const { agent } = await newFirm();
  const { status, body } = await agent.post("/devices", { pushToken: "a\0b", platform: "web" });

  assert.deepEqual([status, Object.keys(body.fields)], [400, ["pushToken", "platform"]]);
});
