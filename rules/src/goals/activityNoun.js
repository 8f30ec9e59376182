// Admins name activity types, and no rule of spelling tells "Meeting" from "Prospecting" or "Appointment set". So only
// a name that ends in one of these nouns is counted as it stands.
const COUNTABLE_NOUNS = `
  activity application appointment approach booking call callback case chat check checkup class client coffee
  consultation contact conversation delivery demo dial dinner discovery email event find finder illustration in
  interview introduction invitation knock lead letter lunch meeting message name note plan policy post presentation
  proposal prospect quote referral renewal request review sale seminar session survey task text up video visit
  voicemail webinar workshop`
  .trim()
  .split(/\s+/);

const LAST_WORD = /[^\s-]*$/;

// "Cold Call" loses its capitals inside a sentence; "KYC" and "LinkedIn" keep theirs.
function midSentence(name) {
  const isPlain = (word) => word.slice(1) === word.slice(1).toLowerCase();
  return name.replace(/[^\s-]{2,}/g, (word) => (isPlain(word) ? word.toLowerCase() : word));
}

function pluralOf(noun) {
  if (/(ss|ch)$/.test(noun)) return `${noun}es`;
  return /[^aeiou]y$/.test(noun) ? `${noun.slice(0, -1)}ies` : `${noun}s`;
}

// An activity type's name after a count: "call" for 1, "calls" for 14, and "prospecting activities" for 3.
export function activityNoun(typeName, count) {
  const name = midSentence(typeName);
  const [lastWord] = LAST_WORD.exec(name);
  const noun = COUNTABLE_NOUNS.find((each) => lastWord === each || lastWord === pluralOf(each));
  const counted = (singular) => (count === 1 ? singular : pluralOf(singular));
  return noun ? name.replace(LAST_WORD, counted(noun)) : `${name} ${counted("activity")}`;
}
