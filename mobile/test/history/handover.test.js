import { create, newFirm } from "../support/newFirm";
import { addCallsGoal } from "../support/records";
import { openAppAt } from "../support/steps";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

function openHandover() {
  return openAppAt(firm.manager, "Settings", "Your agents", /Ana Agent/, "Hand over open work");
}

async function chooseColleague(phone) {
  await phone.tap("New owner: Choose");
  await phone.tap("Cole Colleague");
}

test("a manager hands a leaver's open tasks and running goals to a colleague in one step", async () => {
  const task = await create(firm.agent, "/tasks", { title: "Send forms" });
  const goal = await addCallsGoal(firm);
  await firm.admin.patch(`/users/${firm.agent.id}`, { active: false });
  const phone = await openHandover();

  await chooseColleague(phone);
  await phone.tap("Move them too");
  await phone.tap("Hand over");

  await phone.see("Handed over to Cole Colleague");
  expect((await firm.colleague.get(`/tasks/${task.id}`)).body.ownerId).toBe(firm.colleague.id);
  expect((await firm.colleague.get(`/goals/${goal.id}`)).body.ownerId).toBe(firm.colleague.id);
});

test("the counts are shown before anything moves", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  await create(firm.agent, "/tasks", { title: "Call back" });
  await addCallsGoal(firm);

  const phone = await openHandover();

  await phone.see("Open work");
  expect(phone.texts().join(" ")).toContain("Tasks 2 Prospects 0 Goals 1");
});

test("a handover with nobody chosen asks who takes over", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  const phone = await openHandover();

  await phone.tap("Hand over");

  expect(await phone.see("Choose who takes over")).toBeOnTheScreen();
});

test("someone with no open work has nothing to hand over", async () => {
  const phone = await openHandover();

  await phone.see("Nothing to hand over");
  expect(phone.sees("Hand over")).toBe(false);
});

test("a slow handover does not close the screen that the manager went back to", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  const phone = await openHandover();
  await chooseColleague(phone);
  const letThrough = phone.device.network.hold();

  await phone.tap("Hand over");
  await phone.goBack();
  letThrough();

  await phone.see("Handed over to Cole Colleague");
  expect(phone.title()).toBe("User");
});
