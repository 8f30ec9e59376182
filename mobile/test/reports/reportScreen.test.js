import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addActivityGoal, addDoneTask } from "../support/records";
import { textsAfter } from "../support/steps";
import { openReports, rowsOf } from "./reportHelpers";

async function firmWithSales() {
  const firm = await newFirm();
  await create(firm.agent, "/production", { amount: 100_000, date: "2027-01-04", productType: "Annuity" });
  await create(firm.agent, "/production", { amount: 20_000, date: "2027-01-05" });
  await create(firm.agent, "/production", { amount: 80_000, date: "2026-12-07" });
  await create(firm.colleague, "/production", { amount: 300_000, date: "2027-01-06" });
  return firm;
}

test("an empty period shows zeros and says that there was no activity", async () => {
  const phone = await openReports((await newFirm()).agent);

  expect(phone.texts()).toEqual(expect.arrayContaining(["$0.00", "No activity in this period"]));
  expect(textsAfter(phone, "Call")).toEqual(["0"]);
});

test("a stage that no prospect reached shows a dash", async () => {
  const { agent, stages } = await newFirm();
  await create(agent, "/pipeline-items", { prospectName: "Harbor Dental", stageId: stages.New.id });
  const phone = await openReports(agent);

  expect(textsAfter(phone, "New", 4)).toEqual(["0/1", "0%", "Contacted", "–"]);
});

test("Home, the report and the PDF all leave Sunday's calls out of Monday's week", async () => {
  const { agent, types } = await newFirm();
  await addActivityGoal(agent, { activityTypeId: types.Call.id });
  for (const date of [3, 3, 3, 4, 4, 4, 4]) await addDoneTask(agent, types.Call, `2027-01-0${date}`);
  const phone = await openApp(agent);
  await phone.see("4 / 10");

  await phone.tap("Reports");
  await phone.tap("Week");
  await phone.tap("Export PDF");

  expect(textsAfter(phone, "Call")).toEqual(["4"]);
  expect(rowsOf(phone.device.documents.shared[0].html)).toContain("Call | 4");
});

test("production is compared with the same days of the month before", async () => {
  const phone = await openReports((await firmWithSales()).agent);

  expect(textsAfter(phone, "$1,200.00")).toEqual(["Up 50% on 1–7 Dec"]);
});

test("the stepper goes back a quarter and forward again", async () => {
  const phone = await openReports((await firmWithSales()).agent);
  await phone.tap("Quarter");

  await phone.tap("Previous period");
  await phone.see("$800.00");
  expect(phone.sees("Q4 2026")).toBe(true);

  await phone.tap("Next period");
  await phone.see("$1,200.00");
});

async function askForCustomPeriod(phone, field, date) {
  await phone.tap("Custom");
  await phone.tap(new RegExp(`^${field}:`));
  await phone.pick(date);
  await phone.tap("Show report");
}

test("a custom period counts its own days", async () => {
  const phone = await openReports((await firmWithSales()).agent);
  await askForCustomPeriod(phone, "From", new Date(2027, 0, 5));

  await phone.see("$200.00");
  expect(phone.sees("5–31 Jan")).toBe(true);
});

test("a custom period that ends before it starts is refused in its dialog", async () => {
  const phone = await openReports((await newFirm()).agent);
  await askForCustomPeriod(phone, "To", new Date(2026, 11, 31));

  expect(await phone.see("The end date must be on or after the start date")).toBeOnTheScreen();
});

test("calls are reported as dials, conversations and bookings", async () => {
  const { agent, types } = await newFirm();
  for (const outcome of ["booked", "spoke", "noAnswer"])
    await addDoneTask(agent, types.Call, "2027-01-05", { outcome });
  const phone = await openReports(agent);

  expect(textsAfter(phone, "Dials", 5)).toEqual(["3", "Conversations", "2", "Bookings", "1"]);
});

test("a team's activity figure opens the tasks that add up to it", async () => {
  const { manager, agent, colleague, types } = await newFirm();
  await addDoneTask(agent, types.Call, "2027-01-05", { title: "Ring the dentist" });
  await addDoneTask(agent, types.Call, "2026-12-31", { title: "Ring last year" });
  await addDoneTask(manager, types.Call, "2027-01-05", { title: "Ring as the manager" });
  await addDoneTask(colleague, types.Call, "2027-01-06", { isTally: true });
  const phone = await openReports(manager);
  expect(textsAfter(phone, "Call")).toEqual(["2"]);

  await phone.tap("Call");
  await phone.see("1 call logged");
  expect(phone.texts().filter((text) => text.startsWith("Ring"))).toEqual(["Ring the dentist"]);
});

test.each([
  ["an agent's own sales with no product type", "agent", "No product type", ["$200.00", "1 sale · Ana Agent"]],
  ["a team's sales with no product type", "manager", "No product type", ["$3,200.00", "2 sales"]],
  ["a team's total", "manager", "Production: $4,200.00", ["$4,200.00", "3 sales"]]
])("the figure for %s opens the sales that add up to it", async (_, reader, figure, [total, count]) => {
  const phone = await openReports((await firmWithSales())[reader]);
  await phone.tap(figure);

  await phone.see(count);
  expect(textsAfter(phone, total)).toEqual([count]);
});

test("a manager ranks the agents by the figure of their choice", async () => {
  const phone = await openReports((await firmWithSales()).manager);
  expect(textsAfter(phone, "By agent", 5)).toEqual(["Production", "Cole Colleague", "$3,000", "Ana Agent", "$1,200"]);

  await phone.tap("Rank agents by: Production");
  await phone.tap("Sales");
  expect(textsAfter(phone, "By agent", 5)).toEqual(["Sales", "Ana Agent", "2", "Cole Colleague", "1"]);
});

test("an agent's row opens that agent's report", async () => {
  const phone = await openReports((await firmWithSales()).manager);
  await phone.tap("Ana Agent");

  await phone.see("$1,200.00");
  expect(phone.sees("Report for: Ana Agent")).toBe(true);
});

test("an agent is offered no other scope", async () => {
  const phone = await openReports((await newFirm()).agent);

  expect(phone.sees(/^Report for/)).toBe(false);
});

test("a task completed offline is in the report once the phone is back", async () => {
  const { agent } = await newFirm();
  await create(agent, "/tasks", { title: "Send forms", dueAt: "2027-01-07T20:00:00.000Z" });
  const phone = await openApp(agent);
  phone.goOffline();
  await phone.tap("Complete Send forms");
  await phone.tap("Reports");
  await phone.see("Try again");

  phone.goOnline();
  expect(await phone.see(/1 of 1 tasks done/)).toBeOnTheScreen();
});

test("started offline, the last copy of the report shows with its time", async () => {
  const phone = await openReports((await firmWithSales()).agent);
  phone.goOffline();
  await phone.restart();
  await phone.tap("Reports");

  await phone.see(/^Saved copy · Today \d\d:\d\d$/);
  expect(phone.sees("$1,200.00")).toBe(true);
});

test("an outcome's figure opens each of its calls, by prospect", async () => {
  const { agent, types, stages } = await newFirm();
  const { id } = await create(agent, "/pipeline-items", { prospectName: "Harbor Dental", stageId: stages.New.id });
  await addDoneTask(agent, types.Call, "2027-01-05", { isTally: true, outcome: "spoke", pipelineItemId: id });
  const phone = await openReports(agent);
  await phone.tap("Spoke");

  await phone.see("09:00 · Spoke · Harbor Dental");
  expect(phone.sees("Reopen Call")).toBe(false);
});
