import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addCalls, addCallsGoal } from "../support/records";
import { goalsOf } from "./goalHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

async function openDetail() {
  const phone = await openApp(firm.agent);
  await phone.tap("Calls");
  await phone.see("Linked tasks");
  return phone;
}

async function startsOnServer(phone) {
  await phone.synced();
  return (await goalsOf(firm.agent)).map((goal) => goal.startDate);
}

test("the tiles say what is left in all, today, and in workdays", async () => {
  await addCallsGoal(firm);
  await addCalls(firm, 1, "2027-01-07");
  const phone = await openDetail();
  expect(phone.texts().join()).toContain("To go,9,Still today,4,Workdays left,2");
});

test("completing a linked task moves the goal", async () => {
  const goal = await addCallsGoal(firm);
  await create(firm.agent, "/tasks", { title: "Phone block", goalId: goal.id, activityTypeId: goal.activityTypeId });
  const phone = await openDetail();
  await phone.tap("Complete Phone block");
  expect(await phone.see("1 / 10")).toBeOnTheScreen();
});

test("an agent is offered no way to change a goal that their manager set", async () => {
  await addCallsGoal(firm, { repeat: "week" }, firm.manager);
  const phone = await openDetail();
  expect(["Edit", "Stop repeating", "Archive goal", "Delete goal"].filter((name) => phone.sees(name))).toEqual([]);
});

test("an archived goal moves from Home to Archived", async () => {
  await addCallsGoal(firm);
  const phone = await openDetail();
  await phone.tap("Archive goal");
  await phone.goBack();
  await phone.see("No goal is running");
  await phone.tap("Goals");
  await phone.tap("Archived");
  expect(await phone.see("0 / 10")).toBeOnTheScreen();
});

test("a goal that ended short is listed as missed", async () => {
  await addCallsGoal(firm, { startDate: "2026-12-28", endDate: "2027-01-03" });
  const phone = await openApp(firm.agent);
  await phone.tap("Goals");
  await phone.tap("Ended");
  expect(await phone.see("Missed")).toBeOnTheScreen();
});

test("stopping a goal from repeating removes next week's", async () => {
  await addCallsGoal(firm, { repeat: "week" });
  const phone = await openDetail();
  await phone.tap("Stop repeating");
  await phone.see("This is the goal's last week");
  expect(await startsOnServer(phone)).toEqual(["2027-01-04"]);
});

async function deleteWeeklyGoal(reach) {
  await addCallsGoal(firm, { repeat: "week" });
  const phone = await openDetail();
  await phone.tap("Delete goal");
  await phone.tap(reach);
  await phone.see("Goal deleted");
  return phone;
}

test("deleting only this week keeps the series", async () => {
  expect(await startsOnServer(await deleteWeeklyGoal("Only this week"))).toEqual(["2027-01-11"]);
});

test("deleting this and following weeks ends the series", async () => {
  expect(await startsOnServer(await deleteWeeklyGoal("This and following weeks"))).toEqual([]);
});

test("Undo brings a deleted series back", async () => {
  const phone = await deleteWeeklyGoal("This and following weeks");
  await phone.tap("Undo");
  await phone.see("0 / 10");
  expect(await startsOnServer(phone)).toEqual(["2027-01-04", "2027-01-11"]);
});

test("a goal opens the records behind its figure", async () => {
  await addCallsGoal(firm);
  await addCalls(firm, 2, "2027-01-05");
  const phone = await openDetail();
  await phone.tap(/^Counts:/);
  expect(await phone.see("2 calls logged")).toBeOnTheScreen();
});
