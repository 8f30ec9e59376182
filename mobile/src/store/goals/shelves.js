import { comparePlain } from "@fieldpace/rules/order";
import { GOAL_METRICS } from "@fieldpace/rules/validation/goal";

// The most pressing first: the nearest end, activity before production, and the larger target.
export function byUrgency(first, second) {
  return (
    comparePlain(first.endDate, second.endDate) ||
    GOAL_METRICS.indexOf(first.metric) - GOAL_METRICS.indexOf(second.metric) ||
    second.target - first.target ||
    comparePlain(first.id, second.id)
  );
}

export function goalFilters(today) {
  return {
    running: { archived: false, startsBy: today, endsFrom: today },
    upcoming: { archived: false, startsAfter: today },
    ended: { archived: false, endsBefore: today },
    archived: { archived: true }
  };
}
