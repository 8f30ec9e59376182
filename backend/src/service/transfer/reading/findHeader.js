import { filledTexts } from "./cells.js";
import { meaningOf } from "./headings.js";

const EMAIL_OR_PHONE = /\w@\w|\d{3}[ .-]?\d{4}/;

export function holdsContactDetails({ cells }) {
  return filledTexts(cells).some((text) => EMAIL_OR_PHONE.test(text));
}

function countMeanings({ cells }) {
  return new Set(filledTexts(cells).flatMap((text) => meaningOf(text)?.field ?? [])).size;
}

/**
 * The header is the row that names the most fields. Gives { headerRow, fieldCount }, with 0 for a sheet without one.
 * One known word is weak evidence, as "Lead" or "Mobile" may be a value. So it counts only down to the table's top.
 */
export function findHeader(firstRows) {
  const tableTop = firstRows.find(({ cells }) => filledTexts(cells).length > 1);
  const [best] = firstRows
    .filter((row) => !holdsContactDetails(row))
    .map((row) => ({ headerRow: row.number, fieldCount: countMeanings(row) }))
    .filter(({ headerRow, fieldCount }) => fieldCount >= (headerRow > tableTop?.number ? 2 : 1))
    .sort((one, other) => other.fieldCount - one.fieldCount);
  if (best) return best;

  const hasUnknownHeadings = tableTop && !holdsContactDetails(tableTop);
  return { headerRow: hasUnknownHeadings ? tableTop.number : 0, fieldCount: 0 };
}
