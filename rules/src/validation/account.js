import * as z from "zod";
import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from "../limits.js";
import { NOTIFICATION_KINDS } from "../notifications.js";
import { emailField, isStorable, requiredText, UNSTORABLE_MESSAGE } from "./fields.js";
import { currencyField, organizationNameField, weekdayField } from "./organization.js";

function utf8Length(text) {
  return encodeURIComponent(text).replace(/%../g, "x").length;
}

function withoutRepeats(values) {
  return [...new Set(values)].sort();
}

// bcrypt reads only the first 72 bytes, so a longer password would match others that begin like it.
function passwordText(missingMessage) {
  return z
    .string(missingMessage)
    .min(1, missingMessage)
    .refine(isStorable, { error: UNSTORABLE_MESSAGE, abort: true })
    .refine(
      (text) => utf8Length(text) <= MAX_PASSWORD_BYTES,
      `Use at most ${MAX_PASSWORD_BYTES} bytes (an accented letter or emoji takes several)`
    );
}

const newPasswordField = passwordText("Choose a password").refine(
  (text) => Array.from(text).length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`
);

const nameField = requiredText("Enter your name");
const timeZoneField = requiredText("Give a time zone such as America/New_York");

const newAccountSchema = z.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
  timeZone: timeZoneField.optional()
});

export const foundingSchema = newAccountSchema.extend({
  organizationName: organizationNameField,
  currency: currencyField.default("USD")
});

export const joiningSchema = newAccountSchema.extend({
  inviteCode: requiredText("Enter your invite code").toUpperCase()
});

export const signInSchema = z.object({ email: emailField, password: passwordText("Enter your password") });

export const refreshSchema = z.object({ refreshToken: z.string("Give the refresh token") });

export const resetCodeSchema = z.object({
  email: emailField,
  code: requiredText("Enter your reset code").toUpperCase(),
  password: newPasswordField
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordText("Enter your current password"),
  newPassword: newPasswordField
});

export const profileSchema = z
  .object({
    name: nameField,
    timeZone: timeZoneField,
    workdays: z
      .array(weekdayField, "Choose your workdays")
      .min(1, "Choose at least one workday")
      .transform(withoutRepeats),
    mutedNotifications: z
      .array(z.enum(NOTIFICATION_KINDS, `Choose from ${NOTIFICATION_KINDS.join(", ")}`), "Give a list")
      .transform(withoutRepeats)
  })
  .partial();
