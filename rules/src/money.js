import { CURRENCIES } from "./currencies.js";
import { MAX_MONEY_MAJOR_UNITS } from "./limits.js";

// An amount is a whole number of minor units. It goes to and from text as digits, never through a float.

// 2500, or thousands set apart by one kind of mark: 2,500 or 2.500 or 2 500 or 2'500, and India's 2,50,000.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3}|[1-9]\d?(,\d\d)+,\d{3})$/;
const LAST_MARK = /^(.*)([.,])(\d*)$/;

export function numberText(number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function largestAmount(currency) {
  return MAX_MONEY_MAJOR_UNITS * 10 ** CURRENCIES[currency].decimals;
}

// "2,500.00", as it stands in a field.
export function amountText(amount, currency) {
  const { decimals } = CURRENCIES[currency];
  if (decimals === 0) return numberText(amount);

  const digits = String(amount).padStart(decimals + 1, "0");
  return `${numberText(digits.slice(0, -decimals))}.${digits.slice(-decimals)}`;
}

// "$2,500.00"
export function moneyText(amount, currency) {
  const { symbol } = CURRENCIES[currency];
  const gap = symbol.length > 1 ? "\u00a0" : "";
  return `${symbol}${gap}${amountText(amount, currency)}`;
}

// "$2,500", but "$19.99": nothing is rounded away.
export function briefMoneyText(amount, currency) {
  return moneyText(amount, currency).replace(/\.0+$/, "");
}

function withoutCurrency(text, currency) {
  return text
    .toUpperCase()
    .replace(currency, "")
    .replace(CURRENCIES[currency].symbol.toUpperCase(), "")
    .replace(/\s+/g, " ")
    .replace(/’/g, "'")
    .trim();
}

function splitAtDecimalMark(number, decimals) {
  const [, whole, mark, fraction] = LAST_MARK.exec(number) ?? [];
  if (!mark) return { whole: number, fraction: "" };

  const couldBeDecimalMark = !whole.includes(mark) && (fraction.length !== 3 || decimals === 3);
  return couldBeDecimalMark ? { whole, fraction } : { whole: number, fraction: "" };
}

// Gives { amount } or { error }.
export function parseMoney(text, currency) {
  const { decimals } = CURRENCIES[currency];
  const number = withoutCurrency(text, currency);
  if (/^[-−(] ?[\d.,]/.test(number)) return { error: "An amount cannot be negative" };

  const { whole, fraction } = splitAtDecimalMark(number, decimals);
  if (!/\d/.test(number) || !WHOLE_PART.test(whole)) {
    return { error: `Enter an amount in ${currency}, such as ${amountText(2500 * 10 ** decimals, currency)}` };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) return { error: `${currency} has ${decimals || "no"} decimal places` };

  const amount = Number(whole.replace(/\D/g, "") + fraction.slice(0, decimals).padEnd(decimals, "0"));
  const error = amountError(amount, currency);
  return error ? { error } : { amount };
}

export function amountError(amount, currency) {
  const largest = largestAmount(currency);
  return amount > largest ? `An amount can be at most ${moneyText(largest, currency)}` : null;
}
