import { savePhoneSetting, selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectTasksToRemindOf } from "./alertPlan";
import { selectNotificationAccess } from "./alertsSlice";
import { selectInbox } from "./inboxSelectors";

const ANSWERED_SETTING = "hasAnsweredNotificationOffer";

// iOS shows its dialog only once, so the offer waits until there is something to be notified of.
export function selectIsOffering(state) {
  if (selectNotificationAccess(state) !== "undetermined" || selectPhoneSetting(state, ANSWERED_SETTING)) return false;
  return selectTasksToRemindOf(state).length > 0 || selectInbox(state).length > 0;
}

export function closeOffer() {
  return savePhoneSetting(ANSWERED_SETTING, true);
}
