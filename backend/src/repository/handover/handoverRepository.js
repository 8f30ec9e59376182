// A person's unfinished work. Goals that have not started yet count as running.
function openWorkQueries(db, owner, today) {
  const owned = { ownerId: owner.id, deletedAt: null };
  const openStageIds = db("stages").select("id").where({ orgId: owner.orgId, kind: "open" });
  return {
    tasks: db("tasks").where({ ...owned, status: "open" }),
    prospects: db("pipeline_items").where(owned).whereIn("stageId", openStageIds),
    goals: db("goals").where(owned).whereNot({ status: "archived" }).where("endDate", ">=", today)
  };
}

async function countOf(query) {
  const { count } = await query.count().first();
  return count;
}

export async function countOpenWork(db, owner, today) {
  const { tasks, prospects, goals } = openWorkQueries(db, owner, today);
  return { tasks: await countOf(tasks), prospects: await countOf(prospects), goals: await countOf(goals) };
}

export async function findOpenWork(db, owner, today) {
  const { tasks, prospects, goals } = openWorkQueries(db, owner, today);
  return { tasks: await tasks, prospects: await prospects, goals: await goals };
}

export function moveGoalSeries(db, ownerId, newOwnerId) {
  return db("goal_series").where({ ownerId }).update({ ownerId: newOwnerId });
}

export function stopGoalSeries(db, ownerId) {
  return db("goal_series").where({ ownerId }).delete();
}
