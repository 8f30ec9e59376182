import { addDays, daysBetween, eachDay } from "../days.js";
import { periodAround, shiftPeriod } from "../periods.js";

const MOST_DAYS_BY_DAY = 31;
const MOST_DAYS_BY_WEEK = 26 * 7;

// A period that is still running is compared with as many days of the one before: 1–7 January with 1–7 December.
export function comparedPeriod(period, today) {
  const before = shiftPeriod(period, -1);
  if (today < period.from || today >= period.to) return before;

  const sameDay = addDays(before.from, daysBetween(period.from, today));
  return { from: before.from, to: sameDay < before.to ? sameDay : before.to };
}

// Cuts a period into the days, weeks or months of its trend. The first and the last may be partial.
export function trendSteps({ from, to }, weekStart) {
  const length = daysBetween(from, to) + 1;
  if (length <= MOST_DAYS_BY_DAY) {
    return { unit: "day", steps: eachDay(from, to).map((day) => ({ from: day, to: day })) };
  }

  const unit = length <= MOST_DAYS_BY_WEEK ? "week" : "month";
  const steps = [];
  for (let day = from; day <= to; day = addDays(steps.at(-1).to, 1)) {
    const end = periodAround(day, unit, weekStart).to;
    steps.push({ from: day, to: end < to ? end : to });
  }
  return { unit, steps };
}
