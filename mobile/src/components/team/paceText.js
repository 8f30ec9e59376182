import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import { shortDayText, timeText, weekdayText } from "../../utils/dateText";
import { ROLE_TEXTS } from "../settings/roles";

// "09:42", "yesterday", "Friday" or "4 Dec"
function recentTimeText(time, today) {
  const day = localDayOf(time);
  const daysAgo = daysBetween(day, today);
  if (daysAgo <= 0) return timeText(time);
  if (daysAgo === 1) return "yesterday";
  return daysAgo < 7 ? weekdayText(day) : shortDayText(day, today);
}

// A newcomer has no activity to tell of, so their line says what they joined as.
export function lastActiveText({ lastActiveAt, role }, today) {
  if (!lastActiveAt) return `${ROLE_TEXTS[role].label} · no activity yet`;
  return `Last active ${recentTimeText(lastActiveAt, today)}`;
}

export function paceTone({ goalCount, onPaceCount, isBehind }) {
  if (goalCount === 0) return "neutral";
  if (!isBehind) return "success";
  return onPaceCount === 0 ? "danger" : "warning";
}
