import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

const isIos = Platform.OS === "ios";

// What an update does to the fields that it leaves out.
const LEFT_OUT = isIos ? { title: "", notes: "", location: "", alarms: [], allDay: false } : { alarms: [] };

function fail(codes) {
  throw Object.assign(new Error(codes[Platform.OS]), { code: codes[Platform.OS] });
}

// iOS lists the events that touch the range; Android, those wholly inside it.
function isListed(event, from, to) {
  const [start, end] = [new Date(event.startDate), new Date(event.endDate)];
  return isIos ? start <= to && end >= from : start >= from && end <= to;
}

// expo-calendar/legacy over an account's calendars, failing as the platform under test does.
export default function fakeCalendarModule(account, permission) {
  const eventOf = (id) => account.events.find((event) => event.id === id);
  const calendarOf = (id) => account.calendars.find((calendar) => calendar.id === id);

  function guarded(call) {
    return async (...args) => {
      if (permission.status !== "granted") fail({ ios: "ERR_MISSION_PERMISSIONS", android: "E_MISSING_PERMISSIONS" });
      return structuredClone(call(...args));
    };
  }

  return {
    EntityTypes: { EVENT: "event", REMINDER: "reminder" },
    getCalendarPermissionsAsync: () => permission.get(),
    requestCalendarPermissionsAsync: () => permission.request(),

    getCalendarsAsync: guarded((type) => {
      // Without a type, iOS wants the reminders permission as well.
      if (isIos && type !== "event") fail({ ios: "ERR_MISSION_PERMISSIONS" });
      if (isIos) return account.calendars;
      return account.calendars.map((calendar, index) => ({ isVisible: true, isPrimary: index === 0, ...calendar }));
    }),

    getDefaultCalendarAsync: guarded(() => {
      const calendar = isIos && account.calendars.find(({ allowsModifications }) => allowsModifications);
      return calendar || fail({ ios: "ERR_DEFAULT_CALENDAR_NOT_FOUND", android: "ERR_UNAVAILABLE" });
    }),

    getEventsAsync: guarded((calendarIds, from, to) => {
      if (calendarIds.length === 0) throw new Error("getEventsAsync needs at least one calendar");
      return account.events.filter((event) => calendarIds.includes(event.calendarId) && isListed(event, from, to));
    }),

    getEventAsync: guarded((id) => eventOf(id) ?? fail({ ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" })),

    createEventAsync: guarded((calendarId, fields) => {
      if (!calendarOf(calendarId)) fail({ ios: "ERR_CALENDAR_ID_NOT_FOUND", android: "E_EVENT_NOT_SAVED" });
      if (account.refusesEvents) fail({ ios: "ERR_UNEXPECTED", android: "E_EVENT_NOT_SAVED" });
      const id = randomUUID();
      account.events.push({ ...fields, id, calendarId });
      return id;
    }),

    updateEventAsync: guarded((id, fields) => {
      if (eventOf(id)) Object.assign(eventOf(id), LEFT_OUT, fields);
      else if (isIos) fail({ ios: "ERR_EVENT_NOT_FOUND" });
      return id;
    }),

    deleteEventAsync: guarded((id) => {
      if (!eventOf(id) && !isIos) fail({ android: "E_EVENT_NOT_DELETED" });
      account.events = account.events.filter((event) => event.id !== id);
    })
  };
}
