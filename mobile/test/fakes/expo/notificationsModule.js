import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

const isIos = Platform.OS === "ios";
const MOST_PENDING_ON_IOS = 64;

// expo-notifications over one phone's notification centre, failing as the platform under test does.
export default function fakeNotificationsModule(centre, permission) {
  const pushToken = randomUUID();
  const channelIds = new Set();
  let handler = null;

  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },

    setNotificationHandler(newHandler) {
      handler = newHandler;
    },

    async setNotificationChannelAsync(id) {
      channelIds.add(id);
    },

    getPermissionsAsync: () => permission.get(),
    requestPermissionsAsync: () => (isIos || channelIds.size > 0 ? permission.request() : permission.get()),

    async getDevicePushTokenAsync() {
      if (!isIos) throw Object.assign(new Error("The build has no push settings"), { code: "E_REGISTRATION_FAILED" });
      return { type: "ios", data: pushToken };
    },

    async scheduleNotificationAsync({ identifier, content, trigger }) {
      if (!isIos && !channelIds.has(trigger.channelId)) throw new Error(`There is no channel ${trigger.channelId}`);

      if (!trigger.date) {
        if (handler && permission.status === "granted") centre.shown.push(content);
      } else if (!isIos || centre.pending.has(identifier) || centre.pending.size < MOST_PENDING_ON_IOS) {
        centre.pending.set(identifier, { ...content, at: trigger.date.toISOString() });
      }
      return identifier;
    },

    getAllScheduledNotificationsAsync: async () => [...centre.pending.keys()].map((identifier) => ({ identifier })),
    cancelScheduledNotificationAsync: async (identifier) => centre.pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
    dismissAllNotificationsAsync: async () => centre.shown.splice(0),

    addNotificationResponseReceivedListener(listener) {
      centre.tapListeners.add(listener);
      return { remove: () => centre.tapListeners.delete(listener) };
    },

    getLastNotificationResponse: () => centre.lastTap,

    clearLastNotificationResponse() {
      centre.lastTap = null;
    }
  };
}
