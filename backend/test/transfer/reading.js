import writeExcelFile from "write-excel-file/node";
import { readImport } from "../../src/service/transfer/reading/readImport.js";

// The reader needs no database, so its tests call it directly. Ids are names here, to keep the assertions short.

const stage = (name, kind, archived = false) => ({ id: name, name, kind, archived });
const user = (name, email) => ({ id: name, name, email });

const FIRM = {
  stages: [
    stage("New", "open"),
    stage("Contacted", "open"),
    stage("Seminar", "open", true),
    stage("Proposal", "open"),
    stage("Signed", "won"),
    stage("Lost", "lost")
  ],
  users: [
    user("Max Manager", "max@example.com"),
    user("Ana Agent", "ana@example.com"),
    user("Sam North", "north@example.com"),
    user("Sam South", "south@example.com")
  ],
  ownerIds: ["Max Manager", "Ana Agent", "Sam North"]
};

export function read(file, { currency = "USD", ...choices } = {}) {
  return readImport({
    bytes: Buffer.from(file),
    firm: { ...FIRM, currency },
    choices: { stageId: "New", ownerId: "Max Manager", stages: {}, owners: {}, ...choices }
  });
}

export async function prospectsIn(file, choices) {
  return (await read(file, choices)).prospects.map(({ fields }) => fields);
}

export async function valuesIn(file, field, choices) {
  return (await prospectsIn(file, choices)).map((prospect) => prospect[field]);
}

export async function problemsIn(file, choices) {
  return (await read(file, choices)).problems.map(({ row, message }) => `${row}: ${message}`);
}

// A row for each of these cells, under this heading.
export function fileWith(heading, ...cells) {
  return [`Name,${heading}`, ...cells.map((cell) => `Ann,"${cell}"`)].join("\n");
}

export function workbook(rowsBySheet) {
  return writeExcelFile(Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
