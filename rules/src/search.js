// The server stores prospectSearchText() and looks for searchTerms() in it with plain substring matching,
// which is all that the phone does too. So the two cannot disagree about case, accents or wildcards.

export const FIELD_BREAK = "\u001f";

const ACCENTS = /[\u0300-\u036f]/g;

// Characters that Unicode does not split into a plain letter and an accent, and the quotes that iPhones type.
const PLAIN_FORMS = {
  ß: "ss",
  æ: "ae",
  ð: "d",
  ø: "o",
  þ: "th",
  đ: "d",
  ı: "i",
  ł: "l",
  œ: "oe",
  ς: "σ",
  ʼ: "'",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"'
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

const LOOKS_LIKE_A_PHONE = /^[\d ()+./-]+$/;
const FEWEST_PHONE_DIGITS = 3;

// Records are never changed in place, so each version of one is folded once.
const searchTextByRecord = new WeakMap();

export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character])
    .replace(/\s{2,}|[\t\n\r]/g, " ")
    .trim();
}

export function digitsOf(text) {
  return text.replace(/\D/g, "");
}

// The phone's digits come first, where a search for a number can tell them from the rest.
export function prospectSearchText({ prospectName, company, email, phone, notes }) {
  return digitsOf(phone) + foldText(["", prospectName, company, email, phone, notes].join(FIELD_BREAK));
}

// A prospect matches when it holds `text`, its phone holds `digits` (null for words), or it is in one of `stageIds`.
export function searchTerms(query, stages) {
  const text = foldText(query);
  const digits = LOOKS_LIKE_A_PHONE.test(text) ? digitsOf(text) : "";

  return {
    text,
    digits: digits.length >= FEWEST_PHONE_DIGITS ? digits : null,
    stageIds: stages.filter((stage) => foldText(stage.name).includes(text)).map((stage) => stage.id)
  };
}

function cachedSearchText(prospect) {
  if (!searchTextByRecord.has(prospect)) searchTextByRecord.set(prospect, prospectSearchText(prospect));
  return searchTextByRecord.get(prospect);
}

// Gives a test for Array#filter.
export function prospectMatcher(query, stages) {
  const { text, digits, stageIds } = searchTerms(query, stages);

  return (prospect) => {
    if (stageIds.includes(prospect.stageId)) return true;

    const searchText = cachedSearchText(prospect);
    return searchText.includes(text) || (digits !== null && searchText.split(FIELD_BREAK, 1)[0].includes(digits));
  };
}
