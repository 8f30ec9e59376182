import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import { ROLE_TEXTS } from "../../constants/roles";
import { sectionOf } from "../../store/reports/teamLines";
import { countText } from "../../utils/countText";
import { shortDayText, timeText, weekdayText } from "../../utils/dateText";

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

// "3 of 5 agents on pace". Without goals there is no pace to be on.
export function teamPaceText(agents) {
  const size = countText(agents.length, "agent");
  if (agents.every((agent) => agent.goalCount === 0)) return `${size}, no goals running`;
  return `${agents.filter((agent) => sectionOf(agent) === "onPace").length} of ${size} on pace`;
}

// Names the most pressing agent, who is first in the overview's order. Null when nobody needs attention.
export function attentionText(agents) {
  const [first, ...others] = agents.filter((agent) => agent.needsAttention);
  if (!first) return null;
  if (others.length === 0) return `${first.name} needs attention`;
  return `${first.name} and ${countText(others.length, "other")} need attention`;
}
