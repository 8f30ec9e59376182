import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CURRENCIES } from "../src/currencies.js";
import { amountText, briefMoneyText, largestAmount, moneyText, parseMoney } from "../src/money.js";

const READINGS = [
  ["USD", "19.99", 1999],
  ["USD", "2,500.00", 250000],
  ["USD", "$2,500", 250000],
  ["USD", "2 500", 250000],
  ["USD", "2\u202f500 usd", 250000],
  ["USD", ".5", 50],
  ["USD", "0", 0],
  ["USD", "1,000,000,000.00", 100000000000],
  ["EUR", "1250,50", 125050],
  ["EUR", "1250.50", 125050],
  ["EUR", "1.250,50", 125050],
  ["EUR", "1.250", 125000],
  ["EUR", "1 250,5 €", 125050],
  ["CHF", "1’250.50", 125050],
  ["INR", "₹2,50,000", 25000000],
  ["JPY", "250000", 250000],
  ["JPY", "2500.00", 2500],
  ["KWD", "12.345", 12345],
  ["KWD", "1,000,000", 1000000000]
];

const REFUSALS = [
  ["USD", "1,000,000,000.01", "An amount can be at most $1,000,000,000.00"],
  ["USD", "-5", "An amount cannot be negative"],
  ["USD", "($5.00)", "An amount cannot be negative"],
  ["USD", "1.2345", "USD has 2 decimal places"],
  ["JPY", "10.5", "JPY has no decimal places"],
  ...["", "$", "tbd", "€800", "1e5", "2.5k", "25 00", "1,2,3", "0.125", "1.250.50"].map((text) => [
    "USD",
    text,
    "Enter an amount in USD, such as 2,500.00"
  ])
];

for (const [currency, text, amount] of READINGS) {
  test(`${currency} "${text}" is ${amount} minor units`, () => {
    assert.deepEqual(parseMoney(text, currency), { amount });
  });
}

for (const [currency, text, error] of REFUSALS) {
  test(`${currency} "${text}" is refused`, () => {
    assert.deepEqual(parseMoney(text, currency), { error });
  });
}

const anyAmount = fc
  .constantFrom(...Object.keys(CURRENCIES))
  .chain((currency) => fc.tuple(fc.integer({ min: 0, max: largestAmount(currency) }), fc.constant(currency)));

for (const show of [moneyText, amountText]) {
  test(`any amount, shown by ${show.name} and typed back in any currency, is unchanged`, () => {
    const readsBack = ([amount, currency]) =>
      assert.deepEqual(parseMoney(show(amount, currency), currency), { amount });
    fc.assert(fc.property(anyAmount, readsBack), { seed: 7, numRuns: 5000 });
  });
}

test("a brief amount drops empty cents", () => {
  assert.equal(briefMoneyText(250000, "USD"), "$2,500");
});

test("a brief amount keeps real cents", () => {
  assert.equal(briefMoneyText(1990, "USD"), "$19.90");
});
