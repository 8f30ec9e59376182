import { eachDay } from "../days.js";

function countedTypeIds(goal, activityTypes) {
  if (goal.activityTypeId) return [goal.activityTypeId];
  return activityTypes.filter((type) => type.countsAsActivity).map((type) => type.id);
}

function gainOf(goal, entry, typeIds) {
  if (goal.metric === "productionAmount") return entry.amount;
  if (goal.metric === "productionCount") return entry.sales;
  return typeIds.reduce((sum, typeId) => sum + (entry.done[typeId] ?? 0), 0);
}

// What each day added to the goal, as { [day]: number }. Days that added nothing are left out.
export function goalGains(goal, dayTotals, activityTypes) {
  const typeIds = countedTypeIds(goal, activityTypes);
  const gains = {};
  for (const day of Object.keys(dayTotals)) {
    if (day < goal.startDate || day > goal.endDate) continue;

    const gain = gainOf(goal, dayTotals[day], typeIds);
    if (gain > 0) gains[day] = gain;
  }
  return gains;
}

export function actualOf(gains) {
  return Object.values(gains).reduce((sum, gain) => sum + gain, 0);
}

// The running total at the end of each day so far, as [{ day, actual }].
export function goalHistory(goal, gains, today) {
  const latestDay = today < goal.endDate ? today : goal.endDate;
  // A sale can be dated ahead, and the line must still end at the goal's actual.
  const lastDay = [latestDay, ...Object.keys(gains)].sort().pop();

  let actual = 0;
  return eachDay(goal.startDate, lastDay).map((day) => {
    actual += gains[day] ?? 0;
    return { day, actual };
  });
}
