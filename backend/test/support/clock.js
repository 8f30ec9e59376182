import { timeAfter } from "@fieldpace/rules/times";

// Each is 10:00 in New York, where the tests' firms are.
export const SUNDAY = "2027-01-03T15:00:00.000Z";
export const MONDAY = "2027-01-04T15:00:00.000Z";
export const TUESDAY = "2027-01-05T15:00:00.000Z";
export const WEDNESDAY = "2027-01-06T15:00:00.000Z";
export const THURSDAY = "2027-01-07T15:00:00.000Z";

export const THIS_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

// A clock that stands still on Thursday, until a test sets its `time` or advances it.
export function makeClock() {
  const clock = {
    time: THURSDAY,
    now: () => new Date(clock.time),
    advance(span) {
      clock.time = timeAfter(clock.time, span);
    }
  };
  return clock;
}
