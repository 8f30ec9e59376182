import { MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import { invalid, tooLarge } from "../errors.js";

export const SAVE_AGAIN = "Save the list as .xlsx or as CSV UTF-8, and choose that file.";

export function unreadableFile(message) {
  return invalid({ file: message });
}

export function tooManyRows() {
  return tooLarge(`A file can have at most ${numberText(MAX_IMPORT_ROWS)} rows. Split this one into several.`);
}
