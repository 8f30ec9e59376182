import { AFTER_MESSAGE } from "@fieldpace/rules/validation/records";
import { invalid } from "../errors.js";

// Turns what `readPage` gave into a list's answer.
export function presentPage(page, presentRow) {
  if (!page) throw invalid({ after: AFTER_MESSAGE });
  return { items: page.rows.map((row) => presentRow(row)), next: page.next };
}
