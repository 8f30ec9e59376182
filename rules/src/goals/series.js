import { shiftPeriod } from "../periods.js";

// The periods to add after a repeating goal's latest, so that one is waiting to start.
// A period that is over already is passed by, since nobody could have worked toward it.
export function periodsToMake(latest, today) {
  const periods = [];
  let period = { from: latest.startDate, to: latest.endDate };
  while (period.from <= today) {
    period = shiftPeriod(period, 1);
    if (period.to >= today) periods.push({ startDate: period.from, endDate: period.to });
  }
  return periods;
}
