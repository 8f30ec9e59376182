import { belongsInCalendar } from "../../services/calendar/taskEvent";
import { selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { createSubsetSelector } from "../records/createSubsetSelector";
import { selectOwnRecords } from "../records/recordSelectors";

export const CALENDAR_SETTING = "calendarId";

export const selectCalendarAccess = (state) => state.calendar.access;
export const selectCalendars = (state) => state.calendar.calendars;
export const selectChosenCalendarId = (state) => selectPhoneSetting(state, CALENDAR_SETTING);

export function selectChosenCalendar(state) {
  return selectCalendars(state).find(({ id }) => id === selectChosenCalendarId(state));
}

// An edit to any other task, such as a tally, leaves this as it was, and so gives the calendar no work.
export const selectCalendarTasks = createSubsetSelector((state) => selectOwnRecords(state, "tasks"), belongsInCalendar);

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
