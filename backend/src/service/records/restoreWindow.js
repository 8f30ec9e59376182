import { DAYS_TO_RESTORE } from "@fieldpace/rules/limits";

const DAY_MS = 24 * 60 * 60 * 1000;

export function daysBefore(time, days) {
  return new Date(new Date(time) - days * DAY_MS).toISOString();
}

// Whatever was deleted before this time is gone for good, whether or not the purge has reached it yet.
export function purgeCutoff(now) {
  return daysBefore(now, DAYS_TO_RESTORE);
}

export function isGoneForGood(record, now) {
  return record.deletedAt !== null && record.deletedAt < purgeCutoff(now);
}
