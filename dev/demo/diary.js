import { addDays } from "@fieldpace/rules/days";
import { isWorkday } from "./timeline.js";

// These leave room for the showcase's tasks and Friday's commitments.
const APPOINTMENT_HOURS = [9, 11, 12, 15];
const DAYS_OF_STREAK = 16;
const WORKDAYS_AWAY = 4;

// When one agent works. A moment is { day, at }.
export function openDiary({ random, timeline }, { strength, isPunctual, isAway }) {
  const streakStart = addDays(timeline.today, isPunctual ? -DAYS_OF_STREAK : 0);
  const daysOff = new Set(timeline.workdays.filter((day) => day < streakStart && random.chance(0.07 / strength)));
  if (isAway) timeline.workdays.slice(-WORKDAYS_AWAY).forEach((day) => daysOff.add(day));
  const daysAtWork = timeline.workdays.filter((day) => !daysOff.has(day));
  const booked = new Set();

  function momentOn(day, hour) {
    return { day, at: timeline.timeOn(day, hour) };
  }

  function pastMoment() {
    const moment = momentOn(random.pick(daysAtWork), random.between(8 * 60, 17 * 60) / 60);
    return moment.at < timeline.now ? moment : pastMoment();
  }

  // Takes a free hour on the first day, from `day` on, that has one.
  function appointmentFrom(day) {
    const hours = isWorkday(day) && !daysOff.has(day) ? APPOINTMENT_HOURS : [];
    const free = hours.map((hour) => momentOn(day, hour)).filter(({ at }) => !booked.has(at));
    if (free.length === 0) return appointmentFrom(addDays(day, 1));

    const moment = random.pick(free);
    booked.add(moment.at);
    return moment;
  }

  return { daysOff, momentOn, pastMoment, appointmentFrom };
}
