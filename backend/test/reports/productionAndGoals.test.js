import assert from "node:assert/strict";
import { test } from "node:test";
import { clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addGoal, addSale } from "../support/records.js";
import { addWeeksGoal, logWork, newReportFirm, reportOf } from "./reportSetup.js";

test("in Denver, production dated 1 March counts in March", async () => {
  const { agent } = await newReportFirm({ timeZone: "America/Denver" });
  clock.time = "2027-03-02T15:00:00.000Z";
  await addSale(agent, { amount: 250_000, date: "2027-03-01" });

  assert.equal((await reportOf(agent, "me", { from: "2027-02-01", to: "2027-02-28" })).production.total, 0);
  assert.equal((await reportOf(agent, "me", { from: "2027-03-01", to: "2027-03-31" })).production.total, 250_000);
});

test("production is split by product type, the largest first", async () => {
  const { agent } = await newReportFirm();
  await addSale(agent, { amount: 100, date: "2027-01-04", productType: "Term life" });
  await addSale(agent, { amount: 200, date: "2027-01-05", productType: "Term life" });
  await addSale(agent, { amount: 900, date: "2027-01-06" });

  assert.deepEqual((await reportOf(agent)).products, [
    { productType: "", total: 900, count: 1 },
    { productType: "Term life", total: 300, count: 2 }
  ]);
});

test("the largest amounts add up exactly", async () => {
  const { agent } = await newReportFirm();
  await addSale(agent, { amount: 100_000_000_000, date: "2027-01-04" });
  await addSale(agent, { amount: 99_999_999_999, date: "2027-01-04" });

  assert.deepEqual((await reportOf(agent)).production, { total: 199_999_999_999, count: 2 });
});

test("a deleted sale does not count", async () => {
  const { agent } = await newReportFirm();
  const sale = await addSale(agent, { amount: 100, date: "2027-01-04" });
  await bodyOf(agent.delete(`/production/${sale.id}`));

  assert.deepEqual((await reportOf(agent)).production, { total: 0, count: 0 });
});

test("a quarter's trend is by week, starting with the part of a week that it holds", async () => {
  const { agent, types } = await newReportFirm();
  await addSale(agent, { amount: 500, date: "2026-12-31" });
  await addSale(agent, { amount: 100, date: "2027-01-03" });
  await logWork(agent, types.Call, "2027-01-04", { times: 2 });

  const { trend } = await reportOf(agent, "me", { from: "2027-01-01", to: "2027-03-31" });
  assert.deepEqual(trend.steps.slice(0, 2), [
    { from: "2027-01-01", to: "2027-01-03", activity: 0, production: 100 },
    { from: "2027-01-04", to: "2027-01-10", activity: 2, production: 0 }
  ]);
});

test("a running month is compared with as many days of the month before", async () => {
  const { agent, types } = await newReportFirm();
  await addSale(agent, { amount: 100, date: "2026-12-14" });
  await addSale(agent, { amount: 900, date: "2026-12-15" });
  await logWork(agent, types.Call, "2026-12-01");

  const { previous } = await reportOf(agent);
  assert.deepEqual(previous, { from: "2026-12-01", to: "2026-12-14", activity: 1, production: 100 });
});

test("goal attainment lists each goal that overlaps the period, counted over its own dates", async () => {
  const { agent, types } = await newReportFirm();
  await addGoal(agent, { title: "Before", startDate: "2026-12-01", endDate: "2026-12-31" });
  await addGoal(agent, { title: "Across", target: 2, startDate: "2026-12-28", endDate: "2027-01-01" });
  await addWeeksGoal(agent, { title: "Running" });
  await logWork(agent, types.Call, "2026-12-29", { times: 2 });

  const { goals } = await reportOf(agent);
  assert.deepEqual(
    goals.map(({ title, actual, target, status }) => ({ title, actual, target, status })),
    [
      { title: "Across", actual: 2, target: 2, status: "achieved" },
      { title: "Running", actual: 0, target: 10, status: "active" }
    ]
  );
});

test("a goal reads as missed from its owner's midnight, before any job has closed it", async () => {
  const { agent } = await newReportFirm();
  await addWeeksGoal(agent);

  clock.time = "2027-01-18T04:59:00.000Z";
  assert.equal((await reportOf(agent)).goals[0].status, "active");
  clock.time = "2027-01-18T05:00:00.000Z";
  assert.equal((await reportOf(agent)).goals[0].status, "missed");
});

test("a deleted goal is not listed", async () => {
  const { agent } = await newReportFirm();
  const goal = await addWeeksGoal(agent);
  await bodyOf(agent.delete(`/goals/${goal.id}`));

  assert.deepEqual((await reportOf(agent)).goals, []);
});
