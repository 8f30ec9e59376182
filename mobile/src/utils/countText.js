import { numberText } from "@fieldpace/rules/money";

// "1 sale", "1,140 sales"
export function countText(count, singular, plural = `${singular}s`) {
  return `${numberText(count)} ${count === 1 ? singular : plural}`;
}
