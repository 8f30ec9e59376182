import { numberText } from "@fieldpace/rules/money";
import { unitOf } from "@fieldpace/rules/periods";
import { sumOf } from "@fieldpace/rules/rows";
import { countText } from "./countText";
import { dayRangeText, monthText, shortDayText } from "./dateText";
import { dotted } from "./dotted";

// The wording that the screens and the PDFs share.

export const NO_FIGURE = "–";
export const NO_ACTIVITY = "No activity in this period";

export const COMMITMENT_LABELS = { kept: "Kept", keptLate: "Kept late", overdue: "Overdue", open: "Open" };

// "January 2027", "Q1 2027" or "4–10 Jan"
export function periodText(period, today) {
  const unit = unitOf(period);
  if (unit === "month") return monthText(period.from);
  if (unit === "quarter") return `Q${Number(period.to.slice(5, 7)) / 3} ${period.to.slice(0, 4)}`;
  return dayRangeText(period.from, period.to, today);
}

// Rounded down, so that 100% means all.
export function percentOf(part, whole) {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}

export function shareText(part, whole) {
  return whole === 0 ? NO_FIGURE : `${percentOf(part, whole)}%`;
}

// "212 of 240"
export function outOfText(part, whole) {
  return `${numberText(part)} of ${numberText(whole)}`;
}

// "Up 12% on 1–7 Dec", or null when the period before has nothing to compare with.
export function changeText(figure, figureBefore, periodBefore) {
  if (figureBefore === 0) return null;

  const percent = Math.round((Math.abs(figure - figureBefore) * 100) / figureBefore);
  if (percent === 0) return `Level with ${periodText(periodBefore)}`;
  return `${figure > figureBefore ? "Up" : "Down"} ${numberText(percent)}% on ${periodText(periodBefore)}`;
}

export function hasActivity({ activity, calls, tasks, production, conversion }) {
  const counts = [
    sumOf(activity, "count"),
    calls.dials,
    tasks.completed,
    production.count,
    sumOf(conversion, "reached")
  ];
  return counts.some((count) => count > 0);
}

// "14 of 20". An archived goal was called off, so it is neither met nor unmet.
export function goalsMetText(goals) {
  const pursued = goals.filter((goal) => goal.status !== "archived");
  return outOfText(pursued.filter((goal) => goal.status === "achieved").length, pursued.length);
}

// "131 dials · 24 conversations · 5 bookings · 4 meetings held"
export function callCountsText({ dials, conversations, bookings, meetings }) {
  return dotted(
    countText(dials, "dial"),
    countText(conversations, "conversation"),
    countText(bookings, "booking"),
    `${countText(meetings, "meeting")} held`
  );
}

export function productTypeText(productType) {
  return productType || "No product type";
}

export function agentNameText({ name, active }) {
  return active ? name : `${name} (deactivated)`;
}

// "1 of 2 kept"
export function keptText(commitments) {
  return `${outOfText(commitments.filter(({ status }) => status === "done").length, commitments.length)} kept`;
}

export function commitmentDayText({ dueOn, completedOn }, today) {
  if (completedOn) return `Done ${shortDayText(completedOn, today)}`;
  return dueOn ? `Due ${shortDayText(dueOn, today)}` : "No date";
}
