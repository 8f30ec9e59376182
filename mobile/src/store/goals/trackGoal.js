import { actualOf, goalGains } from "@fieldpace/rules/goals/actual";
import { goalProgress } from "@fieldpace/rules/goals/progress";
import { finishDay, todaysNumber } from "@fieldpace/rules/goals/todaysNumber";

// A running goal with every figure that Home shows of it.
export function trackGoal(goal, { dayTotals, activityTypes, today, workdays }) {
  const gains = goalGains(goal, dayTotals, activityTypes);

  return {
    goal,
    ...goalProgress(goal, actualOf(gains), today),
    stillToday: todaysNumber(goal, gains, today, workdays),
    finishBy: finishDay(goal, today, workdays)
  };
}
