import assert from "node:assert/strict";
import { test } from "node:test";
import { authCalls } from "../support/authCalls.js";
import { api, newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

const { signIn, refresh } = authCalls(api);

function change(admin, person, changes) {
  return admin.patch(`/users/${person.id}`, changes);
}

function activeAdminsOf({ orgId }) {
  return api.db("users").where({ orgId, role: "admin", active: true });
}

test("everyone can list their own organization's people, by name", async () => {
  const [{ agent }] = [await newFirm(), await newFirm()];
  const { items } = await bodyOf(agent.get("/users"));
  assert.deepEqual(
    items.map(({ name }) => name),
    ["Ada Admin", "Ana Agent", "Cole Colleague", "Max Manager"]
  );
});

test("the list of people comes a page at a time", async () => {
  const { agent } = await newFirm();
  const first = await bodyOf(agent.get("/users?limit=3"));
  const second = await bodyOf(agent.get(`/users?limit=3&after=${first.next}`));
  assert.deepEqual([second.items.map(({ name }) => name), second.next], [["Max Manager"], null]);
});

test("no answer about a user holds a password hash", async () => {
  const { admin, agent } = await newFirm();
  const answers = [
    admin.get("/users"),
    admin.get("/sync"),
    admin.patch("/me", {}),
    change(admin, agent, {}),
    signIn(agent)
  ];
  assert.doesNotMatch(JSON.stringify(await Promise.all(answers.map(bodyOf))), /passwordHash|\$2b\$/);
});

test("only the user's own admin changes their role", async () => {
  const [{ manager, agent }, { admin: outsider }] = [await newFirm(), await newFirm()];
  assert.equal((await change(manager, agent, { role: "manager" })).status, 403);
  assert.equal((await change(outsider, agent, { role: "manager" })).status, 404);
});

test("a new role holds from the user's next request", async () => {
  const { admin, agent } = await newFirm();
  await bodyOf(change(admin, agent, { role: "admin" }));
  assert.equal((await agent.get("/invites")).status, 200);
});

test("a user cannot be put on another organization's team", async () => {
  const [{ admin, agent }, { team }] = [await newFirm(), await newFirm()];
  assert.equal((await change(admin, agent, { teamId: team.id })).body.fields.teamId, "There is no such team");
});

test("a manager who becomes an agent no longer manages their teams", async () => {
  const { admin, manager } = await newFirm();
  await bodyOf(change(admin, manager, { role: "agent" }));
  assert.deepEqual((await bodyOf(admin.get("/teams"))).items[0].managerIds, []);
});

test("a deactivated user is told so on their next request, refresh and sign-in", async () => {
  const { admin, agent } = await newFirm();
  await bodyOf(change(admin, agent, { active: false }));
  for (const { status, body } of [await agent.get("/me"), await refresh(agent.refreshToken), await signIn(agent)]) {
    assert.deepEqual([status, body.code], [403, "deactivated"]);
  }
});

test("deactivation removes the user's devices", async () => {
  const { admin, agent } = await newFirm();
  await bodyOf(agent.post("/devices", { pushToken: "a-leaver's-phone", platform: "ios" }));
  await bodyOf(change(admin, agent, { active: false }));
  assert.deepEqual(await api.db("devices").where({ userId: agent.id }), []);
});

test("a reactivated user signs in again", async () => {
  const { admin, agent } = await newFirm();
  await bodyOf(change(admin, agent, { active: false }));
  await bodyOf(change(admin, agent, { active: true }));
  assert.equal((await signIn(agent)).status, 200);
});

test("the last active admin can be neither demoted nor deactivated", async () => {
  const { admin, addUser } = await newFirm();
  await bodyOf(change(admin, await addUser({ role: "admin" }), { active: false }));
  assert.match((await change(admin, admin, { role: "manager" })).body.fields.role, /needs an active admin/);
  assert.match((await change(admin, admin, { active: false })).body.fields.active, /needs an active admin/);
  assert.equal((await activeAdminsOf(admin)).length, 1);
});

test("when two admins remove each other at once, one remains", async () => {
  const { admin, addUser } = await newFirm();
  const other = await addUser({ role: "admin" });
  await Promise.all([change(admin, other, { role: "agent" }), change(other, admin, { active: false })]);
  assert.equal((await activeAdminsOf(admin)).length, 1);
});

test("when two admins step down at once, one remains", async () => {
  const { admin, addUser } = await newFirm();
  const other = await addUser({ role: "admin" });
  await Promise.all([change(admin, admin, { role: "agent" }), change(other, other, { role: "agent" })]);
  assert.equal((await activeAdminsOf(admin)).length, 1);
});
