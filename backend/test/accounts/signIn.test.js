import assert from "node:assert/strict";
import { after, test } from "node:test";
import { authCalls } from "../support/authCalls.js";
import { bodyOf, makeFirm } from "../support/firm.js";
import { startTestApi } from "../support/testApi.js";

const api = await startTestApi({ env: { TRUST_PROXY: "1" } });
after(api.stop);
const { signIn, redeem } = authCalls(api);

// The test plays the proxy, which names each caller's address in this header.
function from(address) {
  return { "X-Forwarded-For": address };
}

function failToSignIn(person, times, headers) {
  return Promise.all(Array.from({ length: times }, () => signIn({ ...person, password: "not this one" }, headers)));
}

test("signing in gives tokens, the user and the organization", async () => {
  const { agent, organization } = await makeFirm(api.url);
  const body = await bodyOf(signIn(agent));
  assert.deepEqual(Object.keys(body), ["accessToken", "refreshToken", "user", "organization"]);
  assert.equal(body.user.id, agent.id);
  assert.deepEqual(body.organization, organization);
});

test("a wrong password and an unknown email get the same answer", async () => {
  const { agent } = await makeFirm(api.url);
  for (const email of [agent.email, "nobody@example.com"]) {
    const { status, body } = await signIn({ email, password: "not this one" });
    assert.equal(status, 401);
    assert.deepEqual(body, { code: "wrongCredentials", message: "Wrong email or password" });
  }
});

test("a wrong password does not reveal that an account is deactivated", async () => {
  const { admin, agent } = await makeFirm(api.url);
  await bodyOf(admin.patch(`/users/${agent.id}`, { active: false }));
  assert.equal((await signIn({ ...agent, password: "not this one" })).status, 401);
});

test("a password that only begins with the right 72 bytes is refused", async () => {
  const { addUser } = await makeFirm(api.url);
  const person = await addUser({ password: "x".repeat(72) });
  assert.equal((await signIn({ ...person, password: "x".repeat(73) })).status, 400);
});

test("the tenth try still counts", async () => {
  const { agent } = await makeFirm(api.url);
  await failToSignIn(agent, 9);
  assert.equal((await signIn(agent)).status, 200);
});

test("after ten failures even the right password is refused, with the limit named", async () => {
  const { agent } = await makeFirm(api.url);
  await failToSignIn(agent, 10);
  const { status, headers, body } = await signIn(agent);
  assert.equal(status, 429);
  assert.match(body.message, /10 in 15 minutes/);
  assert.ok(Number(headers["retry-after"]) > 0);
});

test("an unknown email meets the same limit, however many tries arrive together", async () => {
  const answers = await failToSignIn({ email: "unknown@example.com" }, 15);
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);
  assert.equal(answers.filter(({ status }) => status === 429).length, 5);
});

test("one person's failures do not lock out their office", async () => {
  const { agent, colleague } = await makeFirm(api.url);
  await failToSignIn(agent, 10);
  assert.equal((await signIn(colleague)).status, 200);
});

test("failures from one address do not lock the account elsewhere", async () => {
  const { agent } = await makeFirm(api.url);
  await failToSignIn(agent, 10, from("127.0.0.2"));
  assert.equal((await signIn(agent, from("127.0.0.3"))).status, 200);
});

test("successful sign-ins are not counted", async () => {
  const { agent } = await makeFirm(api.url);
  const answers = await Promise.all(Array.from({ length: 15 }, () => signIn(agent)));
  assert.ok(answers.every(({ status }) => status === 200));
});

test("an address is refused after 200 failures across accounts", async () => {
  const { agent } = await makeFirm(api.url);
  for (let index = 0; index < 20; index++) await failToSignIn({ email: `${index}@example.com` }, 10, from("127.0.0.4"));
  assert.match((await signIn(agent, from("127.0.0.4"))).body.message, /200 in 15 minutes/);
});

test("someone who has run out of tries can still use a reset code", async () => {
  const { admin, agent } = await makeFirm(api.url);
  await failToSignIn(agent, 10);
  const { code } = await bodyOf(admin.post(`/users/${agent.id}/reset-code`));
  assert.equal((await redeem({ email: agent.email, code, password: "a new password" })).status, 200);
});

test("with no proxy trusted, a forwarded address is ignored", async (t) => {
  const direct = await startTestApi();
  t.after(direct.stop);
  const tryFrom = (address) => authCalls(direct).signIn({ email: "a@example.com", password: "wrong" }, from(address));
  for (let index = 1; index <= 10; index++) await tryFrom(`127.0.1.${index}`);
  assert.equal((await tryFrom("127.0.1.11")).status, 429);
});
