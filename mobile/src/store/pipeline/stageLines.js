export function newestFirst(prospects) {
  return [...prospects].sort((first, second) => {
    if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
    return first.createdAt > second.createdAt ? -1 : 1;
  });
}

function totalOf(prospects) {
  return { count: prospects.length, value: prospects.reduce((sum, prospect) => sum + prospect.expectedValue, 0) };
}

// The lines of a pipeline: each stage that has prospects, as { id, heading, count, value }, followed by them.
// `totals` come from the server, for a list of which only some pages are here.
export function stageLines(prospects, stages, totals = []) {
  const byStage = new Map(stages.map((stage) => [stage.id, []]));
  for (const prospect of prospects) byStage.get(prospect.stageId)?.push(prospect);

  return stages.flatMap(({ id, name }) => {
    const inStage = byStage.get(id);
    if (inStage.length === 0) return [];

    const { count, value } = totals.find((total) => total.stageId === id) ?? totalOf(inStage);
    return [{ id, heading: name, count, value }, ...inStage];
  });
}
