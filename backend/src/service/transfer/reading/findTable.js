import { MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import { invalid, tooLarge } from "../../errors.js";
import { SAVE_AGAIN, tooManyRows, unreadableFile } from "../refusals.js";
import { cellText, excerpt, filledTexts, isFilled } from "./cells.js";
import { findHeader } from "./findHeader.js";
import { namesGovernmentId } from "./headings.js";

const MAX_COLUMNS = 1000;
const ROWS_SEARCHED_FOR_HEADER = 30;
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

function withHeader(sheet) {
  const { rows } = sheet;
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.findLastIndex(isFilled) + 1), 0);
  if (width > MAX_COLUMNS) throw tooLarge(`A file can have at most ${numberText(MAX_COLUMNS)} columns.`);

  const firstRows = rows.slice(0, ROWS_SEARCHED_FOR_HEADER);
  return { ...sheet, width, firstRows, ...findHeader(firstRows) };
}

function chooseSheet(sheets, name) {
  if (sheets.length === 0) throw unreadableFile("This file is empty.");
  if (name === undefined) return sheets.toSorted((one, other) => other.fieldCount - one.fieldCount)[0];

  const sheet = sheets.find((each) => each.name === name);
  if (!sheet) throw invalid({ sheet: "The file has no sheet with that name, or it is empty" });
  return sheet;
}

function requireReadable({ fieldCount, firstRows, rows }) {
  if (fieldCount === 0 && firstRows.some(({ cells }) => CONTROL_CHARACTER.test(cells.join("")))) {
    throw unreadableFile(`This file is not a spreadsheet, or its text is in an unknown encoding. ${SAVE_AGAIN}`);
  }
  // The rows after it would be read as part of one cell.
  const misquoted = rows.find((row) => row.isMisquoted);
  if (misquoted) {
    throw unreadableFile(`Row ${misquoted.number} has a quotation mark (") that is out of place or never closed.`);
  }
}

function requireRowCount(count) {
  if (count === 0) throw unreadableFile("This file has headings, but no rows under them.");
  if (count > MAX_IMPORT_ROWS) throw tooManyRows();
}

// A, B ... Z, AA, AB
function columnLetters(position) {
  const letter = String.fromCharCode("A".charCodeAt(0) + (position % 26));
  return position < 26 ? letter : columnLetters(Math.floor(position / 26) - 1) + letter;
}

function describeColumn(position, header, rows) {
  const heading = excerpt(cellText(header?.cells[position])) || `Column ${columnLetters(position)}`;
  if (namesGovernmentId(heading)) return { heading, example: "", isWithheld: true };

  const firstFilled = rows.find(({ cells }) => isFilled(cells[position]));
  return { heading, example: excerpt(cellText(firstFilled?.cells[position])), isWithheld: false };
}

function describeRow({ number, cells }, columns) {
  const shownCells = columns.map(({ isWithheld }, position) => (isWithheld ? "" : cells[position]));
  return { row: number, text: excerpt(filledTexts(shownCells).join(", ")) };
}

// Finds the list among a file's sheets and rows. `layout` says where, so that the user can choose otherwise.
export function findTable(allSheets, choices) {
  const sheets = allSheets.map(withHeader).filter((sheet) => sheet.rows.length > 0);
  const sheet = chooseSheet(sheets, choices.sheet);
  requireReadable(sheet);

  const headerRow = choices.headerRow ?? sheet.headerRow;
  const header = sheet.rows.find((row) => row.number === headerRow);
  const rows = sheet.rows.filter((row) => row.number > headerRow);
  requireRowCount(rows.length);

  const columns = Array.from({ length: sheet.width }, (_, position) => describeColumn(position, header, rows));
  return {
    header,
    rows,
    rowsAbove: sheet.rows.filter((row) => row.number < headerRow),
    columns,
    layout: {
      sheets: sheets.flatMap(({ name }) => name ?? []),
      sheet: sheet.name,
      separator: sheet.separator ?? null,
      headerRow,
      firstRows: sheet.firstRows.map((row) => describeRow(row, columns))
    }
  };
}
