import { cellText, filledTexts, isFilled, plainWords } from "./cells.js";

const TOTAL_LABEL =
  /^(grand |sub ?)?(totals?|sum|summe|gesamt|average|count)( (value|amount|pipeline|prospects|records|rows|\d+))*$/;
const FOOTNOTE =
  /^((exported|generated|printed|downloaded) (on|by|from|at|\d)|(source|notes?):|page \d|\d+ (rows|records)\b|confidential( information|$)|copyright [©(\d]|©|# )/i;
const DIVIDING_LINE = /^[-–—_=*`~.:]+$/;

// "Total Wellness" is a prospect, and so is a "Total" with an email address or a stage.
function isTotal([label, ...others]) {
  return others.every((text) => /\d/.test(text) && !text.includes("@")) && TOTAL_LABEL.test(plainWords(label));
}

function repeatsHeader(cells, header) {
  return header.cells.every((heading, position) => cellText(heading) === cellText(cells[position]));
}

// Why a row under the header cannot be read as a prospect, or null.
export function strayRowReason({ cells }, header) {
  const texts = filledTexts(cells);
  if (isTotal(texts)) return "This row is a total.";
  if (texts.length === 1 && FOOTNOTE.test(texts[0])) return "This row is a note about the list.";
  if (DIVIDING_LINE.test(texts.join(""))) return "This row is a dividing line.";
  if (!header) return null;

  if (repeatsHeader(cells, header)) return "This row repeats the headings.";
  if (cells.slice(header.cells.length).some(isFilled)) {
    return "This row has more cells than there are headings. Put quotation marks around a value that has the separator in it.";
  }
  return null;
}
