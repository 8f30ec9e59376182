import { CURRENCIES } from "@fieldpace/rules/currencies";
import { moneyText, parseMoney } from "@fieldpace/rules/money";
import { foldText } from "@fieldpace/rules/search";
import { cellText } from "./cells.js";

const DECIMAL_MARK = /([.,])\d{1,2}\D*$/;
// The mark in 1.250 may stand before thousands or before decimals.
const DOUBTFUL_MARK = /^\D*\d{1,3}([.,])\d{3}\D*$/;

// A workbook's number has no thousands marks, but a formula may have left it with more decimals than it shows.
function readNumber(number, currency) {
  const rounded = number.toFixed(CURRENCIES[currency].decimals);
  const { amount, error } = parseMoney(rounded, currency);
  if (error) return { error };

  const isExact = Number(rounded) === Number(number.toFixed(6));
  return isExact ? { value: amount } : { value: amount, remark: `is rounded to ${moneyText(amount, currency)}` };
}

// Gives a reader, as in values.js, for one of these cells. The others show what the file's decimal mark is.
export function createAmountReader(cells, currency) {
  const decimalMarks = new Set(cells.flatMap((cell) => DECIMAL_MARK.exec(cellText(cell))?.[1] ?? []));
  const readsAsDecimals = CURRENCIES[currency].decimals === 3;

  return (cell) => {
    if (typeof cell === "number") return readNumber(cell, currency);

    const text = cellText(cell).normalize("NFKC");
    const { amount, error } = parseMoney(text, currency);
    if (error) return { error };

    const mark = DOUBTFUL_MARK.exec(text)?.[1];
    if (decimalMarks.has(mark) && !readsAsDecimals) return { error: "It could be thousands or a fraction" };

    const maySurprise = readsAsDecimals ? mark === "," : mark === "." && decimalMarks.size === 0;
    return maySurprise ? { value: amount, remark: `is read as ${moneyText(amount, currency)}` } : { value: amount };
  };
}

export function namesCurrency(text, currency) {
  const { name, symbol } = CURRENCIES[currency];
  const plain = (each) => foldText(each).replaceAll(".", "");
  return [currency, symbol, currency.slice(0, 2) + symbol, name, `${name}s`].map(plain).includes(plain(text));
}
