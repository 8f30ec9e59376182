import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { itemsOf, newKey, pull } from "../support/records.js";
import { newPipelineFirm, TODAY } from "./pipelineSetup.js";

let firm;

beforeEach(async () => (firm = await newPipelineFirm()));

const USD_CAP = 100_000_000_000;

async function amountsListed(params) {
  return (await itemsOf(firm.agent, "/production", params)).map((sale) => sale.amount);
}

async function syncedGoalStatus() {
  return (await pull(firm.agent)).changes.goals[0].status;
}

function addJanuaryGoal(metric, target) {
  const goal = { title: "January", metric, target, startDate: "2027-01-01", endDate: "2027-01-31" };
  return bodyOf(firm.agent.post("/goals", goal));
}

test("the largest amount is stored exactly", async () => {
  assert.equal((await firm.addSale({ amount: USD_CAP })).amount, USD_CAP);
});

for (const amount of [USD_CAP + 1, -5, 19.99, "1999", null]) {
  test(`an amount of ${JSON.stringify(amount)} is refused`, async () => {
    const { status, body } = await firm.agent.post("/production", { amount, date: TODAY });

    assert.deepEqual([status, Object.keys(body.fields)], [400, ["amount"]]);
  });
}

test("a sale that is sent again after a lost answer is one record", async () => {
  const sale = { id: randomUUID(), amount: 250000, date: TODAY };
  const headers = newKey();
  await firm.agent.post("/production", sale, headers);
  await firm.agent.post("/production", sale, headers);

  assert.deepEqual(await amountsListed(), [250000]);
});

test("in Denver, production dated 1 March is listed in March", async () => {
  firm = await newPipelineFirm({ timeZone: "America/Denver" });
  const sale = await firm.addSale({ date: "2027-03-01" });

  assert.equal(sale.date, "2027-03-01");
  assert.deepEqual(await amountsListed({ from: "2027-03-01", to: "2027-03-31" }), [sale.amount]);
  assert.deepEqual(await amountsListed({ from: "2027-02-01", to: "2027-02-28" }), []);
});

test("sales are listed newest first, with a total that covers every page", async () => {
  await firm.addSale({ amount: 100, date: "2027-01-04" });
  await firm.addSale({ amount: 200, date: "2027-01-05" });

  const { items, total, count, next } = await bodyOf(firm.agent.get("/production?limit=1"));
  assert.deepEqual([items[0].amount, total, count], [200, 300, 2]);
  assert.deepEqual(await amountsListed({ after: next }), [100]);
});

test("an empty product type lists the sales that have none", async () => {
  await firm.addSale({ amount: 100 });
  await firm.addSale({ amount: 200, productType: "Annuity" });

  assert.deepEqual(await amountsListed({ productType: "" }), [100]);
});

test("a sale that reaches an amount goal marks it achieved", async () => {
  await addJanuaryGoal("productionAmount", 250000);
  await firm.addSale({ amount: 250000 });

  assert.equal(await syncedGoalStatus(), "achieved");
});

test("moving a sale out of a goal's dates takes the achievement back", async () => {
  await addJanuaryGoal("productionCount", 1);
  const sale = await firm.addSale();
  await firm.agent.patch(`/production/${sale.id}`, { date: "2026-12-31" });

  assert.equal(await syncedGoalStatus(), "active");
});

test("deleting a sale takes the achievement back", async () => {
  await addJanuaryGoal("productionCount", 1);
  const sale = await firm.addSale();
  await firm.agent.delete(`/production/${sale.id}`);

  assert.equal(await syncedGoalStatus(), "active");
});
