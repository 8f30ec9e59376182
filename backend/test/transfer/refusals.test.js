import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { zipSync } from "fflate";
import { ApiError } from "../../src/service/errors.js";
import { read, workbook } from "./reading.js";

const latin1 = (text) => Buffer.from(text, "latin1");
const listOf = (count) => `Name\n${"A\n".repeat(count)}`;

const REFUSED_FILES = [
  ["a file of empty rows", " \n,,\n", /is empty/],
  ["a file with only headings", "Name,Phone\n", /no rows under them/],
  ["a PDF", "%PDF-1.7\n", /is a PDF/],
  ["an old Excel workbook", latin1("\xd0\xcf\x11\xe0\xa1\xb1"), /old \.xls workbook, or has a password/],
  ["a picture", latin1("\x89PNG\r\n"), /is a picture/],
  ["any other binary file", latin1("\x7fELF\x02\x01\x01\0\0"), /not a spreadsheet/],
  ["a Word document", zipSync({ "word/document.xml": latin1("<document/>") }), /neither \.xlsx nor CSV/],
  ["a file with an unclosed quotation mark", 'Name,Notes\nAnn,Hi\nBo,"Hi\nCy,Hi', /Row 3 has a quotation mark/],
  ["a file of 20,001 rows", listOf(20_001), /at most 20,000 rows/],
  ["a file of 1,001 columns", `${"a,".repeat(1000)}a`, /at most 1,000 columns/]
];

for (const [what, file, message] of REFUSED_FILES) {
  test(`${what} is refused with its cause`, async () => {
    await assert.rejects(read(file), message);
  });
}

test("a file of 20,000 rows is read", async () => {
  assert.equal((await read(listOf(20_000))).prospects.length, 20_000);
});

test("a small workbook that unpacks past the limit is refused", async () => {
  const file = zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(51 * 1024 * 1024) }, { level: 1 });

  await assert.rejects(read(file), /unpacks to more than 50 MB/);
});

test("a workbook that was cut short is refused as damaged", async () => {
  const file = await workbook({ List: [["Name"], ["Ann"]] });

  await assert.rejects(read(file.subarray(0, 900)), /damaged/);
});

test("any bytes are either read or refused with a message", async () => {
  const pieces = [
    "Name",
    "Value",
    "Email",
    "Stage",
    "Owner",
    ",",
    ";",
    '"',
    "\n",
    "\r",
    "\0",
    "1.250",
    "é",
    "@",
    "PK\x03\x04"
  ];
  const csvLike = fc.array(fc.constantFrom(...pieces), { size: "medium" }).map((parts) => parts.join(""));
  const isHandled = (file) => read(file).then(Boolean, (error) => error instanceof ApiError);

  await fc.assert(fc.asyncProperty(fc.oneof(fc.uint8Array(), csvLike), isHandled), { seed: 8, numRuns: 300 });
});
