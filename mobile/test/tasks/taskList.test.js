import { unreachable } from "../fakes/network";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { choose, textsAmong } from "../support/steps";
import { testDevice } from "../support/testDevice";
import { at } from "../support/times";
import { agentWithTask, openTasksTab } from "./taskHelpers";

async function agentWithAWeekOfTasks() {
  const firm = await newFirm();
  await create(firm.agent, "/tasks", { title: "Someday" });
  await create(firm.agent, "/tasks", { title: "Phone block", dueAt: at("2027-01-08 09:00") });
  await create(firm.agent, "/tasks", { title: "Late call", dueAt: at("2027-01-07 23:30") });
  await create(firm.agent, "/tasks", { title: "Send forms", dueAt: at("2027-01-05 10:00") });
  return openTasksTab(firm.agent);
}

test("open tasks are listed under Overdue, their day, or No date", async () => {
  const phone = await agentWithAWeekOfTasks();
  await phone.see("Someday");

  const inOrder = ["Overdue", "Send forms", "Today", "Late call", "Tomorrow", "Phone block", "No date", "Someday"];
  expect([...new Set(textsAmong(phone, inOrder))]).toEqual(inOrder);
});

test("the date filter goes by the phone's own day", async () => {
  const phone = await agentWithAWeekOfTasks();

  await choose(phone, "Date", "Today");
  await phone.see("Late call");

  expect(textsAmong(phone, ["Send forms", "Phone block", "Someday"])).toEqual([]);
});

test("a filter that matches nothing offers the way back", async () => {
  const { phone } = await agentWithTask();
  await choose(phone, "Status", "Cancelled");

  await phone.tap("Show all open tasks");

  expect(await phone.see("Send forms")).toBeOnTheScreen();
});

test("choosing a person lists only their tasks", async () => {
  const { firm, phone } = await agentWithTask();
  await create(firm.colleague, "/tasks", { title: "Book the room" });

  await phone.tap("Person…");
  await phone.tap("Cole Colleague");
  await phone.see("Book the room");

  expect(phone.sees("Send forms")).toBe(false);
});

test("a colleague's done task is listed under Everyone and Done", async () => {
  const { firm, phone } = await agentWithTask();
  await create(firm.colleague, "/tasks", { title: "Book the room", status: "done" });

  await phone.tap("Everyone");
  await choose(phone, "Status", "Done");

  expect(await phone.see("Book the room")).toBeOnTheScreen();
});

test("offline, Everyone shows the last copy and says how old it is", async () => {
  const { firm, phone } = await agentWithTask();
  await create(firm.colleague, "/tasks", { title: "Book the room" });
  await phone.tap("Everyone");
  await phone.see("Book the room");

  phone.goOffline();
  await phone.pullToRefresh();
  await phone.see(/^Saved copy · Today \d\d:\d\d$/);

  expect(phone.sees("Book the room")).toBe(true);
});

test("offline, a list that was never loaded says that it needs a connection", async () => {
  const { phone } = await agentWithTask();

  phone.goOffline();
  await phone.tap("Everyone");

  expect(await phone.see("This needs a connection")).toBeOnTheScreen();
});

test("a phone that lost its signal before the first load does not say that there are no tasks", async () => {
  const device = testDevice();
  device.network.intercept((request, send) =>
    request.url === "/sync" ? Promise.reject(unreachable(request)) : send()
  );
  const phone = await openApp((await newFirm()).agent, device);
  await phone.tap("Tasks");
  await phone.see("Mine");

  expect(textsAmong(phone, ["No open tasks", "This needs a connection"])).toEqual(["This needs a connection"]);
});
