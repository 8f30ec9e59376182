import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "@fieldpace/rules/days";
import { sumOf } from "@fieldpace/rules/rows";
import { CALL_OUTCOMES } from "@fieldpace/rules/validation/task";
import fc from "fast-check";
import { bodyOf } from "../support/firm.js";
import { addSale, addTask } from "../support/records.js";
import { DECEMBER, logWork, newReportFirm, reportOf, walkProspect } from "./reportSetup.js";

const anyDay = fc.nat(30).map((offset) => addDays("2026-12-14", offset));
const anyPeriod = fc.tuple(anyDay, fc.nat(60)).map(([from, length]) => ({ from, to: addDays(from, length) }));
const several = (item) => fc.array(item, { minLength: 2, maxLength: 5 });

const anyAgentsWork = fc.record({
  timeZone: fc.constantFrom("America/Los_Angeles", "Europe/London", "Pacific/Auckland"),
  calls: several(fc.record({ day: anyDay, dueOn: anyDay, outcome: fc.constantFrom(null, ...CALL_OUTCOMES) })),
  sales: several(fc.record({ day: anyDay, amount: fc.nat(), productType: fc.constantFrom("", "Annuity") })),
  prospects: several(
    fc.record({ day: anyDay, path: several(fc.constantFrom("New", "Contacted", "Proposal", "Won", "Lost")) })
  )
});

async function addAgentWith({ addUser, team, types, stages }, { timeZone, calls, sales, prospects }) {
  const agent = await addUser({ teamId: team.id, timeZone });
  for (const { day, dueOn, outcome } of calls) {
    await logWork(agent, types.Call, day, { outcome, dueAt: `${dueOn}T12:00:00.000Z` });
  }
  for (const { day, amount, productType } of sales) await addSale(agent, { amount, date: day, productType });
  const stageNamed = (name) => stages[name];
  for (const { day, path } of prospects) await walkProspect(agent, path.map(stageNamed), `${day}T12:00:00.000Z`);
  return agent;
}

// Every number in a report or in one of its agents' rows, in a fixed order.
function numbersOf({ activity, calls, tasks, production, conversion }) {
  const within = (value) => (typeof value === "object" ? Object.values(value).flatMap(within) : [value]);
  return within([activity, calls, tasks, production, conversion]).filter((value) => typeof value === "number");
}

function addUp(reports) {
  return reports.map(numbersOf).reduce((sums, numbers) => sums.map((sum, index) => sum + numbers[index]));
}

test("a team's totals equal the sum of its rows, and the sum of its agents' own reports", async () => {
  const property = fc.asyncProperty(
    fc.tuple(anyAgentsWork, anyAgentsWork),
    several(anyPeriod),
    async (work, periods) => {
      const firm = await newReportFirm();
      const agents = await Promise.all(work.map((agentsWork) => addAgentWith(firm, agentsWork)));

      for (const period of periods) {
        const teamReport = await reportOf(firm.manager, "team", period);
        const ownReports = await Promise.all(agents.map((agent) => reportOf(agent, "me", period)));
        assert.deepEqual(numbersOf(teamReport), addUp(teamReport.agents));
        assert.deepEqual(numbersOf(teamReport), addUp(ownReports));
      }
    }
  );
  await fc.assert(property, { seed: 20270114, numRuns: 6, endOnFailure: true });
});

test("the trend and the product types add up to the totals", async () => {
  const property = fc.asyncProperty(anyAgentsWork, several(anyPeriod), async (work, periods) => {
    const agent = await addAgentWith(await newReportFirm(), work);

    for (const period of periods) {
      const { activity, production, products, trend } = await reportOf(agent, "me", period);
      assert.equal(sumOf(trend.steps, "activity"), sumOf(activity, "count"));
      assert.equal(sumOf(trend.steps, "production"), production.total);
      assert.equal(sumOf(products, "total"), production.total);
    }
  });
  await fc.assert(property, { seed: 20270114, numRuns: 4, endOnFailure: true });
});

test("a deactivated agent keeps their row only where they have records in the period", async () => {
  const { admin, manager, agent } = await newReportFirm();
  await addSale(agent, { amount: 100, date: "2026-12-10" });
  await bodyOf(admin.patch(`/users/${agent.id}`, { active: false }));
  const namesIn = (report) => report.agents.map((row) => row.name);

  assert.deepEqual(namesIn(await reportOf(manager, "team", DECEMBER)), ["Ana Agent", "Cole Colleague"]);
  assert.deepEqual(namesIn(await reportOf(manager, "team")), ["Cole Colleague"]);
});

test("last month's activity, production and conversion are the same after a handover", async () => {
  const { admin, manager, agent, colleague, stages, types } = await newReportFirm();
  const prospect = await walkProspect(
    agent,
    [stages.New, stages.Proposal, stages.Contacted],
    "2026-12-10T15:00:00.000Z"
  );
  await logWork(agent, types.Call, "2026-12-10", { pipelineItemId: prospect.id, outcome: "booked" });
  await addTask(agent, { dueAt: "2026-12-11T15:00:00.000Z" });
  await addSale(agent, { amount: 250_000, date: "2026-12-12", pipelineItemId: prospect.id });

  async function pastFigures() {
    const report = await reportOf(manager, "team", DECEMBER);
    return [report, ...report.agents].map(({ name, activity, production, conversion }) => [
      name,
      activity,
      production,
      conversion
    ]);
  }
  const before = await pastFigures();
  await bodyOf(admin.patch(`/users/${agent.id}`, { active: false }));
  await bodyOf(manager.post(`/users/${agent.id}/handover`, { newOwnerId: colleague.id, goals: "move" }));

  assert.equal((await bodyOf(manager.get(`/pipeline-items/${prospect.id}`))).ownerId, colleague.id);
  assert.deepEqual(await pastFigures(), before);
});
