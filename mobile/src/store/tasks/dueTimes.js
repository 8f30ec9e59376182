import { addDays, eachDay, localDayOf, localTimeOn, weekdayOf } from "@fieldpace/rules/days";
import { periodAround } from "@fieldpace/rules/periods";
import { createSelector } from "@reduxjs/toolkit";
import dayjs from "dayjs";
import { readClock, selectToday } from "../clock/clockSlice";
import { selectMe, selectOrganization } from "../records/organizationSelectors";

const USUAL_HOUR = 9;

export function firstWorkdayFrom(day, workdays) {
  return eachDay(day, addDays(day, 6)).find((each) => workdays.includes(weekdayOf(each))) ?? day;
}

// Today, tomorrow and next week, as options. On the eve of next week's first workday, "Next week" is a week later.
export const selectQuickDueDays = createSelector(
  [selectToday, selectOrganization, selectMe],
  (today, { weekStart }, { workdays }) => {
    const tomorrow = addDays(today, 1);
    const nextWeek = firstWorkdayFrom(periodAround(addDays(today, 7), "week", weekStart).from, workdays);

    return [
      { value: today, label: "Today" },
      { value: tomorrow, label: "Tomorrow" },
      { value: nextWeek === tomorrow ? addDays(nextWeek, 7) : nextWeek, label: "Next week" }
    ];
  }
);

export function withTimeOfDay(day, time) {
  return localTimeOn(day, dayjs(time).hour(), dayjs(time).minute());
}

// A due time on `day`, at the hour of `dueAt` or else at nine. If that has passed today, it is the next full hour.
export function suggestDueTime(day, dueAt) {
  return (dispatch) => {
    const now = dispatch(readClock());
    const wanted = dueAt ? withTimeOfDay(day, dueAt) : localTimeOn(day, USUAL_HOUR);
    if (day !== localDayOf(now) || wanted > now) return wanted;

    const nextHour = dayjs(now).hour() + 1;
    return nextHour < 24 ? localTimeOn(day, nextHour) : localTimeOn(day, 23, 59);
  };
}

// A task is late once its day is over, not its minute: until then it belongs with today's work.
export function isOverdue(task, today) {
  return task.status === "open" && Boolean(task.dueAt) && localDayOf(task.dueAt) < today;
}
