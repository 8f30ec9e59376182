import { DAYS_TO_RESTORE } from "@fieldpace/rules/limits";
import { timeBefore } from "@fieldpace/rules/times";

// Whatever was deleted before this time is gone for good, whether or not the purge has reached it yet.
export function purgeCutoff(now) {
  return timeBefore(now, { days: DAYS_TO_RESTORE });
}

export function isGoneForGood(record, now) {
  return record.deletedAt !== null && record.deletedAt < purgeCutoff(now);
}
