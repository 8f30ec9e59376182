import { foldText } from "@fieldpace/rules/search";

const LONGEST_EXCERPT = 60;

// A workbook's cell may also be a number, a date, true, false or null.
export function cellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  return String(cell ?? "").trim();
}

export function isFilled(cell) {
  return cellText(cell) !== "";
}

// A cell like this may be a whole row that was not split, because the separator was guessed wrong.
export function holdsSeparator(cell) {
  return /[;|\t]/.test(cellText(cell));
}

export function filledTexts(cells) {
  return cells.map(cellText).filter(Boolean);
}

// "E-mail Address" gives "e mail address".
export function plainWords(text) {
  return (foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []).join(" ");
}

export function excerpt(text) {
  const start = text.slice(0, LONGEST_EXCERPT).toWellFormed().replace(/\s+/g, " ");
  return text.length > LONGEST_EXCERPT ? `${start}…` : start;
}
