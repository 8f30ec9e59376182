import assert from "node:assert/strict";
import { test } from "node:test";
import { fileWith, problemsIn, read, valuesIn, workbook } from "./reading.js";

const BAD_VALUES = [
  ["Value", "ask later", "expectedValue", 0],
  ["Value", "-5", "expectedValue", 0],
  ["Value", "€80", "expectedValue", 0],
  ["Email", "none", "email", ""],
  ["Email", "ann lee@example.com", "email", ""],
  ["Phone", "3.03556E+09", "phone", ""],
  ["Phone", "unknown", "phone", ""],
  ["Company", "x".repeat(121), "company", ""]
];

for (const [heading, cell, field, empty] of BAD_VALUES) {
  test(`${heading} ${cell.slice(0, 20)} is reported with its row and left empty`, async () => {
    const { prospects, problems } = await read(fileWith(heading, cell));

    assert.equal(prospects[0].fields[field], empty);
    assert.deepEqual(
      problems.map((problem) => [problem.row, problem.kind, problem.field]),
      [[2, "value", field]]
    );
  });
}

test("of two phones in a cell the first is taken, and the row says so", async () => {
  const file = fileWith("Phone", "555-0001 ::: 555-0002", "555-0003 / 555-0004", "555-0005\n555-0006");

  assert.deepEqual(await valuesIn(file, "phone"), ["555-0001", "555-0003", "555-0005"]);
  assert.equal((await problemsIn(file))[1], "3: Phone “555-0003 / 555-0004” has several numbers. The first is taken.");
});

test("a slash or an extension within one phone leaves it whole", async () => {
  const phones = ["030/1234567", "555-0142, ext. 3"];

  assert.deepEqual(await valuesIn(fileWith("Phone", ...phones), "phone"), phones);
});

test("a phone that was saved as a number gains no digit", async () => {
  assert.deepEqual(await valuesIn(fileWith("Phone", "3035550140.0"), "phone"), ["3035550140"]);
});

test("an email address is taken out of what a mail app puts around it", async () => {
  const file = fileWith("Email", "Ann Lee <A@example.com>", "mailto:a@example.com", "a@example.com; b@example.com");

  assert.deepEqual(await valuesIn(file, "email"), ["a@example.com", "a@example.com", "a@example.com"]);
});

test("a name that is wrapped in its cell becomes one line", async () => {
  assert.deepEqual(await valuesIn('Name,Notes\n"Ann\nLee\0",', "prospectName"), ["Ann Lee"]);
});

test("a name that is too long holds its row back", async () => {
  assert.deepEqual(await problemsIn(`Name\n${"x".repeat(121)}`), [
    "2: The name cannot be saved. Use at most 120 characters."
  ]);
});

test("only the row in another currency is held back", async () => {
  const file = "Name,Value,Currency\nAnn,5,usd.\nBo,5,GBP\nCy,5,US$\nDi,5,";

  assert.deepEqual(await problemsIn(file), ["3: The amount is in GBP, and your organization uses USD."]);
});

test("a currency in the heading counts for every amount under it", async () => {
  assert.deepEqual(await problemsIn("Name,Value (€)\nAnn,5"), [
    "2: The amount is in €, and your organization uses USD."
  ]);
});

test("a point before three digits is read as thousands, and the row says so", async () => {
  assert.deepEqual(await problemsIn(fileWith("Value", "1.250")), ["2: Expected value “1.250” is read as $1,250.00."]);
});

test("among decimal commas, a point before three digits needs no remark", async () => {
  assert.deepEqual(await problemsIn(fileWith("Value", "1.250", "12,50")), []);
});

test("among decimal points, a point before three digits is not taken for thousands", async () => {
  assert.deepEqual(await problemsIn(fileWith("Value", "833.333", "12.50")), [
    "2: Expected value “833.333” is left out. It could be thousands or a fraction."
  ]);
});

test("an amount in full-width digits is read", async () => {
  assert.deepEqual(await valuesIn(fileWith("Value", "２５００"), "expectedValue", { currency: "JPY" }), [2500]);
});

test("a workbook's fraction of a cent is rounded, and the row says so", async () => {
  const file = await workbook({
    List: [
      ["Name", "Value"],
      ["Ann", 833.333],
      ["Bo", 0.1 + 0.2]
    ]
  });

  assert.deepEqual(await valuesIn(file, "expectedValue"), [83333, 30]);
  assert.deepEqual(await problemsIn(file), ["2: Expected value “833.333” is rounded to $833.33."]);
});
