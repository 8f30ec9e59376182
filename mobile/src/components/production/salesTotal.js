import { sumOf } from "@fieldpace/rules/rows";

export function salesTotal(sales) {
  return { total: sumOf(sales, "amount"), count: sales.length };
}
