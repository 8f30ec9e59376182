import { STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { moneyText, numberText } from "@fieldpace/rules/money";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { METRIC_LABELS, REPEAT_LABELS } from "../../constants/goalLabels";
import { TASK_STATUS_LABELS } from "../../constants/taskStatuses";
import { dayText, durationText, momentText } from "../../utils/dateText";

// The fields of tasks, goals, prospects and sales that mean something to a reader, in the order that they are shown.
export const FIELD_LABELS = {
  title: "Title",
  prospectName: "Name",
  amount: "Amount",
  ownerId: "Owner",
  status: "Status",
  stageId: "Stage",
  completedOn: "Done on",
  outcome: "Outcome",
  dueAt: "Due",
  durationMin: "Duration",
  metric: "Measure",
  activityTypeId: "Activity type",
  target: "Target",
  startDate: "Start date",
  endDate: "End date",
  repeat: "Repeat",
  date: "Date",
  company: "Company",
  phone: "Phone",
  email: "Email",
  productType: "Product type",
  expectedValue: "Expected value",
  goalId: "Goal",
  pipelineItemId: "Prospect",
  calendarSync: "Calendar sync",
  notes: "Notes"
};

const STATUS_LABELS = { ...TASK_STATUS_LABELS, ...STANDING_LABELS, active: "Active" };

const asDay = (day, { today }) => dayText(day, today);
const asMoney = (amount, { currency }) => moneyText(amount, currency);

const VALUE_TEXTS = {
  amount: asMoney,
  expectedValue: asMoney,
  target: (target, known) => (known.metric === "productionAmount" ? asMoney(target, known) : numberText(target)),
  ownerId: (id, { usersById }) => usersById[id]?.name,
  stageId: (id, { stagesById }) => stagesById[id]?.name,
  activityTypeId: (id, { activityTypesById }) => activityTypesById[id]?.name,
  status: (status) => STATUS_LABELS[status],
  outcome: (outcome) => OUTCOME_LABELS[outcome],
  metric: (metric) => METRIC_LABELS[metric],
  repeat: (repeat) => REPEAT_LABELS[repeat],
  dueAt: (time, { today }) => momentText(time, today),
  durationMin: durationText,
  completedOn: asDay,
  startDate: asDay,
  endDate: asDay,
  date: asDay,
  calendarSync: (isOn) => (isOn ? "On" : "Off")
};

export function shownFields(values) {
  return Object.keys(FIELD_LABELS).filter((field) => field in values);
}

export function isBlank(value) {
  return value === null || value === "";
}

// `known` holds the organization's tables by id, its currency, today, and a goal's metric.
export function valueText(field, value, known) {
  if (isBlank(value)) return "None";
  return field in VALUE_TEXTS ? (VALUE_TEXTS[field](value, known) ?? "Unknown") : value;
}
