import { addDays, addMonths, daysBetween, weekdayOf } from "./days.js";
import { MAX_PERIOD_YEARS } from "./limits.js";

// A period is { from, to }, both days included. A unit is "week", "month", "quarter" or "year".

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

export function periodAround(day, unit, weekStart) {
  if (unit === "week") {
    const from = addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));
    return { from, to: addDays(from, 6) };
  }
  const monthsIntoYear = Number(day.slice(5, 7)) - 1;
  const from = addMonths(`${day.slice(0, 7)}-01`, -(monthsIntoYear % MONTHS_IN[unit]));
  return { from, to: addDays(addMonths(from, MONTHS_IN[unit]), -1) };
}

// Any seven days are a week. Gives null for a period that is no whole unit.
export function unitOf({ from, to }) {
  const unit = ["week", "month", "quarter", "year"].find((candidate) => {
    const whole = periodAround(from, candidate, weekdayOf(from));
    return whole.from === from && whole.to === to;
  });
  return unit ?? null;
}

// Months, quarters and years move along the calendar; any other period moves by its own length.
export function shiftPeriod(period, steps) {
  const unit = unitOf(period);
  if (unit in MONTHS_IN) return periodAround(addMonths(period.from, steps * MONTHS_IN[unit]), unit);

  const distance = steps * (daysBetween(period.from, period.to) + 1);
  return { from: addDays(period.from, distance), to: addDays(period.to, distance) };
}

export function isPeriodTooLong({ from, to }) {
  return to >= addMonths(from, MAX_PERIOD_YEARS * 12);
}
