import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addCalls, addCallsGoal } from "../support/records";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

test("Home shows today's number, the ring's figures and the streak", async () => {
  await addCallsGoal(firm);
  await addCalls(firm, 2, "2027-01-06");
  await addCalls(firm, 1, "2027-01-07");
  const phone = await openApp(firm.agent);

  await phone.see("3 more calls today");
  expect(phone.texts()).toEqual(
    expect.arrayContaining(["to finish 10 by Friday", "3 / 10", "42% of time", "2-day streak"])
  );
});

test("once one goal's number is met, the next goal's leads", async () => {
  await addCallsGoal(firm, { target: 2 });
  await addCallsGoal(firm, { title: "Production", metric: "productionAmount", target: 5000_00 });
  const phone = await openApp(firm.agent);

  await phone.tap("+1 Call");

  expect(await phone.see("$2,500 more today")).toBeOnTheScreen();
});

test("figures move at once while offline", async () => {
  await addCallsGoal(firm);
  const phone = await openApp(firm.agent);
  phone.goOffline();

  await phone.tap("+1 Call");

  await phone.see("4 more calls today");
  expect(phone.texts()).toEqual(expect.arrayContaining(["1 / 10", "1-day streak"]));
});

test("Home rolls over at midnight while it is open", async () => {
  await addCallsGoal(firm);
  await create(firm.agent, "/tasks", { title: "Send forms", dueAt: "2027-01-07T20:00:00Z" });
  const phone = await openApp(firm.agent);
  phone.goOffline();
  phone.leave();
  phone.device.clock.set("2027-01-08T04:59:59Z");
  phone.comeBack();

  await phone.see("Friday 8 January");
  expect(phone.texts()).toEqual(expect.arrayContaining(["10 more calls today", "Overdue"]));
});

test("a long backlog does not bury today's tasks", async () => {
  for (let day = 10; day < 20; day++)
    await create(firm.agent, "/tasks", { title: "Old task", dueAt: `2026-12-${day}T20:00:00Z` });
  const phone = await openApp(firm.agent);

  await phone.see("7 more overdue");
  expect(phone.texts().filter((text) => text === "Old task")).toHaveLength(3);
});

test("a manager reads an agent's Home, with nothing to log", async () => {
  await addCallsGoal(firm);
  await addCalls(firm, 2, "2027-01-07");
  const phone = await openApp(firm.manager);

  await phone.tap("Team");
  await phone.tap("Ana Agent");

  await phone.see("3 more calls today");
  expect(phone.sees("+1 Call")).toBe(false);
});
