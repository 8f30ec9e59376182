import { compareNames } from "@fieldpace/rules/order";
import { groupRows, sumOf } from "@fieldpace/rules/rows";
import { CALL_OUTCOMES } from "@fieldpace/rules/validation/task";

const CONVERSATION_OUTCOMES = ["booked", "spoke"];

function countWhere(work, isCounted) {
  return sumOf(work.filter(isCounted), "count");
}

function activityOf(work, activityTypes) {
  return activityTypes.flatMap(({ id, name, countsAsActivity, archived }) => {
    const count = countWhere(work, (row) => row.activityTypeId === id);
    return countsAsActivity && (count > 0 || !archived) ? [{ activityTypeId: id, name, count }] : [];
  });
}

function callsOf(work, activityTypes) {
  const kindOf = (row) => activityTypes.find((type) => type.id === row.activityTypeId)?.kind;
  const countOutcome = (outcome) => countWhere(work, (row) => row.outcome === outcome);
  return {
    dials: countWhere(work, (row) => kindOf(row) === "call" || row.outcome !== null),
    conversations: countWhere(work, (row) => CONVERSATION_OUTCOMES.includes(row.outcome)),
    bookings: countOutcome("booked"),
    meetings: countWhere(work, (row) => kindOf(row) === "meeting"),
    outcomes: CALL_OUTCOMES.map((outcome) => ({ outcome, count: countOutcome(outcome) }))
  };
}

function productionOf(sales) {
  return { total: sumOf(sales, "total"), count: sumOf(sales, "count") };
}

function conversionOf(conversion, stages) {
  return stages.flatMap(({ id, name, archived }) => {
    const rows = conversion.filter((row) => row.stageId === id);
    if (archived && rows.length === 0) return [];
    return [{ stageId: id, name, reached: sumOf(rows, "reached"), advanced: sumOf(rows, "advanced") }];
  });
}

// One person's rows give that person's figures, and everyone's rows give the totals.
export function figuresOf({ work, dueTasks, sales, conversion }, { activityTypes, stages }) {
  return {
    activity: activityOf(work, activityTypes),
    calls: callsOf(work, activityTypes),
    tasks: { due: sumOf(dueTasks, "due"), completed: sumOf(dueTasks, "completed") },
    production: productionOf(sales),
    conversion: conversionOf(conversion, stages)
  };
}

export function productsOf(sales) {
  return [...groupRows(sales, "productType")]
    .map(([productType, rows]) => ({ productType, ...productionOf(rows) }))
    .sort((one, other) => other.total - one.total || compareNames(one.productType, other.productType));
}
