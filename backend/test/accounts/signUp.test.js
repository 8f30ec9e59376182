import assert from "node:assert/strict";
import { test } from "node:test";
import { authCalls } from "../support/authCalls.js";
import { api, newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

const { signUp, signIn, readMe } = authCalls(api);

const FIRM = { organizationName: "Marsk & Sons", currency: "EUR" };

test("whoever creates an organization is its admin", async () => {
  const { status, body } = await signUp(FIRM);
  assert.equal(status, 201);
  assert.equal(body.user.role, "admin");
  assert.equal(body.organization.name, "Marsk & Sons");
  assert.equal(body.organization.currency, "EUR");
  assert.deepEqual(await bodyOf(readMe(body.accessToken)), body.user);
});

test("a new organization starts with four activity types and six stages", async () => {
  const { types, stages } = await newFirm();
  assert.deepEqual(Object.keys(types), ["Call", "Meeting", "Follow-up", "Referral"]);
  assert.deepEqual(Object.keys(stages), ["New", "Contacted", "Fact-find", "Proposal", "Won", "Lost"]);
});

test("weeks start on Monday and people work Monday to Friday until they say otherwise", async () => {
  const { user, organization } = await bodyOf(signUp(FIRM));
  assert.equal(organization.weekStart, 1);
  assert.deepEqual(user.workdays, [1, 2, 3, 4, 5]);
});

test("an email ignores case and surrounding spaces", async () => {
  await bodyOf(signUp({ ...FIRM, email: " Dana@Example.com ", password: "long enough" }));
  assert.equal((await signIn({ email: "DANA@example.com", password: "long enough" })).status, 200);
});

test("an email can have only one account, even when two sign-ups race", async () => {
  const account = { ...FIRM, email: "twice@example.com" };
  const answers = await Promise.all([signUp(account), signUp(account)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);
  assert.match(answers.find(({ status }) => status === 400).body.fields.email, /already has an account/);
});

test("each field at fault is named", async () => {
  const { status, body } = await signUp({ name: " ", email: "dana", password: "short", currency: "XXX" });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), ["name", "email", "password", "organizationName", "currency"]);
});

test("a password's limit of 72 is counted in bytes", async () => {
  assert.equal((await signUp({ ...FIRM, password: "é".repeat(36) })).status, 201);
  const { body } = await signUp({ ...FIRM, password: "é".repeat(37) });
  assert.match(body.fields.password, /72 bytes/);
});

test("a sign-up cannot both create an organization and join one", async () => {
  const { body } = await signUp({ ...FIRM, inviteCode: "ACDEFGHJ" });
  assert.match(body.fields.inviteCode, /not both/);
});

test("neither the password nor the refresh token is stored as it was sent", async () => {
  const { refreshToken } = await bodyOf(signUp({ ...FIRM, password: "plain to see" }));
  const stored = JSON.stringify([await api.db("users"), await api.db("refresh_tokens")]);
  assert.ok(!stored.includes("plain to see"));
  assert.ok(!stored.includes(refreshToken));
});
