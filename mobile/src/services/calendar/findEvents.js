import dayjs from "dayjs";
import { tagOf } from "./taskEvent";

// A calendar can be searched only by date, and each search returns all of the user's appointments.
const MONTHS_BACK = 3;
const MONTHS_AHEAD = 12;

// Finds one user's task events. Make a new finder for each run: it searches the calendars once at most.
export function eventFinder({ calendar, now }, ownerId, calendars) {
  const from = dayjs(now()).subtract(MONTHS_BACK, "month");
  const to = dayjs(now()).add(MONTHS_AHEAD, "month");
  let found = null;

  // The range runs two days over, because Android lists only the events that also end inside it.
  async function startingBetween(start, end) {
    const calendarIds = calendars.map(({ id }) => id);
    const events = await calendar.listEvents(calendarIds, start.valueOf(), end.add(2, "day").valueOf());
    const eventsByTaskId = new Map();
    // An event that the user has made recurring is listed once for each date.
    for (const event of new Map(events.map((each) => [each.id, each])).values()) {
      const tag = tagOf(event);
      if (tag?.ownerId === ownerId) eventsByTaskId.set(tag.taskId, [...(eventsByTaskId.get(tag.taskId) ?? []), event]);
    }
    return eventsByTaskId;
  }

  // A Map from task id to that task's events.
  const all = () => (found ??= startingBetween(from, to));

  return {
    all,

    // Android hands out old ids again once its calendar storage is cleared, so the tag has the last word.
    async linked(link) {
      const event = link && (await calendar.findEvent(link.eventId));
      return event && tagOf(event)?.taskId === link.taskId ? event : null;
    },

    async search({ id, dueAt }) {
      const events = (await all()).get(id);
      const isOutOfRange = dueAt && (from.isAfter(dueAt) || to.isBefore(dueAt));
      if (events || !isOutOfRange) return events ?? [];
      return (await startingBetween(dayjs(dueAt).subtract(1, "day"), dayjs(dueAt))).get(id) ?? [];
    }
  };
}
