import { readCalendars, suggestCalendarId } from "../../services/calendar/calendarChoice";
import { removeAllEvents, syncCalendar } from "../../services/calendar/syncCalendar";
import { openCalendarLinks } from "../../storage/calendarLinks";
import { followStore } from "../phone/followStore";
import { selectHasLoaded, selectRecord } from "../records/recordSelectors";
import { selectMyId } from "../session/sessionSlice";
import { selectIsOffline } from "../sync/connectionSlice";
import {
  selectCalendarAccess,
  selectCalendars,
  selectCalendarTasks,
  selectChosenCalendar,
  selectChosenCalendarId
} from "./calendarSelectors";
import { calendarSyncEnded } from "./calendarSlice";
import { chooseCalendar, refreshCalendars } from "./calendarThunks";

// Later runs, and a sign-out, wait for the run that is asking.
const LOOKUP_TIME_OUT_MS = 3000;

function selectInputs(state) {
  const conditions = [selectHasLoaded(state), selectCalendarAccess(state), selectChosenCalendarId(state)];
  return [...conditions, state.calendar.retryCount, selectCalendarTasks(state)];
}

// Keeps the phone's calendar in line with the user's tasks, whether a change was made here or came by sync.
export default function watchCalendar(store, { device, api }) {
  const { dispatch, getState } = store;
  let linkStorage = null;
  let isThoroughRunDue = true;

  function ownLinks() {
    linkStorage ??= openCalendarLinks(device.keyValue, selectMyId(getState()));
    return linkStorage;
  }

  // A task that the server has never heard of may still be in another phone's queue.
  async function isTaskGone(taskId) {
    if (selectIsOffline(getState())) return false;
    try {
      const task = await api.call({ url: `/tasks/${taskId}`, timeout: LOOKUP_TIME_OUT_MS });
      return task.ownerId !== selectMyId(getState());
    } catch (error) {
      return error.code === "deleted";
    }
  }

  async function writeEvents(isStopped) {
    await dispatch(refreshCalendars());
    const ownerId = selectMyId(getState());
    const calendars = selectCalendars(getState());
    if (calendars.length > 0 && !selectChosenCalendarId(getState())) {
      const suggestion = await suggestCalendarId(device, ownerId, calendars);
      await dispatch(chooseCalendar(selectChosenCalendarId(getState()) ?? suggestion));
    }

    // A cache that is still filling would make tasks look deleted.
    const state = getState();
    if (!selectHasLoaded(state) || !selectChosenCalendar(state)) return;

    await syncCalendar({
      device,
      ownerId,
      calendars,
      calendarId: selectChosenCalendarId(state),
      tasks: selectCalendarTasks(state),
      linkStorage: ownLinks(),
      findTask: (id) => selectRecord(state, "tasks", id),
      isTaskGone,
      isThorough: isThoroughRunDue,
      isStopped
    });
    isThoroughRunDue = false;
  }

  async function catchUp({ isResuming, isStopped }) {
    isThoroughRunDue ||= isResuming;
    try {
      await writeEvents(isStopped);
      dispatch(calendarSyncEnded({ hasFailed: false }));
    } catch {
      dispatch(calendarSyncEnded({ hasFailed: true }));
    }
  }

  const follower = followStore(store, device, { selectInputs, catchUp });

  async function removeOwnEvents() {
    const { calendars } = await readCalendars(device);
    const ownerId = selectMyId(getState());
    if (calendars.length > 0) await removeAllEvents({ device, ownerId, calendars, linkStorage: ownLinks() });
  }

  // Someone who signs out keeps their meetings, and the links that remember which events they deleted by hand.
  // Someone who has left the firm keeps neither.
  async function clear(reason) {
    await follower.pause();
    try {
      if (reason === "deactivated") await removeOwnEvents().finally(ownLinks().clear);
    } finally {
      linkStorage = null;
    }
  }

  return { stop: follower.stop, settled: follower.settled, clear };
}
