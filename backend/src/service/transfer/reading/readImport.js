import { canNameProspects } from "@fieldpace/rules/importMapping";
import { invalid } from "../../errors.js";
import { excerpt, filledTexts, holdsSeparator } from "./cells.js";
import { holdsContactDetails } from "./findHeader.js";
import { findTable } from "./findTable.js";
import { guessMapping } from "./guessMapping.js";
import { createMatcher, createUserFinder, guessStage, stageLabelOf } from "./matching.js";
import { readSheets } from "./readSheets.js";
import { createRowReader } from "./rowReader.js";
import { strayRowReason } from "./strayRows.js";

function requireImportableColumns(mapping, columns) {
  for (const position of Object.values(mapping).flat()) {
    if (!columns[position]) throw invalid({ mapping: `The file has no column at position ${position}` });
    if (columns[position].isWithheld) throw invalid({ mapping: "Government ids are never imported" });
  }
}

function createMatchers(choices, { stages, users, ownerIds }) {
  const findUser = createUserFinder(users);
  const guessOwnerId = (label) => {
    const id = findUser(label)?.id;
    return ownerIds.includes(id) ? id : undefined;
  };
  const guessStageId = (label) => guessStage(label, stages)?.id;

  return {
    stages: createMatcher({ choices: choices.stages, guess: guessStageId, defaultId: choices.stageId }),
    owners: createMatcher({ choices: choices.owners, guess: guessOwnerId, defaultId: choices.ownerId })
  };
}

function skipped({ number, cells }, message, name = filledTexts(cells)[0]) {
  return { row: number, kind: "skipped", name: excerpt(name), message };
}

// A title above the header needs no mention, but a prospect that was sorted above it does.
function problemsAbove({ rowsAbove, columns }) {
  const fillsTheTable = ({ cells }) => columns.length > 1 && filledTexts(cells).length === columns.length;
  return rowsAbove
    .filter((row) => fillsTheTable(row) || (filledTexts(row.cells).length > 1 && holdsContactDetails(row)))
    .map((row) => skipped(row, "This row is above the headings."));
}

function noNameColumn({ header, rows, layout }) {
  const mayBeUnsplit = layout.separator && rows.some(({ cells }) => cells.some(holdsSeparator));
  const advice = mayBeUnsplit
    ? "Check the separator, or choose which column holds them."
    : "Choose which column holds them.";
  return { ...skipped(header ?? rows[0], `No column of names was found. ${advice}`), kind: "columns" };
}

function readProspects(table, readRow, { stages, owners }) {
  const prospects = [];
  const problems = problemsAbove(table);

  for (const row of table.rows) {
    const strayReason = strayRowReason(row, table.header);
    const reading = strayReason ? { refusal: strayReason } : readRow(row.cells);
    if (reading.refusal) {
      problems.push(skipped(row, reading.refusal, reading.name));
      continue;
    }

    const { name, fields, labels } = reading;
    const place = { stageId: stages.idFor(stageLabelOf(labels)), ownerId: owners.idFor(labels.owner) };
    prospects.push({ row: row.number, fields: { ...fields, ...place } });
    problems.push(
      ...reading.problems.map((each) => ({ row: row.number, kind: "value", name: excerpt(name), ...each }))
    );
  }
  return { prospects, problems };
}

// All that can be said of a file without the database. `firm` is { currency, stages, users, ownerIds }.
export async function readImport({ bytes, choices, firm }) {
  const table = findTable(await readSheets(bytes, choices.separator), choices);
  const { columns, layout } = table;
  const mapping = choices.mapping ?? guessMapping(columns);
  requireImportableColumns(mapping, columns);

  const matchers = createMatchers(choices, firm);
  const readRow = createRowReader(table, mapping, firm.currency);
  const { prospects, problems } = canNameProspects(mapping)
    ? readProspects(table, readRow, matchers)
    : { prospects: [], problems: [noNameColumn(table)] };

  return {
    layout,
    columns,
    mapping,
    stages: matchers.stages.list(),
    owners: matchers.owners.list(),
    prospects,
    problems
  };
}
