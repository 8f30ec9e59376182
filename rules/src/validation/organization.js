import * as z from "zod";
import { CURRENCIES } from "../currencies.js";
import { flagField, idField, requiredText } from "./fields.js";

// Roles from the least power to the most, and kinds in the order that their stages stand.
export const ROLES = ["agent", "manager", "admin"];
export const STAGE_KINDS = ["open", "won", "lost"];

const WEEKDAY_MESSAGE = "Choose a day from 0 (Sunday) to 6 (Saturday)";
const ORDER_MESSAGE = "Give a position, counted from 0";

export const organizationNameField = requiredText("Enter your organization's name");
export const currencyField = z.enum(Object.keys(CURRENCIES), "Choose a currency from the list");
export const weekdayField = z.int(WEEKDAY_MESSAGE).min(0, WEEKDAY_MESSAGE).max(6, WEEKDAY_MESSAGE);

const roleField = z.enum(ROLES, "Choose agent, manager or admin");
const teamIdField = idField("Choose a team").nullable();
const orderField = z.int(ORDER_MESSAGE).min(0, ORDER_MESSAGE);

export const organizationSchema = z
  .object({ name: organizationNameField, currency: currencyField, weekStart: weekdayField })
  .partial();

export const membershipSchema = z.object({ role: roleField, teamId: teamIdField, active: flagField }).partial();

export const inviteSchema = z.object({ role: roleField, teamId: teamIdField.default(null) });

export const teamSchema = z.object({
  name: requiredText("Enter the team's name"),
  managerIds: z
    .array(idField("Choose managers from the list"), "Give a list")
    .transform((ids) => [...new Set(ids)])
    .optional()
});

export const activityTypeSchema = z.object({
  name: requiredText("Enter the activity type's name"),
  countsAsActivity: flagField.optional(),
  order: orderField.optional(),
  archived: flagField.optional()
});

export const stageSchema = z.object({
  name: requiredText("Enter the stage's name"),
  kind: z.enum(STAGE_KINDS, "Choose open, won or lost").optional(),
  order: orderField.optional(),
  archived: flagField.optional()
});
