import { moneyText } from "@fieldpace/rules/money";

export const RECORD_NOUNS = { tasks: "task", goals: "goal", pipelineItems: "prospect", production: "sale" };

// What to call a task, goal, prospect or sale. Only a sale needs the currency.
export function recordLabel(record, currency) {
  return record.title ?? record.prospectName ?? `Sale of ${moneyText(record.amount, currency)}`;
}
