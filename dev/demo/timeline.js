import { addDays, eachDay, weekdayOf } from "@fieldpace/rules/days";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const HOUR_MS = 60 * 60 * 1000;

export function isWorkday(day) {
  return weekdayOf(day) >= 1 && weekdayOf(day) <= 5;
}

// The firm's calendar, in its own zone, from the day that it began with Fieldpace until now.
export function createTimeline({ now, timeZone, days }) {
  const today = dayjs(now).tz(timeZone).format("YYYY-MM-DD");
  const firstDay = addDays(today, -days);
  // Looking up a zone's offset is slow, and clocks never change in office hours.
  const noons = new Map();

  function timeOn(day, hour) {
    if (!noons.has(day)) noons.set(day, dayjs.tz(`${day} 12:00`, timeZone).valueOf());
    return new Date(noons.get(day) + Math.round((hour - 12) * HOUR_MS)).toISOString();
  }

  return {
    now: now.toISOString(),
    timeZone,
    today,
    firstDay,
    workdays: eachDay(firstDay, today).filter(isWorkday),
    timeOn
  };
}
