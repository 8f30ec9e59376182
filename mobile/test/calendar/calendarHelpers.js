import dayjs from "dayjs";
import { addRecord } from "../../src/store/edits/editThunks";
import fakeCalendar, { calendarAccount } from "../fakes/calendar";
import { newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { testDevice } from "../support/testDevice";
import { tomorrowAt } from "../support/times";
import { editTask } from "../sync/syncHelpers";

export const MEETING = { title: "Annual review", dueAt: tomorrowAt("10:00"), durationMin: 60, calendarSync: true };

export function deviceOn(account, access = "granted") {
  return testDevice({ calendar: fakeCalendar({ account, access }) });
}

// "personal 10:00 Annual review"
export function eventsIn(account) {
  return account.events.map((event) => `${event.calendarId} ${dayjs(event.startDate).format("HH:mm")} ${event.title}`);
}

export async function addMeeting(phone, fields) {
  const task = await phone.dispatch(addRecord("tasks", { ...MEETING, ...fields }));
  await phone.synced();
  return task;
}

export async function editMeeting(phone, task, changes) {
  await editTask(phone, task.id, changes);
  await phone.synced();
}

export function editElsewhere(person, task, changes) {
  return person.patch(`/tasks/${task.id}`, { ...changes, updatedAt: new Date().toISOString() });
}

export async function reopen(phone) {
  phone.leave();
  phone.comeBack();
  await phone.synced();
}

// An agent whose phone has put tomorrow's 10:00 meeting in their Personal calendar.
export async function agentWithMeeting(fields) {
  const firm = await newFirm();
  const account = calendarAccount();
  const phone = await openStore(firm.agent, deviceOn(account));
  return { ...firm, account, phone, task: await addMeeting(phone, fields) };
}
