import * as z from "zod";
import { dayField, idField } from "./fields.js";

export const MAX_TALLIES_AT_ONCE = 200;

const COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_TALLIES_AT_ONCE}`;

export function talliesSchema(today) {
  return z.object({
    activityTypeId: idField("Choose an activity"),
    count: z.int(COUNT_MESSAGE).min(1, COUNT_MESSAGE).max(MAX_TALLIES_AT_ONCE, COUNT_MESSAGE),
    day: dayField.refine((day) => day <= today, "Choose today or an earlier day")
  });
}
