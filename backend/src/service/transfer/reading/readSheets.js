import chardet from "chardet";
import { unzipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
// Unlike the Node entry, this one never unpacks more than the sizes that the archive declares.
import readExcelFile from "read-excel-file/universal";
import { ApiError } from "../../errors.js";
import { SAVE_AGAIN, tooLarge, unreadableFile } from "../refusals.js";

const MAX_UNPACKED_MEGABYTES = 50;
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
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}

function readCsv(bytes, separator) {
  // Notes are stored with one kind of line break, whichever system saved the file.
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, "\n");
  // Empty rows spoil the library's choice of separator, but they count in the row numbers. Hence two passes.
  const { delimiter } = Papa.parse(text, { delimiter: separator, preview: 1, skipEmptyLines: "greedy" }).meta;
  const { data, errors } = Papa.parse(text, { delimiter });
  return [{ name: null, rows: data, separator: delimiter, misquotedRow: errors[0] && errors[0].row + 1 }];
}

// Gives [{ name, rows }], where a row is a list of cells. A CSV file is one sheet without a name.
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
