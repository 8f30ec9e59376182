import { createTurns } from "@fieldpace/rules/turns";
import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { createApiClient } from "../services/server/apiClient";
import { openSignInStorage } from "../storage/signInStorage";
import alertsSlice from "./alerts/alertsSlice";
import watchAlerts from "./alerts/watchAlerts";
import calendarSlice from "./calendar/calendarSlice";
import watchCalendar from "./calendar/watchCalendar";
import clockSlice, { correctClock } from "./clock/clockSlice";
import watchClock from "./clock/watchClock";
import queueSlice from "./edits/queueSlice";
import phoneSettingsSlice from "./phone/phoneSettingsSlice";
import watchDocuments from "./phone/watchDocuments";
import recordsSlice from "./records/recordsSlice";
import answersSlice from "./server/answersSlice";
import sessionSlice, { sessionEnded } from "./session/sessionSlice";
import { endSession, resumeSession } from "./session/sessionThunks";
import connectionSlice, { slowCallsChanged } from "./sync/connectionSlice";
import { syncNow } from "./sync/syncThunks";
import watchConnection from "./sync/watchConnection";

// A watcher keeps a part of the phone in step with the store. It may have stop(), settled() and, for sign-out, clear().
const WATCHERS = [watchClock, watchConnection, watchCalendar, watchAlerts, watchDocuments];

const slices = combineSlices(
  sessionSlice,
  recordsSlice,
  queueSlice,
  answersSlice,
  connectionSlice,
  clockSlice,
  phoneSettingsSlice,
  alertsSlice,
  calendarSlice
);

// Nothing of one user is left for the next.
function reducer(state, action) {
  const isUserLeaving = sessionEnded.match(action) && state.session.account;
  return slices(isUserLeaving ? { clock: state.clock, connection: state.connection } : state, action);
}

// The whole app but its screens. `device` is its outside world: see device/phoneDevice.js.
export function createAppStore({ apiUrl, device }) {
  const signInStorage = openSignInStorage(device);
  const api = createApiClient({
    apiUrl,
    device,
    listener: {
      onSlowCalls: (change) => store.dispatch(slowCallsChanged(change)),
      onServerTime: (times) => store.dispatch(correctClock(times)),
      onTokens: signInStorage.saveTokens,
      onSignInEnded: (reason) => store.dispatch(endSession(reason))
    }
  });

  // Every thunk gets these. `session` holds the storage and sync loop of the latest sign-in.
  const services = { device, api, signInStorage, inEditTurn: createTurns(), session: null, watchers: [] };

  const store = configureStore({
    reducer,
    // The two development checks walk the whole state after each action, which takes seconds with a year of tasks.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
  });

  services.watchers = WATCHERS.map((watch) => watch(store, services));
  const ready = store.dispatch(resumeSession());

  async function stop() {
    for (const watcher of services.watchers) watcher.stop?.();
    await ready;
    await services.session?.ending;
    api.close();
    await services.session?.syncLoop.stop();
  }

  // Resolves once the calendar and the reminders have caught up with the store.
  async function settled() {
    await Promise.all(services.watchers.map((watcher) => watcher.settled?.()));
  }

  device.backgroundSync.define(async () => {
    await ready;
    await store.dispatch(syncNow());
    await services.session?.ending;
    await settled();
  });

  return { store, ready, settled, stop };
}
