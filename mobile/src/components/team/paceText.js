import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import { shortDayText, timeText, weekdayText } from "../../utils/dateText";

// "last active 09:42", "last active yesterday", "last active Friday" or "last active 4 Dec"
export function lastActiveText(time, today) {
  if (!time) return "no activity yet";

  const day = localDayOf(time);
  const daysAgo = daysBetween(day, today);
  if (daysAgo <= 0) return `last active ${timeText(time)}`;
  if (daysAgo === 1) return "last active yesterday";
  return `last active ${daysAgo < 7 ? weekdayText(day) : shortDayText(day, today)}`;
}

export function paceTone({ goalCount, onPaceCount, isBehind }) {
  if (goalCount === 0) return "neutral";
  if (!isBehind) return "success";
  return onPaceCount === 0 ? "danger" : "warning";
}
