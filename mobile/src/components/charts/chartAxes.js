import { CURRENCIES } from "@fieldpace/rules/currencies";
import { briefMoneyText } from "@fieldpace/rules/money";

const MAX_TICK_GAPS = 4;
const SHORT_FORMS = [
  { size: 1e9, suffix: "B" },
  { size: 1e6, suffix: "M" },
  { size: 1e3, suffix: "k" }
];

function tickStep(highest) {
  const smallestStep = Math.max(1, highest / MAX_TICK_GAPS);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((candidate) => candidate >= smallestStep);
}

// The first round value that is at least `value`: 150 for 125.
export function tickAbove(value) {
  const step = tickStep(value);
  return Math.ceil(value / step) * step;
}

// Round, whole values from zero up to at most `highest`: 0, 50 and 100 for 125.
export function valueTicks(highest) {
  const step = tickStep(highest);
  return Array.from({ length: Math.floor(highest / step) + 1 }, (_, index) => index * step);
}

// "150", "1.5k", or with a currency "$20k".
export function tickText(value, currency) {
  const oneUnit = currency ? 10 ** CURRENCIES[currency].decimals : 1;
  const form = SHORT_FORMS.find(({ size }) => value >= size * oneUnit);
  const textOf = (number) => (currency ? briefMoneyText(number, currency) : String(number));
  if (!form) return textOf(value);

  return textOf(0).replace("0", `${value / oneUnit / form.size}${form.suffix}`);
}

// At most `most` evenly spaced positions out of `count`, from the first.
export function spreadPositions(count, most) {
  const step = Math.ceil(count / most);
  return Array.from({ length: Math.ceil(count / step) }, (_, index) => index * step);
}
