import * as z from "zod";
import {
  amountField,
  dayField,
  idField,
  notesField,
  optionalEmailField,
  optionalText,
  requiredText,
  typedAmountField
} from "./fields.js";
import { listQuery } from "./records.js";

export const PROSPECT_DEFAULTS = { company: "", phone: "", email: "", productType: "", expectedValue: 0, notes: "" };

export const PRODUCTION_DEFAULTS = { pipelineItemId: null, productType: "" };

export function prospectFields(currency) {
  return z.object({
    ownerId: idField("Choose an owner"),
    prospectName: requiredText("Enter a name"),
    company: optionalText(),
    phone: optionalText(),
    email: optionalEmailField,
    productType: optionalText(),
    expectedValue: amountField(currency),
    stageId: idField("Choose a stage"),
    notes: notesField
  });
}

export function productionFields(currency) {
  return z.object({
    ownerId: idField("Choose an owner"),
    pipelineItemId: idField().nullable(),
    amount: amountField(currency),
    productType: optionalText(),
    date: dayField
  });
}

// The same rules for the phone's forms, where an amount is typed as text.

export function prospectForm(currency) {
  return prospectFields(currency).extend({ expectedValue: typedAmountField(currency, { whenEmpty: 0 }) });
}

export function productionForm(currency) {
  return productionFields(currency).extend({ amount: typedAmountField(currency) });
}

export const prospectListQuery = listQuery.extend({
  stageId: idField().optional(),
  search: optionalText().optional(),
  attention: z.enum(["noNextStep", "quiet"], "Give noNextStep or quiet").optional()
});

export const stageChangeListQuery = listQuery.extend({ pipelineItemId: idField().optional() });

export const productionListQuery = listQuery.extend({
  pipelineItemId: idField().optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  productType: optionalText().optional()
});
