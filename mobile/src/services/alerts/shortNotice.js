import { REMINDER_LEAD_MINUTES } from "@fieldpace/rules/notifications";
import dayjs from "dayjs";

const LEADS_IN_MINUTES = [REMINDER_LEAD_MINUTES, 5, 0];
// Enough for the system to accept the time before it passes.
const MARGIN_SECONDS = 10;

function firstTimeAhead(usualTime, now) {
  const times = LEADS_IN_MINUTES.map((lead) => dayjs(usualTime).add(REMINDER_LEAD_MINUTES - lead, "minute"));
  return times.find((time) => time.diff(now, "second") >= MARGIN_SECONDS)?.toISOString() ?? usualTime;
}

// A task that reaches the phone too late for its usual reminder gets one 5 minutes before it is due, or when it is.
// A reminder in `earlierTimes` keeps the time that it was given, so that none alerts twice.
export function allowForShortNotice(plan, earlierTimes, now) {
  return plan.map((alert) =>
    alert.kind === "reminder" ? { ...alert, at: earlierTimes[alert.id] ?? firstTimeAhead(alert.at, now) } : alert
  );
}

export function reminderTimesOf(plan) {
  return Object.fromEntries(plan.filter(({ kind }) => kind === "reminder").map(({ id, at }) => [id, at]));
}
