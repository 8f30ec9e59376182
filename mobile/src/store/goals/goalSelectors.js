import { actualOf, goalGains } from "@fieldpace/rules/goals/actual";
import { buildDayTotals } from "@fieldpace/rules/goals/dayTotals";
import { isRunning } from "@fieldpace/rules/goals/progress";
import { createSelector } from "@reduxjs/toolkit";
import { selectToday } from "../clock/clockSlice";
import { selectActivityTypes } from "../records/organizationSelectors";
import { selectOwnRecords } from "../records/recordSelectors";

export const selectOwnDayTotals = createSelector(
  [(state) => selectOwnRecords(state, "tasks"), (state) => selectOwnRecords(state, "production")],
  buildDayTotals
);

export const selectOwnGoalActual = createSelector(
  [(state, goal) => goal, selectOwnDayTotals, selectActivityTypes],
  (goal, dayTotals, activityTypes) => actualOf(goalGains(goal, dayTotals, activityTypes))
);

export const selectOwnRunningGoals = createSelector(
  [(state) => selectOwnRecords(state, "goals"), selectToday],
  (goals, today) => goals.filter((goal) => isRunning(goal, today))
);
