// The package's newer root API gives out iOS event ids that it cannot look up again.
import * as ExpoCalendar from "expo-calendar/legacy";
import { Platform } from "react-native";

// iOS's code, then Android's.
const EVENT_NOT_FOUND = ["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"];

export function createCalendarAdapter(expo) {
  async function findEvent(eventId) {
    try {
      return await expo.getEventAsync(eventId);
    } catch (error) {
      if (EVENT_NOT_FOUND.includes(error.code)) return null;
      throw error;
    }
  }

  return {
    // Both give "granted", "denied" or "undetermined".
    getAccess: async () => (await expo.getCalendarPermissionsAsync()).status,
    requestAccess: async () => (await expo.requestCalendarPermissionsAsync()).status,

    // Android lists no events of a hidden calendar, so ours could not be found again there.
    async listWritable() {
      const calendars = await expo.getCalendarsAsync(expo.EntityTypes.EVENT);
      // iOS names its default separately, and rejects when there is none. Android marks each account's main calendar.
      const iosDefault = Platform.OS === "ios" ? await expo.getDefaultCalendarAsync().catch(() => null) : null;
      return calendars
        .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
        .map(({ id, title, color, source, isPrimary }) => ({
          id,
          title,
          color,
          account: source?.name,
          isDefault: id === iosDefault?.id || isPrimary === true
        }));
    },

    listEvents: (calendarIds, from, to) => expo.getEventsAsync(calendarIds, new Date(from), new Date(to)),

    findEvent,

    createEvent: (calendarId, fields) => expo.createEventAsync(calendarId, { availability: "busy", ...fields }),

    // Takes an event that was just read, since Android reports success for one that is gone. An update blanks what it
    // leaves out, so what the user set in their calendar app is sent back.
    async updateEvent({ id, location, alarms, availability }, fields) {
      await expo.updateEventAsync(id, {
        location: location ?? "",
        alarms: alarms ?? [],
        availability,
        allDay: false,
        ...fields
      });
    },

    // Android has one error for an event that is gone and for one that it could not delete.
    async deleteEvent(eventId) {
      if (await findEvent(eventId)) await expo.deleteEventAsync(eventId);
    }
  };
}

export default createCalendarAdapter(ExpoCalendar);
