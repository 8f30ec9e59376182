import { fireEvent } from "@testing-library/react-native";
import { create } from "../support/newFirm";
import { choose } from "../support/steps";
import { at } from "../support/times";
import { agentWithTask } from "./taskHelpers";

const DONE_ON_TUESDAY = { status: "done", completedAt: at("2027-01-05 16:00"), completedOn: "2027-01-05" };

test.each(["right", "left"])("a swipe to the %s completes a task", async (direction) => {
  const { phone, savedTask } = await agentWithTask();

  await phone.swipe("Send forms", direction);
  await phone.stopSeeing("Send forms");

  expect(await savedTask()).toMatchObject({ status: "done", completedOn: "2027-01-07" });
});

test("the end of a swipe is not also a tap on the row", async () => {
  const { phone } = await agentWithTask();
  const title = await phone.see("Send forms");

  fireEvent(title, "swipeableOpenStartDrag");
  fireEvent.press(title);

  expect(phone.sees("Delete task")).toBe(false);
});

test("a swipe reopens a done task", async () => {
  const { phone, savedTask } = await agentWithTask(DONE_ON_TUESDAY);
  await choose(phone, "Status", "Done");

  await phone.swipe("Send forms");
  await phone.see("Task reopened");

  expect(await savedTask()).toMatchObject({ status: "open", completedAt: null });
});

test("a screen reader completes a task with the row's action", async () => {
  const { phone, savedTask } = await agentWithTask();

  fireEvent(await phone.see("Send forms"), "accessibilityAction", { nativeEvent: { actionName: "toggle" } });
  await phone.see("Task completed");

  expect((await savedTask()).status).toBe("done");
});

test("Undo opens a task that was just completed", async () => {
  const { phone, savedTask } = await agentWithTask();

  await phone.tap("Complete Send forms");
  await phone.tap("Undo");
  await phone.see("Send forms");

  expect((await savedTask()).status).toBe("open");
});

test("undoing a reopening leaves the task counted on the day it was first done", async () => {
  const { phone, savedTask } = await agentWithTask(DONE_ON_TUESDAY);
  await choose(phone, "Status", "Done");

  await phone.tap("Reopen Send forms");
  await phone.tap("Undo");
  await phone.see("Send forms");

  expect(await savedTask()).toMatchObject(DONE_ON_TUESDAY);
});

// A view that renders again gets a new props object, so the same object means that its row was left alone.
test.each(["Mine", "Everyone"])("completing a task under %s renders no other row again", async (owners) => {
  const { firm, phone } = await agentWithTask({ dueAt: at("2027-01-08 10:00") });
  await create(firm.agent, "/tasks", { title: "Call back", dueAt: at("2027-01-08 11:00") });
  await phone.synced();
  await phone.tap(owners);
  await choose(phone, "Status", "Any status");
  const propsOf = async (title) => (await phone.see(title)).props;
  const before = { completed: await propsOf("Send forms"), other: await propsOf("Call back") };

  await phone.tap("Complete Send forms");
  await phone.see("Reopen Send forms");
  await phone.synced();

  expect((await propsOf("Send forms")) === before.completed).toBe(false);
  expect((await propsOf("Call back")) === before.other).toBe(true);
});
