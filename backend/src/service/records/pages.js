import { invalid } from "../errors.js";

// Turns what `readPage` gave into a list's answer.
export function presentPage(page, presentRow) {
  if (!page) throw invalid({ after: "Give the next value of the page before" });
  return { items: page.rows.map((row) => presentRow(row)), next: page.next };
}
