import { CURRENCIES } from "../currencies.js";
import { briefMoneyText, numberText } from "../money.js";
import { activityNoun } from "./activityNoun.js";

export const STANDING_LABELS = {
  upcoming: "Upcoming",
  onPace: "On pace",
  behind: "Behind",
  achieved: "Achieved",
  missed: "Missed",
  archived: "Archived"
};

// What a goal that is not about money counts: "calls", "activities", "sales".
export function countedNoun(goal, count, activityTypes) {
  if (goal.metric === "productionCount") return activityNoun("Sale", count);

  const type = activityTypes.find(({ id }) => id === goal.activityTypeId);
  return activityNoun(type?.name ?? "Activity", count);
}

// An actual or a target: "1,140" or "$12,400".
export function goalValueText(goal, value, currency) {
  return goal.metric === "productionAmount" ? briefMoneyText(value, currency) : numberText(value);
}

// "86 / 125"
export function goalScoreText(goal, actual, currency) {
  return `${goalValueText(goal, actual, currency)} / ${goalValueText(goal, goal.target, currency)}`;
}

// A day's share of a goal. Nobody plans a day in cents, so money rounds up to "$1,012".
export function dayShareText(goal, share, currency) {
  const unit = goal.metric === "productionAmount" ? 10 ** CURRENCIES[currency].decimals : 1;
  return goalValueText(goal, Math.ceil(share / unit) * unit, currency);
}

// "14 more calls today", or "$1,250 more today".
export function todaysNumberText(goal, number, { activityTypes, currency }) {
  const value = dayShareText(goal, number, currency);
  if (goal.metric === "productionAmount") return `${value} more today`;
  return `${value} more ${countedNoun(goal, number, activityTypes)} today`;
}
