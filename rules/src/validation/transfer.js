import * as z from "zod";
import { IMPORT_FIELDS } from "../importMapping.js";
import { dayField, ENDS_TOO_SOON_MESSAGE, idField, optionalText } from "./fields.js";
import { queryFlagField, scopeField } from "./records.js";

const MAX_FILE_NAME_LENGTH = 255;
const MAPPING_MESSAGE = 'Give a list of column positions for each field, such as {"prospectName":[0]}';
const HEADER_MESSAGE = "Give the number of the row with the headings, or 0 for none";

// The body is the file, so the choices travel in the query.
function jsonField(schema) {
  const parse = (text, context) => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: "custom", message: "Give a JSON object" });
      return z.NEVER;
    }
  };
  return z.string("Give a JSON object").transform(parse).pipe(schema);
}

const positionsField = z
  .array(z.int(MAPPING_MESSAGE).min(0, MAPPING_MESSAGE), MAPPING_MESSAGE)
  .transform((positions) => [...new Set(positions)])
  .default([]);

const mappingField = z.strictObject(
  Object.fromEntries(IMPORT_FIELDS.map((field) => [field, positionsField])),
  `Give an object whose keys are among ${IMPORT_FIELDS.join(", ")}`
);

const matchesField = z.record(z.string(), idField(), "Give an id for each of the file's values");

export const importQuery = z.object({
  fileName: optionalText(MAX_FILE_NAME_LENGTH).default(""),
  sheet: z.string("Give the name of a sheet").optional(),
  separator: z.enum([",", ";", "\t", "|"], "Give a comma, a semicolon, a tab or a bar").optional(),
  headerRow: z.coerce.number(HEADER_MESSAGE).int(HEADER_MESSAGE).min(0, HEADER_MESSAGE).optional(),
  mapping: jsonField(mappingField).optional(),
  stages: jsonField(matchesField).default({}),
  owners: jsonField(matchesField).default({}),
  stageId: idField("Choose a stage").optional(),
  ownerId: idField("Choose an owner").optional(),
  keepDuplicates: queryFlagField.default(false)
});

export const exportQuery = z
  .object({ scope: scopeField.optional(), from: dayField.optional(), to: dayField.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], error: ENDS_TOO_SOON_MESSAGE });
