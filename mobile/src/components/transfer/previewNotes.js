import { sumOf } from "@fieldpace/rules/rows";
import { countText } from "../../utils/countText";

const MOST_NAMED = 3;

// “Fax”, “Birthday”, “City” and 4 more
function quotedList(names) {
  const named = names.slice(0, MOST_NAMED).map((name) => `“${name}”`);
  return named.join(", ") + (names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : "");
}

function unmatchedNote(matches, noun, defaultName) {
  const unmatched = matches.filter((match) => !match.isMatched);
  if (unmatched.length === 0) return null;

  const labels = quotedList(unmatched.map((match) => match.label));
  const rows = countText(sumOf(unmatched, "rows"), "row goes", "rows go");
  return { tone: "warning", message: `No ${noun} matches ${labels}, so ${rows} to ${defaultName}.` };
}

function ownersNote(owners, { ownerName, canChooseOwners }) {
  if (canChooseOwners) return unmatchedNote(owners, "one you oversee", ownerName);
  if (owners.every((match) => match.isMatched)) return null;
  return { tone: "warning", message: "The file names other owners, but every row goes to you.", isFinal: true };
}

function unusedColumnsNote({ columns, mapping }) {
  const used = Object.values(mapping).flat();
  const unused = columns.filter((column, position) => column.example !== "" && !used.includes(position));
  if (unused.length === 0) return null;
  return { tone: "neutral", message: `Not imported: ${quotedList(unused.map((column) => column.heading))}.` };
}

function sheetNote({ sheets, sheet }) {
  if (sheets.length < 2) return null;
  return { tone: "neutral", message: `Of the file’s ${sheets.length} sheets, only “${sheet}” is read.` };
}

// What the reading assumed or left out, as [{ tone, message, isFinal }]. The user can change all but a final one.
export function previewNotes(preview, defaults) {
  return [
    unmatchedNote(preview.stages, "stage", defaults.stageName),
    ownersNote(preview.owners, defaults),
    sheetNote(preview.layout),
    unusedColumnsNote(preview)
  ].filter(Boolean);
}
