import { eventsIn } from "../calendar/calendarHelpers";
import fakeCalendar from "../fakes/calendar";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { testDevice } from "../support/testDevice";
import { tomorrowAt } from "../support/times";

async function startTaskForTomorrow(calendar) {
  const phone = await openApp((await newFirm()).agent, testDevice({ calendar }));
  await phone.tap("Tasks");
  await phone.tap("Add");
  await phone.tap("New task");
  await phone.type("Title", "Annual review");
  await phone.tap("Tomorrow");
  return phone;
}

async function setTime(phone, time) {
  await phone.tap(/^Time: /);
  await phone.pick(new Date(tomorrowAt(time)));
}

test("check 4, calendar sync: a task due tomorrow at 10:00 and then changed to 11:00 has one event, at 11:00", async () => {
  const calendar = fakeCalendar({ access: "granted" });
  const phone = await startTaskForTomorrow(calendar);
  await setTime(phone, "10:00");
  await phone.tap("Sync to calendar");
  await phone.tap("Save task");
  await eventually(() => expect(eventsIn(calendar.account)).toEqual(["personal 10:00 Annual review"]));

  await phone.tap("Annual review");
  await phone.tap("Edit");
  await setTime(phone, "11:00");
  await phone.tap("Save task");

  await eventually(() => expect(calendar.account.events).toMatchObject([{ startDate: tomorrowAt("11:00") }]));
});

test("check 5, calendar permission denied: turning sync on reverts the toggle and shows the message", async () => {
  const phone = await startTaskForTomorrow(fakeCalendar({ access: "denied" }));
  await phone.tap("Sync to calendar");

  await phone.see("Calendar access needed");
  expect(phone.screen.getByRole("switch", { name: "Sync to calendar" })).not.toBeChecked();
});
