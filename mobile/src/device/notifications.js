import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

const WHILE_APP_IS_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false
};

// Android 13 reports "denied" before it has ever asked, so the status alone does not tell whether we may ask.
function accessOf({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

// An alert is { id, kind, title, body, recordId }. One that is scheduled also has `at`, an ISO time.
export function createNotificationsAdapter(expo) {
  function present({ id, kind, title, body, recordId }, trigger) {
    const content = { title, body, sound: true, data: { id, kind, recordId } };
    return expo.scheduleNotificationAsync({ identifier: id, content, trigger: { ...trigger, channelId: kind } });
  }

  return {
    // Each kind is a channel on Android, which shows its permission dialog only once a channel exists.
    async prepare(namesByKind) {
      expo.setNotificationHandler({ handleNotification: async () => WHILE_APP_IS_OPEN });
      if (Platform.OS !== "android") return;

      for (const [kind, name] of Object.entries(namesByKind)) {
        await expo.setNotificationChannelAsync(kind, { name, importance: expo.AndroidImportance.HIGH });
      }
    },

    getAccess: async () => accessOf(await expo.getPermissionsAsync()),
    requestAccess: async () => accessOf(await expo.requestPermissionsAsync()),

    // Rejects on Android unless the firm has built the app with its own push settings.
    async getPushToken() {
      const { type, data } = await expo.getDevicePushTokenAsync();
      return { platform: type, pushToken: data };
    },

    show: (alert) => present(alert, {}),

    // Replaces a scheduled alert that has the same id.
    schedule: (alert) => present(alert, { type: expo.SchedulableTriggerInputTypes.DATE, date: new Date(alert.at) }),

    listScheduledIds: async () => (await expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    cancel: (id) => expo.cancelScheduledNotificationAsync(id),

    async removeAll() {
      await expo.cancelAllScheduledNotificationsAsync();
      await expo.dismissAllNotificationsAsync();
    },

    // The listener also hears of the tap that started the app, once. Gives a function that stops listening.
    onTap(listener) {
      function onResponse(response) {
        expo.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }

      const subscription = expo.addNotificationResponseReceivedListener(onResponse);
      const earlier = expo.getLastNotificationResponse();
      if (earlier) onResponse(earlier);
      return () => subscription.remove();
    }
  };
}

export default createNotificationsAdapter(ExpoNotifications);
