import { isDeepStrictEqual } from "node:util";
import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { selectNotSaved } from "../../src/store/edits/queueSlice";
import { selectOwnRecords } from "../../src/store/records/recordSelectors";

// A list adds these to a record. Sync does not.
const WORKED_OUT_FIELDS = {
  goals: ["actual"],
  pipelineItems: ["nextTask", "lastContactOn", "hasProduction"],
  production: ["prospectName"]
};

async function listFor(person, path) {
  return (await person.get(`${path}${path.includes("?") ? "&" : "?"}limit=200`)).body.items ?? [];
}

function comparable(collection, records) {
  const ignored = WORKED_OUT_FIELDS[collection] ?? [];
  const storedFields = (record) => Object.entries(record).filter(([name]) => !ignored.includes(name));
  return Array.from(records, (record) => JSON.stringify(storedFields(record).sort())).sort();
}

async function ownOnServer(person, collection) {
  if (collection !== "stageChanges") return listFor(person, `${COLLECTION_PATHS[collection]}?ownerId=${person.id}`);

  const prospects = await ownOnServer(person, "pipelineItems");
  return (await Promise.all(prospects.map(({ id }) => listFor(person, `/stage-changes?pipelineItemId=${id}`)))).flat();
}

async function differencesOn(phone) {
  const differences = [];
  for (const collection of Object.keys(COLLECTION_PATHS)) {
    const onPhone = comparable(collection, await phone.run(({ getState }) => selectOwnRecords(getState(), collection)));
    const onServer = comparable(collection, await ownOnServer(phone.person, collection));
    if (!isDeepStrictEqual(onPhone, onServer)) differences.push({ collection, onPhone, onServer });
  }
  return differences;
}

// Every record anywhere in the phone's storage: the cache, the saved answers and Not saved.
function storedRecords(phone) {
  const records = [];
  for (const text of phone.device.keyValue.values.values()) {
    JSON.parse(text, (name, value) => {
      const isNotification = value?.readAt !== undefined;
      if (value?.id && value.ownerId && !isNotification) records.push(value);
      return value;
    });
  }
  return records;
}

// A saved list may be out of date, but must not hold what the server would now keep from this user.
async function leaksOn(phone, admin) {
  const readableBy = async (person) => {
    const lists = await Promise.all(Object.values(COLLECTION_PATHS).map((path) => listFor(person, path)));
    return new Map(lists.flat().map((record) => [record.id, record]));
  };
  const [existing, readable] = await Promise.all([readableBy(admin), readableBy(phone.person)]);
  const isKeptFromUser = ({ id, notes }) => !readable.has(id) || (notes && readable.get(id).notes === undefined);
  return storedRecords(phone).filter((record) => existing.has(record.id) && isKeptFromUser(record));
}

function carries(values, mark) {
  return Object.values(values).some((value) => value === mark || value?.to === mark);
}

// For one user's edits of one record: the log has one entry for each edit that was applied or lost a conflict.
function accountFor({ attempts, entries, refusals }) {
  const timesLogged = ({ mark }) =>
    entries.filter((entry) => carries({ ...entry.lost, ...entry.changes }, mark)).length;
  const isRefused = ({ mark }) => refusals.some((edit) => carries(edit.changes, mark));
  const confirmed = attempts.filter((attempt) => attempt.isConfirmed);

  const isAnyUnlisted = confirmed.some((attempt) => attempt.mark && !timesLogged(attempt) && !isRefused(attempt));
  const isAnyListedTwice = attempts.some((attempt) => attempt.mark && timesLogged(attempt) > 1);
  return {
    isAnyLost: isAnyUnlisted || entries.length + refusals.length < confirmed.length,
    isAnyDoubled: isAnyListedTwice || entries.length > attempts.length
  };
}

async function ledgersOf({ attempts, phones, firm }) {
  const ledgers = new Map();
  for (const attempt of attempts) {
    const key = `${attempt.userId} ${attempt.id}`;
    if (!ledgers.has(key)) {
      const log = await listFor(firm.admin, `/activity-log?recordId=${attempt.id}`);
      ledgers.set(key, { attempts: [], refusals: [], entries: log.filter((entry) => entry.userId === attempt.userId) });
    }
    ledgers.get(key).attempts.push(attempt);
  }
  for (const phone of phones) {
    const notSaved = await phone.run(({ getState }) => selectNotSaved(getState()));
    for (const edit of notSaved) ledgers.get(`${phone.person.id} ${edit.id}`).refusals.push(edit);
  }
  return [...ledgers.values()];
}

export async function findFaults(world) {
  const ledgers = await ledgersOf(world);
  return {
    differences: (await Promise.all(world.phones.map(differencesOn))).flat(),
    lostEdits: ledgers.filter((ledger) => accountFor(ledger).isAnyLost),
    doubledEdits: ledgers.filter((ledger) => accountFor(ledger).isAnyDoubled),
    leaks: (await Promise.all(world.phones.map((phone) => leaksOn(phone, world.firm.admin)))).flat()
  };
}
