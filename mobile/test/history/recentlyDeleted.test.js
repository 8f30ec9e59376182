import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

let firm, taskPath, phone;

beforeEach(async () => {
  firm = await newFirm();
  const task = await create(firm.agent, "/tasks", { title: "Send forms" });
  taskPath = `/tasks/${task.id}`;
  await firm.manager.delete(taskPath);

  phone = await openApp(firm.agent);
  await phone.tap("Settings");
  await phone.tap("Recently deleted");
  await phone.see("Send forms");
});

test("a deleted task says who deleted it and how long is left to restore it", () => {
  expect(phone.sees("Your task, deleted by Max Manager")).toBe(true);
  expect(phone.sees("30 days left")).toBe(true);
});

test("a task restored offline leaves the list at once, and is back on the server after reconnecting", async () => {
  phone.goOffline();
  await phone.tap("Restore Send forms");
  await phone.see("Nothing to restore");

  phone.goOnline();
  await phone.synced();

  expect((await firm.agent.get(taskPath)).status).toBe(200);
});

test("a restore can be undone", async () => {
  await phone.tap("Restore Send forms");
  await phone.tap("Undo");
  await phone.see("Send forms");
  await phone.synced();

  expect((await firm.agent.get(taskPath)).status).toBe(404);
});

test("the list can be narrowed to one kind of record", async () => {
  await phone.tap("Sales");

  await phone.see("No deleted sales");
  expect(phone.sees("Send forms")).toBe(false);
});
