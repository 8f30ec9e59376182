import { writeInOrganization } from "../../repository/orgWrite.js";
import { forbidden, invalid, notFound } from "../errors.js";

// Every phone holds these lists whole.
const MAX_LIST_ENTRIES = 200;

export function requireAdmin(user) {
  if (user.role !== "admin") throw forbidden("Only an admin can do that");
}

export function writeAsAdmin({ db }, user, work) {
  requireAdmin(user);
  return writeInOrganization(db, user.orgId, work);
}

// The rest are the rules that teams, activity types and stages share. `entries` is the organization's whole list.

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
