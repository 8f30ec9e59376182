import { digitsOf } from "../search.js";

// The first run of digits and phone punctuation: "Mobile 555-0142 (evenings)" dials 555-0142.
const FIRST_NUMBER = /(\+ ?)?\(?\d[\d ()./\u2010-\u2015-]+\d/;
const EXTENSION = /^[ ,]*(?:x|ext\.?|extension) ?(\d+)/i;
const SHORTEST_LOCAL_NUMBER = 7;

// A link carries digits only, so that text in a phone field can never become a dial code or a link's parameter.
function readPhone(phone) {
  const text = phone.normalize("NFKC");
  const match = FIRST_NUMBER.exec(text);
  if (!match) return null;

  const [written, plus] = match;
  // The zero in +44 (0)20 is dialled only from inside the country.
  const number = plus ? `+${digitsOf(written.replace("(0)", ""))}` : digitsOf(written);
  return { number, extension: EXTENSION.exec(text.slice(match.index + written.length))?.[1] };
}

// Each link is null when there is nothing to open.

export function callLink(phone) {
  const { number, extension } = readPhone(phone) ?? {};
  if (!number) return null;
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

export function textLink(phone) {
  const number = readPhone(phone)?.number;
  return number ? `sms:${number}` : null;
}

export function emailLink(email) {
  return email ? `mailto:${email.split("@").map(encodeURIComponent).join("@")}` : null;
}

// One may have the country code that the other leaves out.
export function isSamePhone(one, other) {
  const phones = [readPhone(one), readPhone(other)];
  if (phones.includes(null) || phones[0].extension !== phones[1].extension) return false;

  const [shorter, longer] = phones
    .map(({ number }) => number.replace(/^[+0]+/, ""))
    .sort((a, b) => a.length - b.length);
  return shorter.length >= SHORTEST_LOCAL_NUMBER && longer.endsWith(shorter);
}
