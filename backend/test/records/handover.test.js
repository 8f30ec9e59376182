import assert from "node:assert/strict";
import { test } from "node:test";
import { api, withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addGoal, addProspect, addSale, addTask, itemsOf, newKey, pull } from "../support/records.js";

let addUser, admin, agent, colleague, manager, stages, types;
withFirm((firm) => ({ addUser, admin, agent, colleague, manager, stages, types } = firm));

function handOver(choices, { by = manager, headers } = {}) {
  return by.post(`/users/${agent.id}/handover`, { newOwnerId: colleague.id, goals: "move", ...choices }, headers);
}

async function addOpenWork() {
  return { task: await addTask(agent), prospect: await addProspect(agent, stages.New), goal: await addGoal(agent) };
}

async function addFinishedWork() {
  await addTask(agent, { status: "done", activityTypeId: types.Call.id });
  await addProspect(agent, stages.Won);
  await addSale(agent);
  await addGoal(agent, { startDate: "2026-12-28", endDate: "2027-01-03" });
}

test("the counts before a handover cover only unfinished work", async () => {
  await addOpenWork();
  await addFinishedWork();

  assert.deepEqual((await manager.get(`/users/${agent.id}/handover`)).body, { tasks: 1, prospects: 1, goals: 1 });
});

test("a leaver's unfinished work, and nothing else, reaches the new owner's phone", async () => {
  const { task, prospect, goal } = await addOpenWork();
  await addFinishedWork();
  await admin.patch(`/users/${agent.id}`, { active: false });

  await handOver();

  const { tasks, pipelineItems, goals, production } = (await pull(colleague)).changes;
  const ids = [...tasks, ...pipelineItems, ...goals, ...production].map((record) => record.id);
  assert.deepEqual(ids, [task.id, prospect.id, goal.id]);
});

test("past activity, production and conversion are the same after a handover", async () => {
  await addOpenWork();
  await addFinishedWork();
  async function figuresOf(person) {
    const report = await bodyOf(manager.get(`/reports?scope=user:${person.id}&from=2026-12-28&to=2027-01-03`));
    return [report.activity, report.production, report.conversion];
  }
  const before = [await figuresOf(agent), await figuresOf(colleague)];

  await bodyOf(handOver());

  assert.deepEqual([await figuresOf(agent), await figuresOf(colleague)], before);
});

test("running goals can be archived instead, and then stay with the leaver", async () => {
  await addGoal(agent);

  await handOver({ goals: "archive" });

  const [{ ownerId, status }] = (await pull(agent)).changes.goals;
  assert.deepEqual([ownerId, status], [agent.id, "archived"]);
});

test("archiving a repeating goal stops its series", async () => {
  await addGoal(agent, { repeat: "week" });

  await bodyOf(handOver({ goals: "archive" }));

  assert.deepEqual(await api.db("goal_series").where({ orgId: agent.orgId }), []);
});

test("a repeating goal that moves goes on repeating for its new owner", async () => {
  await addGoal(agent, { repeat: "week" });

  await handOver();

  assert.deepEqual(await api.db("goal_series").where({ orgId: agent.orgId }).pluck("ownerId"), [colleague.id]);
});

test("a moved goal's status follows its new owner's work", async () => {
  await addGoal(agent, { target: 1 });
  await addTask(colleague, { status: "done", activityTypeId: types.Call.id, completedOn: "2027-01-05" });

  await handOver();

  assert.equal((await pull(colleague)).changes.goals[0].status, "achieved");
});

test("a handover sent again moves nothing more and gives the same counts", async () => {
  await addOpenWork();
  const headers = newKey();
  const first = await handOver({}, { headers });
  await addTask(agent);

  assert.deepEqual((await handOver({}, { headers })).body, first.body);
  assert.equal((await itemsOf(manager, `/tasks?ownerId=${agent.id}`)).length, 1);
});

test("only someone who oversees the leaver can count or hand over their work", async () => {
  for (const person of [colleague, await addUser({ role: "manager" })]) {
    assert.equal((await person.get(`/users/${agent.id}/handover`)).status, 403);
    assert.equal((await handOver({ newOwnerId: person.id }, { by: person })).status, 403);
  }
});

test("work cannot go to the leaver, a deactivated user or someone the manager does not oversee", async () => {
  await admin.patch(`/users/${colleague.id}`, { active: false });

  for (const person of [agent, colleague, await addUser()]) {
    assert.deepEqual(Object.keys((await handOver({ newOwnerId: person.id })).body.fields), ["newOwnerId"]);
  }
});
