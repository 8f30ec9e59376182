import { MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import chardet from "chardet";
import { unzipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
// Unlike the Node entry, this one never unpacks more than the sizes that the archive declares.
import readExcelFile from "read-excel-file/universal";
import { ApiError, tooLarge } from "../../errors.js";
import { SAVE_AGAIN, tooManyRows, unreadableFile } from "../refusals.js";
import { isFilled } from "./cells.js";

const MAX_UNPACKED_MEGABYTES = 50;
// Past the limit whatever stands above the header, so a file with more is refused without being read to its end.
const MOST_ROWS_WORTH_READING = 2 * MAX_IMPORT_ROWS;
const WORKBOOK_START = "PK\x03\x04";

// What people pick by mistake, by its first bytes.
const OTHER_KINDS = [
  { start: "%PDF", name: "a PDF" },
  { start: "\xd0\xcf\x11\xe0", name: "an old .xls workbook, or has a password" },
  { start: "\x89PNG", name: "a picture" },
  { start: "\xff\xd8\xff", name: "a picture" },
  { start: "BEGIN:VCARD", name: "a contact card" }
];

function startsWith(bytes, start) {
  return bytes.toString("latin1", 0, start.length) === start;
}

function unpackedSize(bytes) {
  let size = 0;
  const countAndSkip = (entry) => {
    size += Math.max(entry.originalSize, entry.size);
    return false;
  };
  unzipSync(bytes, { filter: countAndSkip });
  return size;
}

async function readWorkbook(bytes) {
  if (unpackedSize(bytes) > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the list alone, as CSV.`);
  }
  const sheets = await readExcelFile(bytes);
  const numbered = (cells, index) => (cells.some(isFilled) ? { number: index + 1, cells } : []);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.flatMap(numbered) }));
}

function readCsv(bytes, separator) {
  // Notes are stored with one kind of line break, whichever system saved the file.
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, "\n");
  // Empty rows spoil the library's choice of separator, but they count in the row numbers. Hence two passes.
  const { delimiter } = Papa.parse(text, { delimiter: separator, preview: 1, skipEmptyLines: "greedy" }).meta;

  const rows = [];
  let number = 0;
  function step({ data: cells, errors }) {
    number += 1;
    if (cells.some(isFilled)) rows.push({ number, cells, isMisquoted: errors.length > 0 });
    if (rows.length > MOST_ROWS_WORTH_READING) throw tooManyRows();
  }
  Papa.parse(text, { delimiter, step });
  return [{ name: null, rows, separator: delimiter }];
}

// Gives [{ name, rows }]. A CSV file is one sheet without a name. Empty rows are left out, and each other is
// { number, cells }, with the number that a spreadsheet shows for it.
export async function readSheets(bytes, separator) {
  const otherKind = OTHER_KINDS.find(({ start }) => startsWith(bytes, start));
  if (otherKind) throw unreadableFile(`This file is ${otherKind.name}. ${SAVE_AGAIN}`);

  try {
    return startsWith(bytes, WORKBOOK_START) ? await readWorkbook(bytes) : readCsv(bytes, separator);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unreadableFile(`This file is damaged, or is neither .xlsx nor CSV. ${SAVE_AGAIN}`);
  }
}
