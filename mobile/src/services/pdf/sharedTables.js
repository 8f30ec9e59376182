import { goalScoreText, STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { numberText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";
import { dayRangeText } from "../../utils/dateText";
import { callCountsText, NO_ACTIVITY } from "../../utils/reportText";
import { figureColumn, table, textColumn } from "./pdfParts";

const GOAL_COLUMNS = [
  textColumn("Goal"),
  textColumn("Dates", 23),
  figureColumn("Actual / target", 20),
  figureColumn("Percent", 8),
  figureColumn("Status", 10)
];

export function activityTable({ activity, calls }) {
  return table({
    title: "Activity",
    note: callCountsText(calls),
    columns: [textColumn("Type"), figureColumn("Done")],
    rows: activity.map(({ name, count }) => [name, numberText(count)]),
    total: ["Total", numberText(sumOf(activity, "count"))],
    emptyText: NO_ACTIVITY
  });
}

// With `ownerNames`, a Map from id to name, each row starts with its owner.
export function goalTable({ goals, to }, currency, ownerNames) {
  const cellsOf = (goal) => [
    goal.title,
    dayRangeText(goal.startDate, goal.endDate, to),
    goalScoreText(goal, goal.actual, currency),
    `${goal.percent}%`,
    STANDING_LABELS[goal.standing]
  ];

  return table({
    title: "Goal attainment",
    note: "Each goal is counted over its own dates",
    columns: ownerNames ? [textColumn("Agent", 18), ...GOAL_COLUMNS] : GOAL_COLUMNS,
    rows: goals.map((goal) => (ownerNames ? [ownerNames.get(goal.ownerId), ...cellsOf(goal)] : cellsOf(goal))),
    emptyText: "No goals in this period"
  });
}
