import assert from "node:assert/strict";
import { test } from "node:test";
import { canEditGoal, oversees, visibleTask } from "../src/access.js";

const teams = [{ id: "north", managerIds: ["manager"] }];
const manager = { id: "manager", role: "manager" };
const agent = { id: "agent", role: "agent", teamId: "north", overseenIds: [] };
const task = { id: "task", title: "Call", ownerId: "other", dueAt: null, status: "open" };

test("a manager oversees the agents of their team", () => {
  assert.equal(oversees(manager, agent, teams), true);
});

test("a manager does not oversee another manager in their team", () => {
  assert.equal(oversees(manager, { ...agent, role: "manager" }, teams), false);
});

test("a demoted manager oversees nobody, though the team still lists them", () => {
  assert.equal(oversees({ ...manager, role: "agent" }, agent, teams), false);
});

test("a colleague's task is its id, title, owner, due time and status", () => {
  assert.deepEqual(visibleTask(agent, { ...task, createdBy: "other", notes: "Private", durationMin: 30 }), task);
});

test("a task's creator sees all but its notes and links", () => {
  const given = { ...task, createdBy: agent.id, durationMin: 30 };
  assert.deepEqual(visibleTask(agent, { ...given, notes: "Private", goalId: "g", pipelineItemId: "p" }), given);
});

test("a colleague's tally is not visible at all", () => {
  assert.equal(visibleTask(agent, { ...task, createdBy: "other", isTally: true }), null);
});

test("an agent cannot edit a goal that their manager set", () => {
  assert.equal(canEditGoal(agent, { ownerId: agent.id, createdBy: manager.id }), false);
});
