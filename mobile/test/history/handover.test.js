import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

const CALLS = { title: "Calls", metric: "activityCount", target: 10, startDate: "2027-01-04", endDate: "2027-01-10" };

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

async function openHandover() {
  const phone = await openApp(firm.manager);
  for (const name of ["Settings", "Your agents", /Ana Agent/, "Hand over open work"]) await phone.tap(name);
  return phone;
}

async function chooseColleague(phone) {
  await phone.tap("New owner: Choose");
  await phone.tap("Cole Colleague");
}

test("a manager hands a leaver's open tasks and running goals to a colleague in one step", async () => {
  const task = await create(firm.agent, "/tasks", { title: "Send forms" });
  const goal = await create(firm.agent, "/goals", CALLS);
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
  await create(firm.agent, "/goals", CALLS);

  const phone = await openHandover();

  await phone.see("Open work");
  expect(phone.texts().join(" ")).toContain("Tasks 2 Prospects 0 Goals 1");
});

test("a handover with nobody chosen asks who takes over", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  const phone = await openHandover();

  await phone.tap("Hand over");

  expect(await phone.see("Choose who takes over")).toBeTruthy();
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
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  phone.device.network.intercept((request, send) => held.then(send));

  await phone.tap("Hand over");
  await phone.goBack();
  letThrough();

  await phone.see("Handed over to Cole Colleague");
  expect(phone.title()).toBe("User");
});
