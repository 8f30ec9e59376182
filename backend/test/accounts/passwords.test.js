import assert from "node:assert/strict";
import { test } from "node:test";
import { authCalls } from "../support/authCalls.js";
import { api, clock, newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

const { signIn, refresh, redeem, readMe } = authCalls(api);

const NEW_PASSWORD = "a brand new password";

function changePassword(person, currentPassword = person.password) {
  return person.post("/me/password", { currentPassword, newPassword: NEW_PASSWORD });
}

async function resetFor(admin, person) {
  const { code } = await bodyOf(admin.post(`/users/${person.id}/reset-code`));
  return { email: person.email, code, password: NEW_PASSWORD };
}

test("after a change only the new password signs in", async () => {
  const { agent } = await newFirm();
  assert.equal((await changePassword(agent)).status, 204);
  assert.equal((await signIn(agent)).status, 401);
  assert.equal((await signIn({ ...agent, password: NEW_PASSWORD })).status, 200);
});

test("a new password ends the other sign-ins at once, and keeps this one", async () => {
  const { agent } = await newFirm();
  const otherPhone = await bodyOf(signIn(agent));
  await changePassword(agent);
  assert.equal((await readMe(otherPhone.accessToken)).status, 401);
  assert.equal((await refresh(otherPhone.refreshToken)).status, 401);
  assert.equal((await readMe(agent.accessToken)).status, 200);
});

test("a wrong current password is named beside its field", async () => {
  const { agent } = await newFirm();
  const { status, body } = await changePassword(agent, "not this one");
  assert.equal(status, 400);
  assert.deepEqual(body.fields, { currentPassword: "That is not your current password" });
});

test("a reset code sets the password and signs the user in", async () => {
  const { admin, agent } = await newFirm();
  const { accessToken } = await bodyOf(redeem(await resetFor(admin, agent)));
  assert.equal((await readMe(accessToken)).body.id, agent.id);
  assert.equal((await signIn({ ...agent, password: NEW_PASSWORD })).status, 200);
});

test("a reset ends every earlier sign-in", async () => {
  const { admin, agent } = await newFirm();
  await bodyOf(redeem(await resetFor(admin, agent)));
  assert.equal((await readMe(agent.accessToken)).status, 401);
});

test("a reset code ignores case and surrounding spaces", async () => {
  const { admin, agent } = await newFirm();
  const reset = await resetFor(admin, agent);
  assert.equal((await redeem({ ...reset, code: ` ${reset.code.toLowerCase()} ` })).status, 200);
});

test("a reset code works once, even when it is sent twice together", async () => {
  const { admin, agent } = await newFirm();
  const reset = await resetFor(admin, agent);
  const answers = await Promise.all([redeem(reset), redeem(reset)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 410]);
});

test("a reset code lasts an hour", async () => {
  const { admin, agent, colleague } = await newFirm();
  const [early, late] = [await resetFor(admin, agent), await resetFor(admin, colleague)];
  clock.advance({ minutes: 59 });
  assert.equal((await redeem(early)).status, 200);
  clock.advance({ minutes: 1 });
  assert.equal((await redeem(late)).status, 410);
});

test("a reset code works only with its own user's email", async () => {
  const { admin, agent } = await newFirm();
  assert.equal((await redeem({ ...(await resetFor(admin, agent)), email: admin.email })).status, 410);
});

test("a new reset code replaces the one before", async () => {
  const { admin, agent } = await newFirm();
  const first = await resetFor(admin, agent);
  await resetFor(admin, agent);
  assert.equal((await redeem(first)).status, 410);
});

test("a password that is too short does not spend the code", async () => {
  const { admin, agent } = await newFirm();
  const reset = await resetFor(admin, agent);
  assert.equal((await redeem({ ...reset, password: "short" })).status, 400);
  assert.equal((await redeem(reset)).status, 200);
});

test("after ten wrong codes the right one is refused too", async () => {
  const { admin, agent } = await newFirm();
  const reset = await resetFor(admin, agent);
  for (let tries = 0; tries < 10; tries++) await redeem({ ...reset, code: "00000000" });
  assert.equal((await redeem(reset)).status, 429);
});

test("a user who was deactivated meanwhile cannot use their reset code", async () => {
  const { admin, agent } = await newFirm();
  const reset = await resetFor(admin, agent);
  await bodyOf(admin.patch(`/users/${agent.id}`, { active: false }));
  assert.equal((await redeem(reset)).body.code, "deactivated");
});

test("a demoted admin's reset codes stop working", async () => {
  const { admin, addUser } = await newFirm();
  const secondAdmin = await addUser({ role: "admin" });
  const reset = await resetFor(secondAdmin, admin);
  await bodyOf(admin.patch(`/users/${secondAdmin.id}`, { role: "agent" }));
  assert.equal((await redeem(reset)).status, 410);
});

test("only the user's own admin issues a reset code", async () => {
  const { manager, agent } = await newFirm();
  const { admin: outsider } = await newFirm();
  assert.equal((await manager.post(`/users/${agent.id}/reset-code`)).status, 403);
  assert.equal((await outsider.post(`/users/${agent.id}/reset-code`)).status, 404);
});
