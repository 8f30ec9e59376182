import { CURRENCIES } from "@fieldpace/rules/currencies";
import { holdsSeparator, plainWords } from "./cells.js";

const LONGEST_HEADING = 80;

// What a heading can mean. Each phrase must fit the whole heading, so "Assistant's Phone" and "Phone 1 - Label" are no
// phones. Where several columns have one meaning, an earlier phrase is preferred.
const PHRASES = {
  prospectName: [
    "(full |display )?names?|first (and )?last name|nombre|nome?|naam",
    "prospect|contact|person|client|customer|lead|insured|policy ?holder|cliente|kunde"
  ],
  firstName: ["(first|given|f) ?name|first|forename|name first|vorname|prenom|voornaam"],
  middleName: ["middle( ?name| initial)?|additional name"],
  lastName: ["(last|family|l) ?name|last|surname|name last|nachname|apellidos?|sobrenome|cognome|achternaam"],
  company: [
    "(company|organi[sz]ation|org|business|employer|firm)( ?name)?|firma|empresa|societe|entreprise",
    "account name|associated company"
  ],
  phone: [
    "(mobile|cell|cellular)( ?phone)?|phone (mobile|cell)|mob|handy|movil|celular|portable",
    "(tele)?phones?|phonenumber|tel|ph|contact (number|no)|telefono?e?|telefoon",
    "(work|business|office|direct|day|daytime) (phone|telephone|tel)|phone (work|business|office)",
    "(home|personal|evening) (phone|telephone|tel)|phone (home|personal)",
    "(other|alternate|alt|secondary|company|car) (phone|telephone|tel)|phone other|whats ?app"
  ],
  email: [
    "(e ?)?mails?( ?address| id)?|correo( electronico)?|courriel",
    "(work|business|home|personal|other|secondary) e ?mail( address)?|e ?mail (work|business|home|personal|other)"
  ],
  productType: [
    "products?( ?type| name| interest| line)?|produkt|producto|produit|produto",
    "(policy|plan|cover|service|insurance) type|line of business|interested in"
  ],
  dealTitle: ["(deal|opportunity)( title| name)?"],
  expectedValue: [
    "(expected|estimated|est|potential) ?(value|amount|premium|revenue)",
    "(total )?(value|amount|amt)|deal size|wert|betrag|valor|importe|valeur|montant",
    "(annual )?premium"
  ],
  currency: ["currency( code| iso code| of value)?|ccy|wahrung|moneda|devise"],
  stage: ["(pipeline |sales )?stage( name)?|phase|etapa|etape"],
  status: ["status|outcome|won (or )?lost"],
  owner: [
    "(owner|advis[eo]r|agent|rep) e ?mail",
    "(account )?owner( name)?|(financial )?advis[eo]r( name)?|agent( name)?|assigned( to)?|assignee",
    "(sales )?rep|sales ?person|producer|berater|asesor|conseiller"
  ],
  notes: ["notes?|comments?|remarks?|description|memo|notiz(en)?|notas|commentaires?"]
};

const MEANINGS = Object.entries(PHRASES).flatMap(([field, phrases]) =>
  phrases.map((phrase, rank) => ({ field, rank, pattern: new RegExp(`^(${phrase})$`) }))
);

const SUBJECT = /^(deal|opportunity|person|contact|lead|prospect|client|customer) /;
const NUMBER_AT_END = /(?<=phone|mobile|cell|tel|app) (numbers?|no|nr|num)$/;
const FILLER = /^(\d{1,2}|s|primary|main|preferred|optional|required|in)$/;
const GOVERNMENT_ID =
  /\b(government id|social security|ssn|tax id|national (id|insurance)|passport|driver.* licen[cs]e)/;

// "Phone 1 - Value", "phoneNumber" and "Primary phone" all give "phone".
function essence(heading) {
  const spaced = heading.replace(/([a-z])([A-Z\d])/g, "$1 $2").replace(/(\d)[\W_]*value$/i, "$1");
  return plainWords(spaced)
    .split(" ")
    .filter((word) => !FILLER.test(word) && !Object.hasOwn(CURRENCIES, word.toUpperCase()))
    .join(" ")
    .replace(NUMBER_AT_END, "");
}

// Gives { field, rank }, or undefined.
export function meaningOf(heading) {
  if (heading.length > LONGEST_HEADING || holdsSeparator(heading)) return undefined;

  const words = essence(heading);
  const find = (text) => MEANINGS.find(({ pattern }) => pattern.test(text));
  return find(words) ?? find(words.replace(SUBJECT, ""));
}

export function namesGovernmentId(heading) {
  return GOVERNMENT_ID.test(essence(heading));
}

// The "EUR" of "Value (EUR)", or the "€" of "Value €".
export function currencyIn(heading) {
  const words = plainWords(heading).toUpperCase().split(" ");
  return words.find((word) => Object.hasOwn(CURRENCIES, word)) ?? /(\b[A-Z]{1,2})?\p{Sc}/u.exec(heading)?.[0];
}
