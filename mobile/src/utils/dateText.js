import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import dayjs from "dayjs";

// A day is "YYYY-MM-DD" and a time is an ISO string. Where `today` is given, another year is spelled out.

const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

function withYear(text, day, today = day) {
  return dayjs(day).isSame(today, "year") ? text : `${text} ${day.slice(0, 4)}`;
}

// "Fri 15 Jan"
export function dayText(day, today) {
  return withYear(dayjs(day).format("ddd D MMM"), day, today);
}

// "15 Jan"
export function shortDayText(day, today) {
  return withYear(dayjs(day).format("D MMM"), day, today);
}

// "Friday 15 January"
export function longDayText(day, today) {
  return withYear(dayjs(day).format("dddd D MMMM"), day, today);
}

// "Friday"
export function weekdayText(day) {
  return dayjs(day).format("dddd");
}

// "January 2027"
export function monthText(day) {
  return dayjs(day).format("MMMM YYYY");
}

// "Yesterday", "Today", "Tomorrow" or "Fri 15 Jan"
export function nearDayText(day, today) {
  return NEAR_DAYS[daysBetween(today, day)] ?? dayText(day, today);
}

// "11–17 Jan", "28 Dec – 3 Jan" or "1 Jul 2026 – 30 Jun 2027"
export function dayRangeText(from, to, today) {
  const start = dayjs(from);
  if (from === to) return shortDayText(to, today);
  if (start.isSame(to, "month")) return `${start.date()}–${shortDayText(to, today)}`;
  const isYearPlain = start.isSame(to, "year") || start.add(1, "month").isAfter(to);
  if (isYearPlain) return `${shortDayText(from)} – ${shortDayText(to, today)}`;
  return `${start.format("D MMM YYYY")} – ${dayjs(to).format("D MMM YYYY")}`;
}

// "14:30"
export function timeText(time) {
  return dayjs(time).format("HH:mm");
}

// "Today 14:30"
export function momentText(time, today) {
  return `${nearDayText(localDayOf(time), today)} ${timeText(time)}`;
}

// "90 min", "2 h"
export function durationText(minutes) {
  return minutes >= 120 && minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}
