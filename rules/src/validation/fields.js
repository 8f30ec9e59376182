import * as z from "zod";
import { MAX_EMAIL_LENGTH, MAX_NOTES_LENGTH, MAX_PERIOD_YEARS, MAX_TITLE_LENGTH } from "../limits.js";
import { amountError, numberText, parseMoney } from "../money.js";
import { isPeriodTooLong } from "../periods.js";

// PostgreSQL can store neither a NUL nor half of an emoji.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const OUT_OF_RANGE = "Choose a date between 1970 and 2199";

export const UNSTORABLE_MESSAGE = "Remove the character that cannot be saved";
export const ENDS_TOO_SOON_MESSAGE = "The end date must be on or after the start date";

export function isStorable(text) {
  return !UNSTORABLE.test(text);
}

function isInRange(dayOrTime) {
  return dayOrTime >= "1970" && dayOrTime < "2200";
}

// An emoji counts as one character, although JavaScript counts it as two.
function fitsIn(text, maxLength) {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}

export function optionalText(maxLength = MAX_TITLE_LENGTH, missingMessage = "Enter text") {
  return z
    .string(missingMessage)
    .trim()
    .refine((text) => fitsIn(text, maxLength), `Use at most ${numberText(maxLength)} characters`)
    .refine(isStorable, UNSTORABLE_MESSAGE);
}

export function requiredText(missingMessage) {
  return optionalText(MAX_TITLE_LENGTH, missingMessage).min(1, missingMessage);
}

export const notesField = optionalText(MAX_NOTES_LENGTH);

export const optionalEmailField = optionalText(MAX_EMAIL_LENGTH, "Enter an email address")
  .toLowerCase()
  .refine((text) => text === "" || z.regexes.email.test(text), "Enter an email address such as name@example.com");

export const emailField = optionalEmailField.min(1, "Enter an email address");

export function idField(message = "Give a UUID") {
  return z.guid(message).toLowerCase();
}

export const flagField = z.boolean("Give true or false");

export const dayField = z.iso
  .date({ error: "Choose a date", abort: true })
  .refine(isInRange, { error: OUT_OF_RANGE, abort: true });

export const timeField = z.iso
  .datetime({ offset: true, error: "Choose a date and time" })
  .refine(isInRange, OUT_OF_RANGE)
  .transform((time) => new Date(time).toISOString());

// Minor units, as the API carries them.
export function amountField(currency) {
  return z
    .int("Give a whole number of minor units")
    .min(0, "An amount cannot be negative")
    .superRefine((amount, context) => {
      const message = amountError(amount, currency);
      if (message) context.addIssue({ code: "custom", message });
    });
}

// Text as a person types it, read into minor units. Without `whenEmpty`, an amount is required.
export function typedAmountField(currency, { whenEmpty } = {}) {
  return z.string().transform((text, context) => {
    if (text.trim() === "" && whenEmpty !== undefined) return whenEmpty;

    const { amount, error } = parseMoney(text, currency);
    if (error) context.addIssue({ code: "custom", message: error });
    return amount;
  });
}

// The message for a period's last day, or null.
export function periodError(from, to) {
  if (to < from) return ENDS_TOO_SOON_MESSAGE;
  return isPeriodTooLong({ from, to }) ? `A period can be at most ${MAX_PERIOD_YEARS} years` : null;
}
