import { invalid, notFound } from "../errors.js";

// What teams, activity types and stages have in common. `entries` is the organization's whole list of one of them.

// Every phone holds these lists whole.
const MAX_LIST_ENTRIES = 200;

export function requireEntry(entries, id, noun) {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw notFound(`There is no such ${noun}`);
  return entry;
}

export function requirePlaceInList(entries, entry, noun) {
  const others = entries.filter((other) => other.id !== entry.id);
  if (others.length >= MAX_LIST_ENTRIES) {
    throw invalid({ name: `An organization can have at most ${MAX_LIST_ENTRIES} ${noun}s` });
  }
  const isNamesake = (other) => !other.archived && other.name.toLowerCase() === entry.name.toLowerCase();
  if (!entry.archived && others.some(isNamesake)) {
    throw invalid({ name: `Another ${noun} is already named ${entry.name}` });
  }
}

export function requireSaved(wasSaved) {
  if (!wasSaved) throw invalid({ id: "That id is already in use" });
}

// The list with `entry` at the position that its `order` names.
export function withEntryInPlace(entries, entry) {
  return entries.filter((other) => other.id !== entry.id).toSpliced(entry.order, 0, entry);
}

// The rows to save once the list is numbered from 0: `entry`, and each one whose position has changed.
export function rowsToRenumber(entries, entry) {
  return entries.flatMap((row, order) => (row === entry || row.order !== order ? [{ ...row, order }] : []));
}
