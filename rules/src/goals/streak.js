import { addDays, weekdayOf } from "../days.js";

// The days in a row with a completed task. Only a past workday without one ends the run.
export function streakLength(dayTotals, today, workdays) {
  const firstDay = Object.keys(dayTotals).reduce((first, day) => (day < first ? day : first), today);

  let length = 0;
  for (let day = today; day >= firstDay; day = addDays(day, -1)) {
    const hasDoneTask = day in dayTotals && Object.keys(dayTotals[day].done).length > 0;
    if (hasDoneTask) length += 1;
    else if (day !== today && workdays.includes(weekdayOf(day))) break;
  }
  return length;
}
