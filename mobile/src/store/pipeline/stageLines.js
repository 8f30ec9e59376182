import { comparePlain } from "@fieldpace/rules/order";
import { groupRows, sumOf } from "@fieldpace/rules/rows";

export function newestFirst(prospects) {
  return [...prospects].sort(
    (first, second) => comparePlain(second.createdAt, first.createdAt) || comparePlain(first.id, second.id)
  );
}

function totalOf(prospects) {
  return { count: prospects.length, value: sumOf(prospects, "expectedValue") };
}

// The lines of a pipeline: each stage that has prospects, as { id, heading, count, value }, followed by them.
// `totals` come from the server, for a list of which only some pages are here.
export function stageLines(prospects, stages, totals = []) {
  const byStage = groupRows(prospects, "stageId");

  return stages.flatMap(({ id, name }) => {
    const inStage = byStage.get(id);
    if (!inStage) return [];

    const { count, value } = totals.find((total) => total.stageId === id) ?? totalOf(inStage);
    return [{ id, heading: name, count, value }, ...inStage];
  });
}
