import { findTimeZoneNames } from "../../repository/accounts/userRepository.js";
import { invalid } from "../errors.js";

// PostgreSQL reads every zone's file to list them, so the list is read once.
let databaseZones;

function isKnownToNode(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Days are worked out both here and in SQL, and each knows zones that the other does not.
export async function requireKnownTimeZone(db, timeZone) {
  databaseZones ??= new Set(await findTimeZoneNames(db));
  if (databaseZones.has(timeZone) && isKnownToNode(timeZone)) return;
  throw invalid({ timeZone: `The time zone "${timeZone}" is not known. Use a city's, such as America/New_York.` });
}
