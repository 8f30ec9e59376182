import assert from "node:assert/strict";
import { test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { addWeeksGoal, logWork, newReportFirm } from "./reportSetup.js";

async function peopleSeenBy(leader) {
  return (await bodyOf(leader.get("/team-overview"))).people;
}

async function rowOf({ manager, agent }) {
  return (await peopleSeenBy(manager)).find((person) => person.userId === agent.id);
}

test("attainment is the mean percent of the running goals, each capped at 100", async () => {
  const firm = await newReportFirm();
  await addWeeksGoal(firm.agent, { target: 1 });
  await addWeeksGoal(firm.agent, { target: 10 });
  await logWork(firm.agent, firm.types.Call, "2027-01-13", { times: 2 });

  const { attainment, goalCount, onPaceCount } = await rowOf(firm);
  assert.deepEqual({ attainment, goalCount, onPaceCount }, { attainment: 60, goalCount: 2, onPaceCount: 1 });
});

test("ended, future, archived and deleted goals are not running", async () => {
  const firm = await newReportFirm();
  await addWeeksGoal(firm.agent, { endDate: "2027-01-13" });
  await addWeeksGoal(firm.agent, { startDate: "2027-01-15" });
  await addWeeksGoal(firm.agent, { status: "archived" });
  await bodyOf(firm.agent.delete(`/goals/${(await addWeeksGoal(firm.agent)).id}`));

  const { attainment, goalCount } = await rowOf(firm);
  assert.deepEqual({ attainment, goalCount }, { attainment: null, goalCount: 0 });
});

test("last activity is the latest done task that is not deleted", async () => {
  const firm = await newReportFirm();
  await logWork(firm.agent, firm.types.Call, "2027-01-12", { completedAt: "2027-01-12T20:00:00.000Z" });
  await logWork(firm.agent, firm.types.Call, "2027-01-12");
  const [undone] = await logWork(firm.agent, firm.types.Call, "2027-01-13");
  await bodyOf(firm.agent.delete(`/tasks/${undone.id}`));

  assert.equal((await rowOf(firm)).lastActiveAt, "2027-01-12T20:00:00.000Z");
});

test("those who need attention come first", async () => {
  const { manager, colleague } = await newReportFirm();
  await addWeeksGoal(colleague);

  const people = await peopleSeenBy(manager);
  assert.deepEqual(
    people.map(({ name, needsAttention }) => [name, needsAttention]),
    [
      ["Cole Colleague", true],
      ["Ana Agent", false]
    ]
  );
});

test("a deactivated agent leaves the overview", async () => {
  const firm = await newReportFirm();
  await bodyOf(firm.admin.patch(`/users/${firm.agent.id}`, { active: false }));

  assert.equal(await rowOf(firm), undefined);
});
