import { entryFor, NO_ACTIVITY_TYPE } from "@fieldpace/rules/goals/dayTotals";

export async function findDayTotals(db, ownerId, { from = "-infinity", to = "infinity" } = {}) {
  const taskRows = await db("tasks")
    .where({ ownerId, status: "done", deletedAt: null })
    .whereBetween("completedOn", [from, to])
    .groupBy("completedOn", "activityTypeId")
    .select("completedOn", "activityTypeId")
    .count();
  const productionRows = await db("production")
    .where({ ownerId, deletedAt: null })
    .whereBetween("date", [from, to])
    .groupBy("date")
    .select("date")
    .sum({ amount: "amount" })
    .count({ sales: "*" });

  const dayTotals = {};
  for (const { completedOn, activityTypeId, count } of taskRows) {
    entryFor(dayTotals, completedOn).done[activityTypeId ?? NO_ACTIVITY_TYPE] = count;
  }
  for (const { date, amount, sales } of productionRows) Object.assign(entryFor(dayTotals, date), { amount, sales });
  return dayTotals;
}
