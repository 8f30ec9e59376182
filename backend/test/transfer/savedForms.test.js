import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import { problemsIn, prospectsIn, read, valuesIn, workbook } from "./reading.js";

const ROWS = [
  ["Name", "Phone", "Value", "Notes"],
  ["Zoé Marchand", "303 555 0140", "1200.50", "Wants the €200 plan and will call in the spring"],
  ["Seán O’Dowd", "303 555 0141", "800", "Met at the seminar"]
];
const SHARED = { company: "", email: "", productType: "", stageId: "New", ownerId: "Max Manager" };
const PROSPECTS = [
  { ...SHARED, prospectName: "Zoé Marchand", phone: "303 555 0140", expectedValue: 120050, notes: ROWS[1][3] },
  { ...SHARED, prospectName: "Seán O’Dowd", phone: "303 555 0141", expectedValue: 80000, notes: ROWS[2][3] }
];

const csv = (rows, separator = ",") => rows.map((cells) => `${cells.join(separator)}\n`).join("");
const CLEAN = csv(ROWS);

const SAVED_FORMS = {
  commas: CLEAN,
  "semicolons and decimal commas": csv(ROWS, ";").replace("1200.50", "1.200,50"),
  tabs: csv(ROWS, "\t"),
  bars: csv(ROWS, "|"),
  "a separator named on the first line": `sep=;\n${csv(ROWS, ";")}`,
  "spaces around the cells": csv(ROWS, " ; "),
  "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
  "old Mac line ends": CLEAN.replaceAll("\n", "\r"),
  "mixed line ends": CLEAN.replace("\n", "\r\n"),
  "a byte-order mark": `\ufeff${CLEAN}`,
  "Windows-1252 text": iconv.encode(CLEAN, "windows-1252"),
  "UTF-16 text": iconv.encode(csv(ROWS, "\t"), "utf-16"),
  "accents apart from their letters": CLEAN.normalize("NFD"),
  "no-break spaces": CLEAN.replace("Zoé ", "Zoé\u00a0").replace("1200", "1\u00a0200"),
  "a title above the header": `Spring seminar\nExported by,Dana\n\n${CLEAN}`,
  "a total below": `${CLEAN}Total,,2000.50,\n`,
  "a footnote below": `${CLEAN}\nExported on 7 January 2027\n`,
  "a line under the header": csv([ROWS[0], ["---", "---", "---", "---"], ROWS[1], ROWS[2]]),
  "the header repeated": csv([ROWS[0], ROWS[1], ROWS[0], ROWS[2]]),
  "empty rows": csv([[], ROWS[0], [], ROWS[1], ["", "", "", ""], ROWS[2], []], ";"),
  "an empty first column": csv(ROWS.map((cells) => ["", ...cells])),
  "headings in another case": CLEAN.replace("Name,Phone,Value", "FULL_NAME,phoneNumber,expected value ($)"),
  "columns in another order": csv(ROWS.map((cells) => cells.toReversed())),
  "currency symbols": CLEAN.replace("1200.50", '"$1,200.50"').replace("800", "800 USD")
};

for (const [form, file] of Object.entries(SAVED_FORMS)) {
  test(`a file with ${form} gives the same prospects`, async () => {
    assert.deepEqual(await prospectsIn(file), PROSPECTS);
  });
}

test("a workbook gives the same prospects", async () => {
  const withNumbers = ROWS.slice(1).map((cells) => cells.with(2, Number(cells[2])));

  assert.deepEqual(await prospectsIn(await workbook({ List: [ROWS[0], ...withNumbers] })), PROSPECTS);
});

test("the list is found behind a workbook's cover sheet", async () => {
  const { layout } = await read(await workbook({ Cover: [["Spring seminar"]], List: ROWS }));

  assert.deepEqual([layout.sheets, layout.sheet], [["Cover", "List"], "List"]);
});

test("the user can choose another sheet", async () => {
  const file = await workbook({ List: ROWS, Later: [["Name"], ["Ann Lee"]] });

  assert.deepEqual(await valuesIn(file, "prospectName", { sheet: "Later" }), ["Ann Lee"]);
});

test("a separator that was not guessed is named as the cause, and no row is misread", async () => {
  const { prospects, problems } = await read("Spring seminar\nCompany;Name\nElm Bakery;Ann Lee");

  assert.deepEqual(prospects, []);
  assert.match(problems[0].message, /Check the separator/);
});

test("the user can name a separator that was not guessed", async () => {
  const file = "Spring seminar\nName;Phone\nAnn Lee;303 555 0140";

  assert.deepEqual(await valuesIn(file, "phone", { separator: ";" }), ["303 555 0140"]);
});

test("row numbers are a spreadsheet's, counting titles and empty rows but not the lines within a cell", async () => {
  assert.deepEqual(await problemsIn('Title\n\nName,Notes\nAnn,"One\nTwo"\n\n,Three'), ["6: This row has no name."]);
});

test("a total is reported, not dropped in silence", async () => {
  assert.deepEqual(await problemsIn("Name,Value\nAnn,5\nGrand total:,5"), ["3: This row is a total."]);
});

test("a company whose name starts with Total is a prospect", async () => {
  assert.deepEqual(await valuesIn("Name,Value\nTotal Wellness,5", "prospectName"), ["Total Wellness"]);
});

test("a prospect that was sorted above the header is reported", async () => {
  const file = "Ann,303 555 0140\nName,Phone\nZed,303 555 0141";

  assert.deepEqual(await problemsIn(file), ["1: This row is above the headings."]);
});

test("a row that an unquoted comma has shifted is held back", async () => {
  const { prospects, problems } = await read("Name,Value\nAnn,2,500");

  assert.deepEqual(prospects, []);
  assert.match(problems[0].message, /more cells than there are headings/);
});
