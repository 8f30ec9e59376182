import { savePhoneSetting } from "../phone/phoneSettingsSlice";
import { notificationAccessRead } from "./alertsSlice";
import { READ_SETTING, selectUnreportedReadIds } from "./inboxSelectors";

export function requestNotificationAccess() {
  return async (dispatch, getState, { device }) => {
    dispatch(notificationAccessRead(await device.notifications.requestAccess().catch(() => "denied")));
  };
}

export function markMessagesRead(ids) {
  return (dispatch, getState) => {
    const value = [...new Set([...selectUnreportedReadIds(getState()), ...ids])];
    return dispatch(savePhoneSetting(READ_SETTING, value));
  };
}
