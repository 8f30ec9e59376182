import { IMPORT_FIELDS } from "@fieldpace/rules/importMapping";
import { digitsOf } from "@fieldpace/rules/search";
import { plainWords } from "./cells.js";
import { meaningOf } from "./headings.js";

// A column headed "Contact" may hold the person, their phone or their email. One headed "Client #" holds none of them.
function fieldOf({ heading, example }) {
  const meaning = meaningOf(heading);
  if (meaning?.field !== "prospectName" || meaning.rank === 0) return meaning;

  if (example.includes("@")) return { field: "email", rank: Infinity };
  if (!/\d/.test(example)) return meaning;
  return /contact/i.test(heading) ? { field: "phone", rank: Infinity } : undefined;
}

// Beside "Surname", a column headed "Name" holds the first name, unless its names already have the surname in them.
function withNameAsHalf(mapping, columns) {
  const { prospectName, firstName, lastName } = mapping;
  const halves = [...firstName, ...lastName];
  if (prospectName.length === 0 || halves.length !== 1) return mapping;

  const wordsAt = (position) => plainWords(columns[position].example).split(" ");
  const isWholeName = wordsAt(halves[0]).every((word) => wordsAt(prospectName[0]).includes(word));
  if (isWholeName) return mapping;
  return { ...mapping, prospectName: [], [firstName.length > 0 ? "lastName" : "firstName"]: prospectName };
}

// A deal's title says what is being sold to the person. In a file without people, it is the only name there is.
function withDealTitle(mapping, dealTitle) {
  const hasPeople = [mapping.prospectName, mapping.firstName, mapping.lastName].flat().length > 0;
  if (!hasPeople) return { ...mapping, prospectName: dealTitle };
  if (mapping.productType.length === 0) return { ...mapping, productType: dealTitle };
  return { ...mapping, notes: [...dealTitle, ...mapping.notes] };
}

function withStatusAsStage(mapping) {
  return mapping.stage.length > 0 ? mapping : { ...mapping, stage: mapping.status, status: [] };
}

// "Phone 1" comes before "Phone 2" wherever the two stand in the file.
function byPreference(one, other) {
  return one.rank - other.rank || Number(digitsOf(one.heading)) - Number(digitsOf(other.heading));
}

export function guessMapping(columns) {
  const meanings = columns
    .map((column, position) => ({ ...column, ...fieldOf(column), position }))
    .filter((column) => column.field && column.example !== "")
    .sort(byPreference);
  const positionsOf = (field) => meanings.filter((column) => column.field === field).map((column) => column.position);

  const mapping = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, positionsOf(field)]));
  return withStatusAsStage(withDealTitle(withNameAsHalf(mapping, columns), positionsOf("dealTitle")));
}
