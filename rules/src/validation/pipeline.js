import * as z from "zod";
import {
  amountField,
  dayField,
  idField,
  notesField,
  optionalEmailField,
  optionalText,
  requiredText
} from "./fields.js";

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
