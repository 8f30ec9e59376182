import { addDays, addMonths } from "../days.js";

const MONTHS_IN_REPEAT = { month: 1, quarter: 3 };

// The period that starts the day after `endDate` and lasts one week, month or quarter.
export function periodAfter(endDate, repeat) {
  const startDate = addDays(endDate, 1);
  const nextStart = repeat === "week" ? addDays(startDate, 7) : addMonths(startDate, MONTHS_IN_REPEAT[repeat]);
  return { startDate, endDate: addDays(nextStart, -1) };
}

// The periods to add after `latest`, so that one is waiting to start. A period that is over already is passed by.
export function periodsToMake(latest, repeat, today) {
  const periods = [];
  let period = latest;
  while (period.startDate <= today) {
    period = periodAfter(period.endDate, repeat);
    if (period.endDate >= today) periods.push(period);
  }
  return periods;
}
