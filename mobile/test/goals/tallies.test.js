import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addCallsGoal } from "../support/records";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

function tallyButtons(phone) {
  return phone.texts().filter((text) => text.startsWith("+1 "));
}

async function tasksOnServer(phone) {
  await phone.synced();
  return (await firm.agent.get("/tasks")).body.items;
}

async function startLoggingCalls(count) {
  const phone = await openApp(firm.agent);
  await phone.longPress("+1 Call");
  await phone.type("How many", count);
  return phone;
}

test("without goals, the organization's first three types are offered", async () => {
  const phone = await openApp(firm.agent);
  expect(tallyButtons(phone)).toEqual(["+1 Call", "+1 Meeting", "+1 Follow-up"]);
});

test("with goals, their types are offered", async () => {
  await addCallsGoal(firm, { activityTypeId: firm.types.Referral.id });
  expect(tallyButtons(await openApp(firm.agent))).toEqual(["+1 Referral"]);
});

test("a tally gives a haptic tick", async () => {
  const phone = await openApp(firm.agent);
  await phone.tap("+1 Meeting");
  await phone.see("Logged 1 meeting");
  expect(phone.device.haptics.felt).toEqual(["tick"]);
});

test("Undo takes a tally back", async () => {
  const phone = await openApp(firm.agent);
  await phone.tap("+1 Call");
  await phone.tap("Undo");
  await phone.stopSeeing("1 call logged");
  expect(await tasksOnServer(phone)).toEqual([]);
});

test("forty tallies show as one line, and not as planned tasks", async () => {
  const phone = await startLoggingCalls("40");
  phone.goOffline();
  await phone.tap("Log activity");
  await phone.see("40 calls logged");
  expect(phone.sees("Nothing is planned for today.")).toBe(true);
});

test("an earlier day's tallies count on that day", async () => {
  const phone = await startLoggingCalls("2");
  await phone.tap("Yesterday");
  await phone.tap("Log activity");
  await phone.see("Logged 2 calls");
  expect((await tasksOnServer(phone)).map((task) => task.completedOn)).toEqual(["2027-01-06", "2027-01-06"]);
});

test("a count past the limit is refused, naming the limit", async () => {
  const phone = await startLoggingCalls("4000");
  await phone.tap("Log activity");
  await phone.see("Enter a whole number from 1 to 200");
  expect(await tasksOnServer(phone)).toEqual([]);
});
