import { wantsKind } from "@fieldpace/rules/notifications";
import { createSelector } from "@reduxjs/toolkit";
import { planReminders, planSummaries } from "../../services/alerts/planAlerts";
import { selectOwnDayTotals } from "../goals/goalSelectors";
import { selectActivityTypes, selectCurrency, selectMe } from "../records/organizationSelectors";
import { selectOwnRecords } from "../records/recordSelectors";

export const selectTasksToRemindOf = createSelector([(state) => selectOwnRecords(state, "tasks")], (tasks) =>
  tasks.filter((task) => task.status === "open" && task.dueAt)
);

function goalFactsOf(state) {
  return {
    goals: selectOwnRecords(state, "goals"),
    dayTotals: selectOwnDayTotals(state),
    activityTypes: selectActivityTypes(state),
    workdays: selectMe(state).workdays,
    currency: selectCurrency(state)
  };
}

// Every alert that the system should hold for later, as of the ISO time `now`.
export function planAlerts(state, now) {
  const me = selectMe(state);
  const tasks = selectTasksToRemindOf(state);
  return [
    ...(wantsKind(me, "reminder") ? planReminders(tasks, now) : []),
    ...(wantsKind(me, "summary") ? planSummaries(tasks, now, goalFactsOf(state)) : [])
  ];
}
