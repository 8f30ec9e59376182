import { newFirm } from "../support/newFirm";
import { addCallsGoal } from "../support/records";
import { openAppAt } from "../support/steps";
import { goalsOf } from "./goalHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

async function saveWithTarget(phone, target) {
  await phone.type("Target", target);
  await phone.tap("Save goal");
}

async function savedGoals(phone) {
  await phone.stopSeeing("Save goal");
  await phone.synced();
  return goalsOf(firm.agent);
}

test("a money target is typed in major units", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal", "Production");
  await saveWithTarget(phone, "5000");
  expect(await savedGoals(phone)).toMatchObject([{ metric: "productionAmount", target: 5000_00 }]);
});

test("the title follows the activity type", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal", "Meeting", "Referral");
  await saveWithTarget(phone, "8");
  expect(await savedGoals(phone)).toMatchObject([{ title: "Referrals", activityTypeId: firm.types.Referral.id }]);
});

test("a typed title stays when the measure changes", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal");
  await phone.type("Title", "Spring push");
  await phone.tap("Sales");
  await saveWithTarget(phone, "8");
  expect(await savedGoals(phone)).toMatchObject([{ title: "Spring push", metric: "productionCount" }]);
});

test("choosing a repeat moves the dates to a whole period of it", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal", "Quarterly");
  await saveWithTarget(phone, "900");
  expect((await savedGoals(phone))[0]).toMatchObject({ startDate: "2027-01-01", endDate: "2027-03-31" });
});

test("a target of zero is refused beside its field", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal");
  await saveWithTarget(phone, "0");
  expect(await phone.see("Enter a whole number of at least 1")).toBeOnTheScreen();
});

test("an end before the start is refused beside its field", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal", /^End:/);
  await phone.pick(new Date(2027, 0, 2));
  await saveWithTarget(phone, "10");
  expect(await phone.see("The end date must be on or after the start date")).toBeOnTheScreen();
});

test("a repeating goal that is set offline starts its series on reconnecting", async () => {
  const phone = await openAppAt(firm.agent, "Create your first goal", "Weekly");
  phone.goOffline();
  await saveWithTarget(phone, "10");
  await phone.see("0 / 10");
  phone.goOnline();
  expect(await savedGoals(phone)).toMatchObject([{ startDate: "2027-01-04" }, { startDate: "2027-01-11" }]);
});

test.each([
  ["This and following weeks", [20, 20]],
  ["Only this week", [20, 10]]
])('a new target for "%s" leaves the targets %j', async (reach, targets) => {
  await addCallsGoal(firm, { repeat: "week" });
  const phone = await openAppAt(firm.agent, "Calls", "Edit", reach);
  await saveWithTarget(phone, "20");
  expect((await savedGoals(phone)).map((goal) => goal.target)).toEqual(targets);
});

test("a manager changes an agent's goal from their own Goals tab", async () => {
  await addCallsGoal(firm);
  const phone = await openAppAt(firm.manager, "Goals", "Calls", "Edit");
  await saveWithTarget(phone, "30");
  expect(await savedGoals(phone)).toMatchObject([{ target: 30 }]);
});
