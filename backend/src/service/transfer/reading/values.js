import { CURRENCIES } from "@fieldpace/rules/currencies";
import { moneyText, parseMoney } from "@fieldpace/rules/money";
import { digitsOf } from "@fieldpace/rules/search";
import { withoutTextMark } from "../textMark.js";
import { cellText } from "./cells.js";

// Each reader takes a filled cell, and gives { value } or { error }. A `remark` says how the value differs from the cell.

const BETWEEN_VALUES = /:::|[\n;,/|]| or /;
const FEWEST_PHONE_DIGITS = 5;
const DIGITS_OF_A_WHOLE_PHONE = 7;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;
const NUMBER_WITH_DECIMALS = /^(\d{7,})[.,]0+$/;
const WRAPPED_EMAIL = /^mailto:(.+)$|^[^<@]*<(.+)>$/i;

function partsOf(text) {
  return text.split(BETWEEN_VALUES).map((part) => part.trim());
}

export function readText(cell) {
  return { value: withoutTextMark(cellText(cell)) };
}

export function readPhone(cell) {
  const text = cellText(cell);
  if (text.startsWith("'")) return { value: text.slice(1) };
  if (SCIENTIFIC_NUMBER.test(text)) return { error: "The spreadsheet made it a number and lost its last digits" };
  if (digitsOf(text).length < FEWEST_PHONE_DIGITS) return { error: "It is not a phone number" };

  // The slash in 030/1234567 and the comma in "555-0142, ext. 3" do not start a second phone.
  const [first, ...others] = partsOf(text);
  const isWhole = (part) => digitsOf(part).length >= DIGITS_OF_A_WHOLE_PHONE;
  if (isWhole(first) && others.some(isWhole))
    return { value: first, remark: "has several numbers. The first is taken" };
  return { value: text.replace(NUMBER_WITH_DECIMALS, "$1") };
}

export function readEmail(cell) {
  const { value: text } = readText(cell);
  const unwrapped = (address) => address.replace(WRAPPED_EMAIL, "$1$2");
  const [first, ...others] = partsOf(text).filter((part) => part.includes("@"));
  if (others.length > 0) return { value: unwrapped(first), remark: "has several addresses. The first is taken" };
  return { value: unwrapped(text) };
}

// A workbook's number has no thousands marks, but a formula may have left it with more decimals than it shows.
function readNumber(number, currency) {
  const rounded = number.toFixed(CURRENCIES[currency].decimals);
  const { amount, error } = parseMoney(rounded, currency);
  if (error) return { error };

  const isExact = Number(rounded) === Number(number.toFixed(6));
  return isExact ? { value: amount } : { value: amount, remark: `is rounded to ${moneyText(amount, currency)}` };
}

export function readAmount(cell, currency) {
  if (typeof cell === "number") return readNumber(cell, currency);

  const text = cellText(cell);
  const { amount, error } = parseMoney(text, currency);
  if (error) return { error };

  // 1.250 dollars is read as thousands and 1,250 dinars as decimals, which the writer may not have meant.
  const [, mark] = /^\D*\d{1,3}([.,])\d{3}\D*$/.exec(text) ?? [];
  const isDoubtful = mark === (CURRENCIES[currency].decimals === 3 ? "," : ".");
  return isDoubtful ? { value: amount, remark: `is read as ${moneyText(amount, currency)}` } : { value: amount };
}

export function namesCurrency(text, currency) {
  const { name, symbol } = CURRENCIES[currency];
  const names = [currency, symbol, currency.slice(0, 2) + symbol, name, `${name}s`];
  return names.some((each) => each.toLowerCase() === text.toLowerCase());
}
