import fakeCalendar, { calendarAccount } from "../fakes/calendar";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { testDevice } from "../support/testDevice";
import { agentWithMeeting, deviceOn, eventsIn, MEETING, reopen } from "./calendarHelpers";

const syncSwitch = (phone) => phone.screen.getByRole("switch", { name: "Sync to calendar" });

async function openMeeting(agent, device) {
  const phone = await openApp(agent, device);
  await phone.tap("Tasks");
  await phone.tap(MEETING.title);
  await phone.see("Edit");
  return phone;
}

// The detail of a synced meeting, on a phone whose calendar is set up as given.
async function showMeeting(calendarOptions, fields) {
  const { agent } = await newFirm();
  await create(agent, "/tasks", { ...MEETING, ...fields });
  const calendar = fakeCalendar({ access: "granted", ...calendarOptions });
  return { phone: await openMeeting(agent, testDevice({ calendar })), ...calendar };
}

test("permission is asked when sync is first turned on, and not before", async () => {
  const { phone, permission } = await showMeeting({ access: "undetermined" }, { calendarSync: false });
  await phone.tap("Edit");
  expect(permission.timesAsked).toBe(0);

  await phone.tap("Sync to calendar");
  await phone.see("Personal");
  expect(permission.timesAsked).toBe(1);
  expect(syncSwitch(phone)).toBeChecked();
});

test("with permission denied on a second phone, its toggle shows off and the first phone's event stays", async () => {
  const { account, agent, phone: first } = await agentWithMeeting();
  const second = await openMeeting(agent, deviceOn(account, "denied"));
  await second.tap("Edit");
  await second.tap("Sync to calendar");
  await second.type("Title", "Yearly review");
  await second.see("Calendar access needed");
  expect(syncSwitch(second)).not.toBeChecked();

  await second.tap("Save task");
  await second.see("Yearly review");
  await second.synced();
  await first.synced();
  expect(eventsIn(account)).toEqual(["personal 10:00 Yearly review"]);
});

test("once permission is revoked, the task links to the system's settings", async () => {
  const { phone, permission } = await showMeeting();
  permission.status = "denied";
  await reopen(phone);
  await phone.see("Calendar access needed");
  await phone.tap("Open settings");

  expect(phone.device.links.settingsOpened).toBeTruthy();
});

test("permission granted in the system's settings brings the event on return", async () => {
  const { phone, permission, account } = await showMeeting({ access: "denied" });
  permission.status = "granted";
  await reopen(phone);

  await phone.stopSeeing("Calendar access needed");
  expect(eventsIn(account)).toEqual(["personal 10:00 Annual review"]);
});

test("a phone with no calendar says so on the task", async () => {
  const { phone } = await showMeeting({ account: { calendars: [], events: [] } });

  expect(await phone.see(/^This phone has no calendar/)).toBeOnTheScreen();
});

test("when the chosen calendar has gone, the task leads to choosing another", async () => {
  const { phone, account } = await showMeeting();
  account.calendars.shift();
  account.events = [];
  await reopen(phone);
  await phone.tap("Choose another");
  await phone.tap("Work");
  await phone.synced();

  expect(eventsIn(account)).toEqual(["work 10:00 Annual review"]);
});

test("an event that the calendar refused can be tried again from the task", async () => {
  const { phone, account } = await showMeeting({ account: { ...calendarAccount(), refusesEvents: true } });
  await phone.see("The calendar could not be updated");
  account.refusesEvents = false;
  await phone.tap("Try again");

  await phone.stopSeeing("The calendar could not be updated");
  expect(eventsIn(account)).toEqual(["personal 10:00 Annual review"]);
});

test("Settings offers only the calendars that can be written to", async () => {
  const phone = await openApp((await newFirm()).agent, deviceOn(calendarAccount(), "undetermined"));
  await phone.tap("Settings");
  await phone.tap("Calendar sync");
  await phone.tap("Allow calendar access");

  await phone.see("Work");
  expect(phone.sees("Holidays")).toBe(false);
});
