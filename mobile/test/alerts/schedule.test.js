import { addRecord, editRecord, removeRecord } from "../../src/store/edits/editThunks";
import { signOut } from "../../src/store/session/sessionThunks";
import { newFirm } from "../support/newFirm";
import { addCalls, addCallsGoal } from "../support/records";
import { openStore } from "../support/storePhone";
import { TODAY, todayAt } from "../support/times";
import { deviceWithAccess } from "./alertHelpers";

async function agentWithTaskAtTwo() {
  const firm = await newFirm();
  const phone = await openStore(firm.agent, deviceWithAccess());
  const task = await phone.dispatch(addRecord("tasks", { title: "Review", notes: "Private", dueAt: todayAt("14:00") }));
  await phone.synced();

  async function scheduled(kind) {
    await phone.synced();
    return phone.device.notifications.scheduled(kind).map(({ at, title, body }) => ({ at, title, body }));
  }
  const edit = (changes) => phone.dispatch(editRecord("tasks", task, changes));
  return { firm, phone, task, edit, scheduled };
}

test("a task is scheduled to remind 15 minutes before it is due, without its notes", async () => {
  const { scheduled } = await agentWithTaskAtTwo();

  expect(await scheduled("reminder")).toEqual([{ at: todayAt("13:45"), title: "Review", body: "Due at 14:00" }]);
});

test("a task that is moved while offline reminds at its new time only", async () => {
  const { phone, edit, scheduled } = await agentWithTaskAtTwo();
  phone.goOffline();
  await edit({ dueAt: todayAt("16:00") });

  expect(await scheduled("reminder")).toEqual([{ at: todayAt("15:45"), title: "Review", body: "Due at 16:00" }]);
});

test.each([
  ["done", ({ edit }) => edit({ status: "done", completedAt: todayAt("10:00"), completedOn: "2027-01-07" })],
  ["cancelled", ({ edit }) => edit({ status: "cancelled" })],
  ["deleted", ({ phone, task }) => phone.dispatch(removeRecord("tasks", task))],
  ["reassigned", ({ edit, firm }) => edit({ ownerId: firm.colleague.id })]
])("a task that is %s no longer reminds", async (_, change) => {
  const scene = await agentWithTaskAtTwo();
  await change(scene);

  expect(await scene.scheduled("reminder")).toEqual([]);
});

test("the nearest 50 reminders are scheduled, and the next one as soon as the first has passed", async () => {
  const { phone, scheduled } = await agentWithTaskAtTwo();
  phone.goOffline();
  for (let minute = 10; minute < 60; minute += 1) {
    await phone.dispatch(addRecord("tasks", { title: "Call", dueAt: todayAt(`18:${minute}`) }));
  }
  expect((await scheduled("reminder")).at(-1).body).toBe("Due at 18:58");

  phone.device.clock.set(todayAt("14:01"));
  expect((await scheduled("reminder")).at(-1).body).toBe("Due at 18:59");
});

test("a reminder that the system is late in showing is not cancelled", async () => {
  const { phone, scheduled } = await agentWithTaskAtTwo();
  phone.device.clock.set(todayAt("13:50"));

  expect(await scheduled("reminder")).toHaveLength(1);
});

test("tomorrow's summary is worded again as today's calls come in", async () => {
  const { firm, scheduled } = await agentWithTaskAtTwo();
  await addCallsGoal(firm);
  expect((await scheduled("summary"))[0].body).toBe("No tasks due today, 1 overdue\n10 more calls today");

  await addCalls(firm, 1, TODAY);
  expect((await scheduled("summary"))[0].body).toBe("No tasks due today, 1 overdue\n9 more calls today");
});

test("the summary stays at 08:00 in New York when the clocks change", async () => {
  const { phone, scheduled } = await agentWithTaskAtTwo();
  phone.device.clock.set("2027-03-12T20:00:00Z");

  const [saturday, sunday] = await scheduled("summary");
  expect([saturday.at, sunday.at]).toEqual(["2027-03-13T13:00:00.000Z", "2027-03-14T12:00:00.000Z"]);
});

test("a manager's phone schedules no summary", async () => {
  const phone = await openStore((await newFirm()).manager, deviceWithAccess());

  expect(phone.device.notifications.scheduled("summary")).toEqual([]);
});

test.each(["reminder", "summary"])("muting the %s on another phone cancels it here", async (kind) => {
  const { firm, scheduled } = await agentWithTaskAtTwo();
  await firm.agent.patch("/me", { mutedNotifications: [kind] });

  expect(await scheduled(kind)).toEqual([]);
});

test("signing out cancels the reminders and the summaries", async () => {
  const { phone } = await agentWithTaskAtTwo();
  await phone.dispatch(signOut());

  expect(["reminder", "summary"].flatMap((kind) => phone.device.notifications.scheduled(kind))).toEqual([]);
});

test.each([
  ["13:20", "13:25"],
  ["13:27", "13:30"]
])("a task for 13:30 that reaches the phone at %s reminds at %s", async (arrival, reminder) => {
  const { firm, phone, task, scheduled } = await agentWithTaskAtTwo();
  await firm.manager.patch(`/tasks/${task.id}`, { dueAt: todayAt("13:30") });
  phone.device.clock.set(todayAt(arrival));

  expect(await scheduled("reminder")).toMatchObject([{ at: todayAt(reminder), body: "Due at 13:30" }]);
});

test("a task that has had its reminder gets no second one when the app starts again", async () => {
  const { phone, scheduled } = await agentWithTaskAtTwo();
  phone.device.clock.set(todayAt("13:50"));
  await phone.restart();

  expect(await scheduled("reminder")).toMatchObject([{ at: todayAt("13:45") }]);
});
