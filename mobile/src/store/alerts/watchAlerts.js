import { wantsKind } from "@fieldpace/rules/notifications";
import { shallowEqual } from "react-redux";
import { KIND_NAMES } from "../../constants/notificationKinds";
import { createAlertSchedule } from "../../services/alerts/alertSchedule";
import { allowForShortNotice, reminderTimesOf } from "../../services/alerts/shortNotice";
import { selectToday } from "../clock/clockSlice";
import { followStore } from "../phone/followStore";
import { savePhoneSetting, selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectActivityTypes, selectMe } from "../records/organizationSelectors";
import { selectHasLoaded, selectOwnRecords } from "../records/recordSelectors";
import { planAlerts } from "./alertPlan";
import { notificationAccessRead, selectNotificationAccess } from "./alertsSlice";
import { selectUnread } from "./inboxSelectors";
import watchPushToken from "./watchPushToken";
import watchReadMarks from "./watchReadMarks";

// Reminders and the summary alert from the phone's own schedule, so their copies in the inbox are silent.
const RAISED_ON_SYNC = ["assigned", "achieved"];
// The unread messages that this phone has dealt with. It has no value until the first load after a sign-in.
const RAISED_SETTING = "raisedNotificationIds";
const TIMES_SETTING = "reminderTimes";

function selectInputs(state) {
  const records = ["tasks", "goals", "production", "notifications"].map((name) => selectOwnRecords(state, name));
  const conditions = [selectHasLoaded(state), selectNotificationAccess(state), selectToday(state)];
  return [...records, ...conditions, selectMe(state), selectActivityTypes(state)];
}

// Keeps the phone's notifications in line with the store: it raises what sync brings, and schedules what is to come.
export default function watchAlerts(store, { device, api }) {
  const { dispatch, getState } = store;
  const schedule = createAlertSchedule(device);
  const saveRaisedIds = (value) => dispatch(savePhoneSetting(RAISED_SETTING, value));
  const saveReminderTimes = (value) => dispatch(savePhoneSetting(TIMES_SETTING, value));

  async function raiseNewMessages(state) {
    const messages = selectUnread(state).filter(({ kind }) => RAISED_ON_SYNC.includes(kind));
    const ids = messages.map(({ id }) => id);
    const raisedIds = selectPhoneSetting(state, RAISED_SETTING);
    if (shallowEqual(ids, raisedIds)) return;

    if (raisedIds && selectNotificationAccess(state) === "granted") {
      const news = messages.filter(({ id, kind }) => !raisedIds.includes(id) && wantsKind(selectMe(state), kind));
      for (const message of news.reverse()) await device.notifications.show(message);
    }
    await saveRaisedIds(ids);
  }

  async function scheduleAlerts(state) {
    const now = new Date(device.now()).toISOString();
    const earlierTimes = selectPhoneSetting(state, TIMES_SETTING) ?? {};
    const mayAlert = selectNotificationAccess(state) === "granted";
    const plan = mayAlert ? allowForShortNotice(planAlerts(state, now), earlierTimes, now) : [];
    await schedule.replaceWith(plan);

    const times = reminderTimesOf(plan);
    if (!shallowEqual(times, earlierTimes)) await saveReminderTimes(times);
  }

  async function catchUp({ isResuming }) {
    // A phone that allows no background work still gets its reminders.
    if (isResuming)
      await Promise.allSettled([device.notifications.prepare(KIND_NAMES), device.backgroundSync.enable()]);

    // Waiting for the system here also lets the screen draw an edit before the plan is worked out.
    const access = await device.notifications.getAccess();
    if (access !== selectNotificationAccess(getState())) dispatch(notificationAccessRead(access));

    const state = getState();
    if (!selectHasLoaded(state)) return;
    await raiseNewMessages(state);
    await scheduleAlerts(state);
  }

  const alerts = followStore(store, device, { selectInputs, catchUp });
  const readMarks = watchReadMarks(store, { device, api });
  const pushToken = watchPushToken(store, { device, api });

  return {
    settled: alerts.settled,

    async clear(reason) {
      await alerts.pause();
      await Promise.allSettled([
        schedule.clear(),
        saveRaisedIds(null),
        saveReminderTimes(null),
        device.backgroundSync.disable(),
        pushToken.clear(reason)
      ]);
    },

    stop() {
      for (const watcher of [alerts, readMarks, pushToken]) watcher.stop();
    }
  };
}
