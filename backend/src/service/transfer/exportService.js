import { numberText } from "@fieldpace/rules/money";
import Papa from "papaparse";
import { findIdsToExport } from "../../repository/transfer/exportRepository.js";
import { notFound, tooLarge } from "../errors.js";
import { logExport } from "../records/logEntries.js";
import { idsActedFor, ownerIdsFor } from "../records/scope.js";
import { writeAsUser } from "../records/writes.js";
import { inBatches } from "./batches.js";
import { EXPORT_TABLES } from "./exportTables.js";
import { NEEDS_TEXT_MARK } from "./textMark.js";

// The phone holds the whole file in memory.
const MAX_EXPORT_ROWS = 100_000;
// Without it, Excel reads the file in the computer's own code page and garbles accents.
const BYTE_ORDER_MARK = "\ufeff";

function csvLines(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: NEEDS_TEXT_MARK, quotes: needsQuotes })}\r\n`;
}

// Some spreadsheets also split at these, and would take what follows for a cell of its own, formula and all.
function needsQuotes(cell) {
  return /[;\t]/.test(cell);
}

async function* csvChunks({ db, now }, user, { findBatch, columns }, allIds) {
  yield BYTE_ORDER_MARK + csvLines([Object.keys(columns)]);

  const cellsOf = (record) => Object.values(columns).map((cell) => cell(record, user.currency));
  const reader = { visibleOwnerIds: idsActedFor(user), timeZone: user.timeZone, now: now() };
  for (const ids of inBatches(allIds)) {
    const records = await findBatch(db, { ...reader, ids });
    if (records.length > 0) yield csvLines(records.map(cellsOf));
  }
}

// Logs the export, and gives its text in chunks. Each is read when asked for, so a slow phone holds no connection.
export async function startExport(context, user, name, { scope, from, to }) {
  const table = EXPORT_TABLES.get(name);
  if (!table) throw notFound("Export prospects, tasks, production or goals");

  const ownerIds = await ownerIdsFor(context.db, user, { scope });
  const filter = { ownerIds, from, to, timeZone: user.timeZone, limit: MAX_EXPORT_ROWS + 1 };
  const ids = await findIdsToExport(context.db, table.collection, filter);
  if (ids.length > MAX_EXPORT_ROWS) {
    throw tooLarge(`An export can have at most ${numberText(MAX_EXPORT_ROWS)} rows. Choose fewer people or days.`);
  }

  await writeAsUser(context, user, (write) => logExport(write, table.collection, ids.length));
  return csvChunks(context, user, table, ids);
}
