import * as z from "zod";
import { dayField, periodError } from "./fields.js";
import { scopeField } from "./records.js";

function checkPeriod({ from, to }, context) {
  const message = periodError(from, to);
  if (message) context.addIssue({ code: "custom", path: ["to"], message });
}

const periodFields = z.object({ from: dayField, to: dayField });

export const reportPeriodSchema = periodFields.superRefine(checkPeriod);

export const reportQuery = periodFields.extend({ scope: scopeField.default("me") }).superRefine(checkPeriod);

export const teamOverviewQuery = z.object({ scope: scopeField.default("team") });
