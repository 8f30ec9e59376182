import { IMPORT_FIELD_LABELS } from "@fieldpace/rules/importMapping";
import { PROSPECT_DEFAULTS, prospectFields } from "@fieldpace/rules/validation/pipeline";
import { createAmountReader, namesCurrency } from "./amounts.js";
import { cellText, excerpt, isFilled } from "./cells.js";
import { currencyIn } from "./headings.js";
import { readEmail, readNotes, readPhone, readText } from "./values.js";

/**
 * Gives a function from a row's cells to { name, refusal } or { name, fields, problems, labels }.
 * `labels` are the file's own words for the row's stage, status and owner.
 */
export function createRowReader({ columns, rows }, mapping, currency) {
  const rules = prospectFields(currency).shape;
  const headingCurrencies = columns.map(({ heading }) => currencyIn(heading));

  const filledCells = (cells, field) => mapping[field].map((position) => cells[position]).filter(isFilled);
  const textOf = (cells, field) => readText(filledCells(cells, field)[0]).value;

  const amountCells = rows.flatMap(({ cells }) => filledCells(cells, "expectedValue"));
  const optionalFieldReaders = Object.entries({
    company: readText,
    phone: readPhone,
    email: readEmail,
    productType: readText,
    expectedValue: createAmountReader(amountCells, currency),
    notes: readNotes
  });

  function checked(field, reading) {
    if (reading.error) return reading;
    const { data, error } = rules[field].safeParse(reading.value);
    return error ? { error: error.issues[0].message } : { ...reading, value: data };
  }

  function nameOf(cells) {
    const parts = ["firstName", "middleName", "lastName"].map((field) => textOf(cells, field));
    return textOf(cells, "prospectName") || parts.filter(Boolean).join(" ") || textOf(cells, "company");
  }

  function refusalOf(cells, name) {
    if (name === "") return "This row has no name.";
    const { error } = checked("prospectName", { value: name });
    if (error) return `The name cannot be saved. ${error}.`;

    const amountPosition = mapping.expectedValue.find((position) => isFilled(cells[position]));
    if (amountPosition === undefined) return null;
    const rowCurrency = textOf(cells, "currency") || headingCurrencies[amountPosition];
    if (!rowCurrency || namesCurrency(rowCurrency, currency)) return null;
    return `The amount is in ${excerpt(rowCurrency)}, and your organization uses ${currency}.`;
  }

  // Notes gather all their columns. Any other field takes the first good value among its columns.
  function candidatesFor(cells, field) {
    const filled = filledCells(cells, field);
    return field === "notes" && filled.length > 1 ? [filled.map(cellText).join("\n")] : filled;
  }

  function readOptionalFields(cells) {
    const values = { ...PROSPECT_DEFAULTS };
    const problems = [];
    const report = (field, cell, what) =>
      problems.push({ field, message: `${IMPORT_FIELD_LABELS[field]} “${excerpt(cellText(cell))}” ${what}.` });

    for (const [field, read] of optionalFieldReaders) {
      for (const cell of candidatesFor(cells, field)) {
        const { value, error, remark } = checked(field, read(cell));
        if (error) {
          report(field, cell, `is left out. ${error}`);
          continue;
        }
        if (remark) report(field, cell, remark);
        values[field] = value;
        break;
      }
    }
    return { values, problems };
  }

  return (cells) => {
    const name = nameOf(cells);
    const refusal = refusalOf(cells, name);
    if (refusal) return { name, refusal };

    const { values, problems } = readOptionalFields(cells);
    const labels = { stage: textOf(cells, "stage"), status: textOf(cells, "status"), owner: textOf(cells, "owner") };
    return { name, fields: { prospectName: name, ...values }, problems, labels };
  };
}
