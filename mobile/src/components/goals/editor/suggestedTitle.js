import { countedNoun } from "@fieldpace/rules/goals/goalText";

// "Calls", "Activities", "Production" or "Sales", so that a goal needs no typing but its target.
export function suggestedTitle(goal, activityTypes) {
  const noun = goal.metric === "productionAmount" ? "production" : countedNoun(goal, 2, activityTypes);
  return noun.charAt(0).toUpperCase() + noun.slice(1);
}
