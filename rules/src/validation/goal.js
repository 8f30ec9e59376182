import * as z from "zod";
import { amountError } from "../money.js";
import { unitOf } from "../periods.js";
import { dayField, flagField, idField, periodError, requiredText, typedAmountField } from "./fields.js";
import { listQuery, queryFlagField } from "./records.js";

export const GOAL_METRICS = ["activityCount", "productionAmount", "productionCount"];
export const GOAL_STATUSES = ["active", "achieved", "missed", "archived"];
export const GOAL_REPEATS = ["week", "month", "quarter"];

const TARGET_MESSAGE = "Enter a whole number of at least 1";

export const GOAL_DEFAULTS = { activityTypeId: null, status: "active", repeat: null, isException: false };

export const GOAL_FIELD_GROUPS = [
  ["metric", "activityTypeId", "target"],
  ["startDate", "endDate"]
];

// A change to any of these starts a repeating goal's series afresh, or stops it.
export const GOAL_SCHEDULE_FIELDS = ["repeat", "startDate", "endDate"];

export const goalFields = z.object({
  ownerId: idField("Choose an owner"),
  title: requiredText("Enter a title"),
  metric: z.enum(GOAL_METRICS, "Choose what to measure"),
  activityTypeId: idField().nullable(),
  target: z.int(TARGET_MESSAGE).min(1, TARGET_MESSAGE),
  startDate: dayField,
  endDate: dayField,
  status: z.enum(GOAL_STATUSES, "Choose active or archived"),
  repeat: z.enum(GOAL_REPEATS, "Choose week, month or quarter").nullable(),
  // True for a period of a repeating goal that was edited alone: its changes do not pass to the periods after it.
  isException: flagField
});

function repeatError({ repeat, startDate, endDate }) {
  const fits = repeat === null || repeat === unitOf({ from: startDate, to: endDate });
  return fits ? null : `To repeat every ${repeat}, a goal must last one whole ${repeat}`;
}

function withSpanningRules(fields, currency) {
  return fields.superRefine((goal, context) => {
    const endMessage = periodError(goal.startDate, goal.endDate) ?? repeatError(goal);
    if (endMessage) context.addIssue({ code: "custom", path: ["endDate"], message: endMessage });

    const targetMessage = goal.metric === "productionAmount" && amountError(goal.target, currency);
    if (targetMessage) context.addIssue({ code: "custom", path: ["target"], message: targetMessage });
  });
}

// The whole goal, with the rules that span its fields.
export function goalSchema(currency) {
  return withSpanningRules(goalFields, currency);
}

// The editor's values: a new goal has a list of owners, and a money target is text, typed in major units.
export function goalFormSchema(currency) {
  const owners = z.array(idField()).min(1, "Choose at least one person").or(idField());
  const shared = goalFields.omit({ ownerId: true, status: true }).extend({ owners });
  const activityTypeId = z.unknown().transform(() => null);
  const target = typedAmountField(currency).refine((amount) => amount > 0, "Enter an amount above zero");

  const byMetric = z.discriminatedUnion("metric", [
    shared.extend({ metric: z.literal("activityCount") }),
    shared.extend({ metric: z.literal("productionCount"), activityTypeId }),
    shared.extend({ metric: z.literal("productionAmount"), activityTypeId, target })
  ]);
  return withSpanningRules(byMetric, currency);
}

export const goalChanges = goalFields.partial();

export const goalListQuery = listQuery.extend({
  archived: queryFlagField.optional(),
  endsFrom: dayField.optional(),
  endsBefore: dayField.optional(),
  startsBy: dayField.optional(),
  startsAfter: dayField.optional(),
  status: z.enum(GOAL_STATUSES, "Give active, achieved, missed or archived").optional()
});

export const dayTotalsQuery = z.object({ from: dayField.optional(), to: dayField.optional() });
