import { chooseCalendar } from "../../src/store/calendar/calendarThunks";
import { addRecord, editRecord, removeRecord } from "../../src/store/edits/editThunks";
import { pagePulled } from "../../src/store/records/recordsSlice";
import { selectEndReason } from "../../src/store/session/sessionSlice";
import { signIn, signOut } from "../../src/store/session/sessionThunks";
import { eventually } from "../support/eventually";
import { tomorrowAt } from "../support/times";
import { addMeeting, agentWithMeeting, editElsewhere, editMeeting, eventsIn, MEETING, reopen } from "./calendarHelpers";

const AT_TEN = "personal 10:00 Annual review";
const AT_ELEVEN = "personal 11:00 Annual review";
const doneNow = () => ({ status: "done", completedAt: new Date().toISOString(), completedOn: "2027-01-07" });

test("an event has the task's title, times and id, and none of its notes", async () => {
  const { account, task } = await agentWithMeeting({ notes: "Ask about the inheritance" });

  expect(account.events).toMatchObject([
    {
      title: "Annual review",
      startDate: tomorrowAt("10:00"),
      endDate: tomorrowAt("11:00"),
      notes: expect.stringContaining(task.id)
    }
  ]);
  expect(JSON.stringify(account.events)).not.toContain("inheritance");
});

test("a task given to a colleague stays out of the giver's calendar", async () => {
  const { account, phone, colleague } = await agentWithMeeting();
  await addMeeting(phone, { title: "Theirs", ownerId: colleague.id });

  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test("the event follows at the next sync when a manager moves the task", async () => {
  const { account, phone, manager, task } = await agentWithMeeting();
  await editElsewhere(manager, task, { dueAt: tomorrowAt("11:00") });
  await phone.synced();

  expect(eventsIn(account)).toEqual([AT_ELEVEN]);
});

test("a background sync moves the event before the app is suspended again", async () => {
  const { account, phone, manager, task } = await agentWithMeeting();
  phone.leave();
  await editElsewhere(manager, task, { dueAt: tomorrowAt("11:00") });
  await phone.device.backgroundSync.wake();

  expect(eventsIn(account)).toEqual([AT_ELEVEN]);
});

test("a task completed twice has one tick, and none once reopened", async () => {
  const { account, phone, manager, task } = await agentWithMeeting();

  await editMeeting(phone, task, doneNow());
  await editElsewhere(manager, task, doneNow());
  await phone.synced();
  expect(eventsIn(account)).toEqual(["personal 10:00 ✓ Annual review"]);

  await editMeeting(phone, task, { status: "open", completedAt: null, completedOn: null });
  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test.each([
  ["the task is cancelled", ({ phone, task }) => editMeeting(phone, task, { status: "cancelled" })],
  ["the task is deleted", ({ phone, task }) => phone.dispatch(removeRecord("tasks", task))],
  ["the task is reassigned", ({ manager, colleague, task }) => editElsewhere(manager, task, { ownerId: colleague.id })],
  ["its due time is removed", ({ phone, task }) => editMeeting(phone, task, { dueAt: null })],
  ["its sync is turned off", ({ phone, task }) => editMeeting(phone, task, { calendarSync: false })]
])("the event is removed when %s", async (_, change) => {
  const scene = await agentWithMeeting();
  await change(scene);
  await scene.phone.synced();

  expect(eventsIn(scene.account)).toEqual([]);
});

test("an event deleted outside the app stays deleted until the task's next edit", async () => {
  const { account, phone, task } = await agentWithMeeting();
  account.events = [];

  await phone.restart();
  await phone.synced();
  expect(eventsIn(account)).toEqual([]);

  await editMeeting(phone, task, { notes: "Bring the forms" });
  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test("an event deleted outside the app stays deleted after a new sign-in", async () => {
  const { account, phone, agent } = await agentWithMeeting();
  account.events = [];

  await phone.dispatch(signOut());
  await phone.dispatch(signIn({ email: agent.email, password: agent.password }));
  await phone.synced();

  expect(eventsIn(account)).toEqual([]);
});

test("the place, alert and note that the user gave an event survive an edit of the task", async () => {
  const { account, phone, task } = await agentWithMeeting();
  const [event] = account.events;
  const additions = { location: "12 Harbor Street", alarms: [{ relativeOffset: -60 }] };
  Object.assign(event, additions, { notes: `Park at the back\n${event.notes}` });
  await editMeeting(phone, task, { dueAt: tomorrowAt("11:00") });

  expect(account.events).toMatchObject([{ ...additions, notes: expect.stringContaining("Park at the back") }]);
});

test("edits made while the calendar is still writing leave one event, at the last time", async () => {
  const { account, phone } = await agentWithMeeting({ calendarSync: false });
  const { calendar } = phone.device;
  const { createEvent } = calendar;
  let finishWriting;
  const written = new Promise((resolve) => (finishWriting = resolve));
  calendar.createEvent = (...args) => written.then(() => createEvent(...args));

  const task = await phone.dispatch(addRecord("tasks", MEETING));
  await phone.dispatch(editRecord("tasks", task, { dueAt: tomorrowAt("10:30") }));
  await phone.dispatch(editRecord("tasks", task, { dueAt: tomorrowAt("11:00") }));
  finishWriting();
  await phone.synced();

  expect(eventsIn(account)).toEqual([AT_ELEVEN]);
});

test("a task that is not synced asks nothing of the calendar", async () => {
  const { phone } = await agentWithMeeting();
  const reads = ["listEvents", "findEvent"].map((name) => jest.spyOn(phone.device.calendar, name));
  await addMeeting(phone, { calendarSync: false });

  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test("no event is touched while the cache is still loading", async () => {
  const { account, phone } = await agentWithMeeting();
  const { keyValue } = phone.device;
  await keyValue.multiRemove((await keyValue.getAllKeys()).filter((key) => key.includes("/cache/")));
  phone.goOffline();
  await phone.restart();
  await phone.synced();

  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test("no event is touched while the cache is being rebuilt", async () => {
  const { account, phone } = await agentWithMeeting();
  phone.goOffline();
  phone.dispatch(pagePulled({ reset: true, changes: {}, removed: {}, cursor: "first page", more: true }));
  await reopen(phone);

  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test("changing the calendar from Personal to Work moves all three events", async () => {
  const { account, phone } = await agentWithMeeting();
  await addMeeting(phone, { dueAt: "2025-06-01T14:00:00.000Z" });
  await addMeeting(phone, { dueAt: "2030-06-01T14:00:00.000Z" });
  await phone.dispatch(chooseCalendar("work"));
  await phone.synced();

  expect(account.events.map((event) => event.calendarId)).toEqual(["work", "work", "work"]);
});

test("an appointment that has taken over the event's id is left alone", async () => {
  const { account, phone, task } = await agentWithMeeting();
  Object.assign(account.events[0], { title: "Dentist", notes: "" });
  await editMeeting(phone, task, { status: "cancelled" });

  expect(eventsIn(account)).toEqual(["personal 10:00 Dentist"]);
});

test("events outlast a sign-out and another user's sign-in on the same phone", async () => {
  const { account, phone, colleague } = await agentWithMeeting();
  await phone.dispatch(signOut());
  await phone.dispatch(signIn({ email: colleague.email, password: colleague.password }));
  await phone.synced();

  expect(eventsIn(account)).toEqual([AT_TEN]);
});

test("a leaver's phone removes their events and no other appointment", async () => {
  const { account, phone, admin, agent } = await agentWithMeeting();
  account.events.push({ ...account.events[0], id: "own", title: "Dentist", notes: "" });
  await admin.patch(`/users/${agent.id}`, { active: false });
  await phone.synced();
  await eventually(() => expect(phone.select(selectEndReason)).toBe("deactivated"));

  expect(eventsIn(account)).toEqual(["personal 10:00 Dentist"]);
});
