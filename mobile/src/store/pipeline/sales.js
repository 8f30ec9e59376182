import { amountText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";

// What a sale's form starts from, for a prospect. An expected value of nothing leaves the amount to be typed.
export function expectedSale({ expectedValue, productType }, currency) {
  return { amount: expectedValue ? amountText(expectedValue, currency) : "", productType };
}

export function salesTotal(sales) {
  return { total: sumOf(sales, "amount"), count: sales.length };
}
