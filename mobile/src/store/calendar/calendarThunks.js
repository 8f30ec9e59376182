import { readCalendars } from "../../services/calendar/calendarChoice";
import { savePhoneSetting } from "../phone/phoneSettingsSlice";
import { CALENDAR_SETTING, selectCalendarAccess } from "./calendarSelectors";
import { calendarsRead } from "./calendarSlice";

export function refreshCalendars() {
  return async (dispatch, getState, { device }) => {
    dispatch(calendarsRead(await readCalendars(device)));
  };
}

// Shows the system's dialog if it may still be shown, and resolves with whether the app has access.
export function requestCalendarAccess() {
  return async (dispatch, getState, { device }) => {
    try {
      await device.calendar.requestAccess();
      await dispatch(refreshCalendars());
    } catch {
      // A request that the system fails, and does not answer, leaves the user as a refusal does.
      dispatch(calendarsRead({ access: "denied", calendars: [] }));
    }
    return selectCalendarAccess(getState()) === "granted";
  };
}

export function chooseCalendar(calendarId) {
  return savePhoneSetting(CALENDAR_SETTING, calendarId);
}
