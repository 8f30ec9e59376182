import { selectChosenCalendarId } from "../../src/store/calendar/calendarSelectors";
import { chooseCalendar } from "../../src/store/calendar/calendarThunks";
import { calendarAccount } from "../fakes/calendar";
import { openStore } from "../support/storePhone";
import { tomorrowAt } from "../support/times";
import {
  addMeeting,
  agentWithMeeting,
  deviceOn,
  editElsewhere,
  editMeeting,
  eventsIn,
  reopen
} from "./calendarHelpers";

const TO_ELEVEN = { dueAt: tomorrowAt("11:00") };

async function twoPhonesOnOneCalendar(fields) {
  const scene = await agentWithMeeting(fields);
  return { ...scene, second: await openStore(scene.agent, deviceOn(scene.account)) };
}

async function reinstallAfter(meanwhile) {
  const scene = await agentWithMeeting();
  await scene.phone.app.stop();
  await meanwhile(scene);
  await openStore(scene.agent, deviceOn(scene.account));
  return scene;
}

test("a second phone on the same calendar, then a move to 11:00, leaves one event at 11:00", async () => {
  const { account, phone, second, task } = await twoPhonesOnOneCalendar();
  await editMeeting(second, task, TO_ELEVEN);
  await phone.synced();

  expect(eventsIn(account)).toEqual(["personal 11:00 Annual review"]);
});

test.each(["2025-06-01T14:00:00.000Z", "2030-06-01T14:00:00.000Z"])(
  "a second phone finds the event of a task as distant as %s",
  async (dueAt) => {
    const { account } = await twoPhonesOnOneCalendar({ dueAt });

    expect(account.events).toHaveLength(1);
  }
);

test("a reinstall moves the event of a task that was moved meanwhile", async () => {
  const { account } = await reinstallAfter(({ manager, task }) => editElsewhere(manager, task, TO_ELEVEN));

  expect(eventsIn(account)).toEqual(["personal 11:00 Annual review"]);
});

test.each([
  ["deleted", ({ manager, task }) => manager.delete(`/tasks/${task.id}`)],
  ["cancelled", ({ manager, task }) => editElsewhere(manager, task, { status: "cancelled" })],
  ["reassigned", ({ manager, task }) => editElsewhere(manager, task, { ownerId: manager.id })]
])("a reinstall removes the event of a task that was %s meanwhile", async (_, meanwhile) => {
  const { account } = await reinstallAfter(meanwhile);

  expect(eventsIn(account)).toEqual([]);
});

test("two phones that each made the event remove the same extra one when their calendars meet", async () => {
  const { account, phone, agent } = await agentWithMeeting();
  const otherCopy = calendarAccount();
  const second = await openStore(agent, deviceOn(otherCopy));
  const [first, other] = [account.events[0], otherCopy.events[0]];
  account.events.push({ ...other, id: "id on the first phone" });
  otherCopy.events.push({ ...first, id: "id on the second phone" });
  await reopen(phone);
  await reopen(second);

  expect(account.events).toHaveLength(1);
  expect(otherCopy.events.map(({ notes }) => notes)).toEqual([account.events[0].notes]);
});

test("a phone leaves alone the event of a task that the other has yet to send", async () => {
  const { account, phone, second } = await twoPhonesOnOneCalendar({ calendarSync: false });
  phone.goOffline();
  await addMeeting(phone, { title: "Unsent" });
  await reopen(second);

  expect(eventsIn(account)).toEqual(["personal 10:00 Unsent"]);
});

test("a phone that has not heard that sync was turned on leaves the new event alone", async () => {
  const { account, phone, second, task } = await twoPhonesOnOneCalendar({ calendarSync: false });
  second.goOffline();
  await editMeeting(phone, task, { calendarSync: true });
  await reopen(second);

  expect(eventsIn(account)).toEqual(["personal 10:00 Annual review"]);
});

test("two phones that chose different calendars do not pass an event to and fro", async () => {
  const { account, phone, second, task } = await twoPhonesOnOneCalendar();
  await phone.dispatch(chooseCalendar("work"));
  await phone.synced();
  await editMeeting(second, task, TO_ELEVEN);
  await reopen(second);

  expect(eventsIn(account)).toEqual(["work 11:00 Annual review"]);
});

test("a new phone starts with the calendar that holds the user's events", async () => {
  const { account, phone, agent } = await agentWithMeeting();
  await phone.dispatch(chooseCalendar("work"));
  await phone.synced();
  const second = await openStore(agent, deviceOn(account));

  expect(second.select(selectChosenCalendarId)).toBe("work");
});
