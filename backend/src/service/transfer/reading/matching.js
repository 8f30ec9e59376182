import { MAX_EMAIL_LENGTH } from "@fieldpace/rules/limits";
import { foldText } from "@fieldpace/rules/search";
import { plainWords } from "./cells.js";

const WON = /^((closed|deal) )?(won|win|sold)$/;
const LOST = /^((closed|deal) )?(lost|dead|declined|not interested)$/;

function closedKindOf(label) {
  const words = plainWords(label);
  if (WON.test(words)) return "won";
  return LOST.test(words) ? "lost" : null;
}

function onlyOne(candidates) {
  return candidates.length === 1 ? candidates[0] : undefined;
}

// An archived stage is matched only by its exact name, as an export gives it. "Proposal made" is matched to Proposal.
export function guessStage(label, stages) {
  const inUse = stages.filter((stage) => !stage.archived);
  const hasName = (stage) => foldText(stage.name) === foldText(label);
  const startsLabel = (stage) => `${plainWords(label)} `.startsWith(`${plainWords(stage.name)} `);

  return (
    inUse.find(hasName) ??
    stages.find(hasName) ??
    inUse.find((stage) => stage.kind === closedKindOf(label)) ??
    onlyOne(inUse.filter((stage) => stage.kind === "open" && startsLabel(stage)))
  );
}

// Some CRMs leave a closed deal in its last open stage, and say in a column of its own that it was won or lost.
export function stageLabelOf({ stage, status }) {
  return closedKindOf(status) ? status : stage;
}

// Gives a function that finds a user by email, by full name in either order, or by a first name that only they have.
export function createUserFinder(users) {
  const wordsOf = (name) => plainWords(name).split(" ");
  const people = users.map((user) => ({
    user,
    first: wordsOf(user.name)[0],
    full: wordsOf(user.name).sort().join(" ")
  }));

  return (label) => {
    const name = wordsOf(label).sort().join(" ");
    const person =
      people.find(({ user }) => user.email === label.toLowerCase()) ??
      onlyOne(people.filter(({ first, full }) => name === full || name === first));
    return person?.user;
  };
}

/**
 * Matches a file's labels to our ids: by the user's `choices`, else by `guess(label)`, else to `defaultId`.
 * `list()` gives each label met, with its match and its number of rows. Case and accents make no new label.
 */
export function createMatcher({ choices, guess, defaultId }) {
  const chosenIds = new Map(Object.entries(choices).map(([label, id]) => [foldText(label), id]));
  const matches = new Map();

  function idFor(text) {
    const label = text.slice(0, MAX_EMAIL_LENGTH).toWellFormed();
    const key = foldText(label);
    if (key === "") return defaultId;

    if (!matches.has(key)) {
      const id = chosenIds.get(key) ?? guess(label);
      matches.set(key, { label, id: id ?? defaultId, isMatched: id !== undefined, rows: 0 });
    }
    const match = matches.get(key);
    match.rows += 1;
    return match.id;
  }

  return { idFor, list: () => [...matches.values()] };
}
