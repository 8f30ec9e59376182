import { createCalendarAdapter } from "../../src/device/calendar";
import fakeCalendarModule from "./expo/calendarModule";
import fakePermission from "./expo/permission";

// Each phone hands the adapter a module of its own, so the real one is never loaded.
jest.mock("expo-calendar/legacy", () => ({}));

// The calendars and events of one person. Two phones that are given the same account see the same events.
export function calendarAccount() {
  const calendar = (title, allowsModifications) => ({
    id: title.toLowerCase(),
    title,
    color: "#175cd3",
    source: { name: "Mail" },
    allowsModifications
  });
  return { calendars: [calendar("Personal", true), calendar("Work", true), calendar("Holidays", false)], events: [] };
}

// The app's real adapter, over a fake of the native module.
export default function fakeCalendar({ account = calendarAccount(), ...permissionOptions } = {}) {
  const permission = fakePermission(permissionOptions);
  return { ...createCalendarAdapter(fakeCalendarModule(account, permission)), account, permission };
}
