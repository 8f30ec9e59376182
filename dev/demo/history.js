function entry(collection, record, fields) {
  const { orgId, ownerId, id: recordId } = record;
  return { orgId, collection, recordId, ownerId, applied: true, lost: {}, receivedAt: fields.at, ...fields };
}

function creations(collection, records) {
  return records.map((record) =>
    entry(collection, record, { action: "create", userId: record.createdBy, at: record.createdAt, changes: {} })
  );
}

function edit(collection, record, at, changes) {
  return entry(collection, record, { action: "edit", userId: record.ownerId, at, changes });
}

// The activity log in outline: who made each record, and when it was moved or done. It leaves out tallies and first values.
export function makeHistory({ rows }) {
  const tasks = rows.tasks.filter((task) => !task.isTally);
  const completions = tasks
    .filter((task) => task.completedAt)
    .map((task) => edit("tasks", task, task.completedAt, { status: { from: "open", to: "done" } }));
  const moves = rows.moves
    .filter((move) => move.fromStageId)
    .map(({ fromStageId: from, toStageId: to, ...move }) =>
      edit("pipelineItems", { ...move, id: move.pipelineItemId }, move.at, { stageId: { from, to } })
    );

  return [
    ...creations("goals", rows.goals),
    ...creations("pipelineItems", rows.prospects),
    ...creations("production", rows.sales),
    ...creations("tasks", tasks),
    ...completions,
    ...moves
  ];
}
