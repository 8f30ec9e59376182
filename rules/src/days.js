import dayjs from "dayjs";

// A day is a "YYYY-MM-DD" string. Days compare as strings, and their arithmetic runs in UTC, where no clocks change.

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(day, count) {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

// 31 January plus a month is the last day of February.
export function addMonths(day, count) {
  return dayjs(day).add(count, "month").format("YYYY-MM-DD");
}

export function daysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

// 0 is Sunday.
export function weekdayOf(day) {
  return new Date(day).getUTCDay();
}

// Both ends are included.
export function eachDay(from, to) {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));
}

// The next two work in the zone that the code runs in, so they are for the phone. The server uses the owner's zone.

export function localDayOf(time) {
  return dayjs(time).format("YYYY-MM-DD");
}

export function localTimeOn(day, hour = 0, minute = 0) {
  const [year, month, date] = day.split("-").map(Number);
  return new Date(year, month - 1, date, hour, minute).toISOString();
}
