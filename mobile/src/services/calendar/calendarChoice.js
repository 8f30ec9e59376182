import { eventFinder } from "./findEvents";

export async function readCalendars({ calendar }) {
  const access = await calendar.getAccess();
  return { access, calendars: access === "granted" ? await calendar.listWritable() : [] };
}

// After a reinstall, or on a second phone, the calendar that already holds the user's events beats the system's default.
export async function suggestCalendarId(device, ownerId, calendars) {
  const found = await eventFinder(device, ownerId, calendars).all();
  const lastEvent = [...found.values()].flat().pop();
  return lastEvent?.calendarId ?? (calendars.find(({ isDefault }) => isDefault) ?? calendars[0]).id;
}
