import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { newFirm, withFirm } from "../support/fileApi.js";
import { addGoal, addProspect, addTask } from "../support/records.js";

let admin, agent, colleague, manager, stages;
withFirm((firm) => ({ admin, agent, colleague, manager, stages } = firm));

async function refusedFields(person, fields) {
  const { status, body } = await person.post("/tasks", { title: "Send forms", ...fields });
  assert.equal(status, 400);
  return Object.keys(body.fields);
}

test("a task keeps its link to its writer's goal", async () => {
  const goal = await addGoal(agent);

  assert.equal((await addTask(agent, { goalId: goal.id })).goalId, goal.id);
});

test("a task whose goal was deleted meanwhile is saved without the link", async () => {
  const goal = await addGoal(agent);
  await manager.delete(`/goals/${goal.id}`);

  assert.equal((await addTask(agent, { goalId: goal.id })).goalId, null);
});

test("a task whose prospect went to a colleague meanwhile is saved without the link", async () => {
  const prospect = await addProspect(manager, stages.New, { ownerId: agent.id });
  await manager.patch(`/pipeline-items/${prospect.id}`, { ownerId: colleague.id });

  assert.equal((await addTask(agent, { pipelineItemId: prospect.id })).pipelineItemId, null);
});

test("a manager's task for an agent who left their team meanwhile is saved without the link", async () => {
  const goal = await addGoal(agent);
  await admin.patch(`/users/${agent.id}`, { teamId: null });

  const task = await addTask(manager, { ownerId: agent.id, goalId: goal.id });

  assert.equal((await agent.get(`/tasks/${task.id}`)).body.goalId, null);
});

test("a task whose prospect was never saved is saved without the link", async () => {
  assert.equal((await addTask(agent, { pipelineItemId: randomUUID() })).pipelineItemId, null);
});

test("a link to a colleague's prospect is refused", async () => {
  const prospect = await addProspect(colleague, stages.New);

  assert.deepEqual(await refusedFields(agent, { pipelineItemId: prospect.id }), ["pipelineItemId"]);
});

test("nothing of another organization can be named in a task", async () => {
  const other = await newFirm();
  const goal = await addGoal(other.agent);

  assert.deepEqual(await refusedFields(agent, { goalId: goal.id }), ["goalId"]);
  assert.deepEqual(await refusedFields(agent, { ownerId: other.agent.id }), ["ownerId"]);
  assert.deepEqual(await refusedFields(agent, { activityTypeId: other.types.Call.id }), ["activityTypeId"]);
});

test("a link outlasts its goal's deletion, ready for a restore", async () => {
  const goal = await addGoal(agent);
  const task = await addTask(agent, { goalId: goal.id });
  await agent.delete(`/goals/${goal.id}`);

  assert.equal((await agent.patch(`/tasks/${task.id}`, { title: "Renamed" })).body.goalId, goal.id);
});
