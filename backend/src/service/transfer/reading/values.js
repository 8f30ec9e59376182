import { digitsOf } from "@fieldpace/rules/search";
import { withoutTextMark } from "../textMark.js";
import { cellText } from "./cells.js";

// Each reader takes a filled cell, and gives { value } or { error }. A `remark` says how the value differs from the cell.

const UNSEEN_SPACES = /[\t\n\r\u00a0\u202f]+/g;
const BETWEEN_VALUES = /:::|[\n;,/|]| or /;
const FEWEST_PHONE_DIGITS = 5;
const DIGITS_OF_A_WHOLE_PHONE = 7;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;
const NUMBER_WITH_DECIMALS = /^(\d{7,})[.,]0+$/;
const WRAPPED_EMAIL = /^mailto:(.+)$|^[^<@]*<(.+)>$/i;

// Without what pasting and old systems leave unseen in a cell: breaks, no-break spaces, NULs and detached accents.
function lineOf(cell) {
  return cellText(cell).replace(UNSEEN_SPACES, " ").replaceAll("\0", "").normalize().trim();
}

function partsOf(cell) {
  return cellText(cell).split(BETWEEN_VALUES).map(lineOf);
}

export function readText(cell) {
  return { value: withoutTextMark(lineOf(cell)) };
}

export function readNotes(cell) {
  return { value: withoutTextMark(cellText(cell).replaceAll("\0", "")) };
}

export function readPhone(cell) {
  const text = lineOf(cell);
  if (text.startsWith("'")) return { value: text.slice(1) };
  if (SCIENTIFIC_NUMBER.test(text)) return { error: "The spreadsheet made it a number and lost its last digits" };
  if (digitsOf(text).length < FEWEST_PHONE_DIGITS) return { error: "It is not a phone number" };

  // The slash in 030/1234567 and the comma in "555-0142, ext. 3" do not start a second phone.
  const [first, ...others] = partsOf(cell);
  const isWhole = (part) => digitsOf(part).length >= DIGITS_OF_A_WHOLE_PHONE;
  if (isWhole(first) && others.some(isWhole)) {
    return { value: first, remark: "has several numbers. The first is taken" };
  }
  return { value: text.replace(NUMBER_WITH_DECIMALS, "$1") };
}

export function readEmail(cell) {
  const { value: text } = readText(cell);
  const unwrapped = (address) => address.replace(WRAPPED_EMAIL, "$1$2");
  const [first, ...others] = partsOf(cell).filter((part) => part.includes("@"));
  if (others.length > 0) return { value: unwrapped(first), remark: "has several addresses. The first is taken" };
  return { value: unwrapped(text) };
}
