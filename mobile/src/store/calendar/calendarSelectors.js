import { createSelector } from "@reduxjs/toolkit";
import { belongsInCalendar } from "../../services/calendar/taskEvent";
import { selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectOwnRecords } from "../records/recordSelectors";

export const CALENDAR_SETTING = "calendarId";

export const selectCalendarAccess = (state) => state.calendar.access;
export const selectCalendars = (state) => state.calendar.calendars;
export const selectChosenCalendarId = (state) => selectPhoneSetting(state, CALENDAR_SETTING);

export function selectChosenCalendar(state) {
  return selectCalendars(state).find(({ id }) => id === selectChosenCalendarId(state));
}

export const selectCalendarTasks = createSelector([(state) => selectOwnRecords(state, "tasks")], (tasks) =>
  tasks.filter(belongsInCalendar)
);

// Why events cannot be written on this phone, or null when nothing is known to be wrong.
export function selectCalendarProblem(state) {
  const { access, calendars, hasFailed } = state.calendar;
  if (access === null) return null;
  if (access === "undetermined") return "notAsked";
  if (access === "denied") return "denied";
  if (calendars.length === 0) return "noCalendar";
  if (selectChosenCalendarId(state) && !selectChosenCalendar(state)) return "calendarGone";
  return hasFailed ? "failed" : null;
}
