import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addProspect, addWonProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { TODAY } from "../support/times";
import { openPipeline } from "./pipelineHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

const salesAfter = (phone) => savedOn(phone, firm.agent, "/production");

async function startSale(phone) {
  await phone.tap("Add");
  await phone.tap("Record production");
}

async function openAnnuitySale() {
  await create(firm.agent, "/production", { amount: 50000, productType: "Annuity", date: TODAY });
  const phone = await openPipeline(firm.agent);
  await phone.tap("Production");
  await phone.tap("Annuity");
  return phone;
}

test("a sale with no prospect is recorded from the quick menu", async () => {
  const phone = await openApp(firm.agent);
  await startSale(phone);
  await phone.type("Amount", "19.99");
  await phone.tap("Save sale");

  await phone.see("Sale of $19.99 recorded");
  expect(await salesAfter(phone)).toMatchObject([{ amount: 1999, date: TODAY, pipelineItemId: null }]);
});

test("a sale needs an amount", async () => {
  const phone = await openApp(firm.agent);
  await startSale(phone);
  await phone.tap("Save sale");

  await phone.see(/^Enter an amount in USD/);
  expect(await salesAfter(phone)).toEqual([]);
});

test("in euros, 1.250 shows its reading under the field", async () => {
  const phone = await openApp((await newFirm({ currency: "EUR" })).agent);
  await startSale(phone);
  await phone.type("Amount", "1.250");

  expect(await phone.see("Reads as €1,250.00")).toBeVisible();
});

test("amount and count goals follow a sale at once, offline too", async () => {
  const january = { startDate: "2027-01-01", endDate: "2027-01-31" };
  await create(firm.agent, "/goals", { title: "Premium", metric: "productionAmount", target: 500000, ...january });
  await create(firm.agent, "/goals", { title: "Clients", metric: "productionCount", target: 4, ...january });
  const phone = await openApp(firm.agent);
  phone.goOffline();
  await startSale(phone);
  await phone.type("Amount", "2,500");
  await phone.tap("Save sale");

  await phone.see("$2,500 / $5,000");
  expect(phone.sees("1 / 4")).toBe(true);
});

test("the first sale to a won prospect is its win, even from the quick menu", async () => {
  const { id } = await addProspect(firm, { stageId: firm.stages.Won.id });
  const phone = await openApp(firm.agent);
  await startSale(phone);
  await phone.tap("Prospect: None");
  await phone.tap("Harbor Dental");
  await phone.tap("Save sale");

  await phone.see("Sale of $2,500.00 recorded");
  expect(await salesAfter(phone)).toMatchObject([{ id: winProductionId(id) }]);
});

test("a manager's list totals the team's sales and names each prospect and seller", async () => {
  await addWonProspect(firm);
  await create(firm.colleague, "/production", { amount: 50000, date: "2026-12-31" });
  const phone = await openPipeline(firm.manager);
  await phone.tap("Production");

  await phone.see("December 2026");
  expect(phone.texts()).toEqual(expect.arrayContaining(["$3,000.00", "2 sales", "Harbor Dental", "7 Jan · Ana Agent"]));
});

test("a sale is edited from the list", async () => {
  const phone = await openAnnuitySale();
  await phone.type("Amount", "650");
  await phone.tap("Save sale");

  await phone.see("$650.00");
  expect(await salesAfter(phone)).toMatchObject([{ amount: 65000 }]);
});

test("a sale is deleted without a question about what was typed", async () => {
  const phone = await openAnnuitySale();
  await phone.type("Amount", "650");
  await phone.tap("Delete sale");

  await phone.see("No sales yet");
  expect(await salesAfter(phone)).toEqual([]);
});
