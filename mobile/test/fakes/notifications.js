import { createNotificationsAdapter } from "../../src/device/notifications";
import fakeNotificationsModule from "./expo/notificationsModule";
import fakePermission from "./expo/permission";

// Each phone hands the adapter a module of its own, so the real one is never loaded.
jest.mock("expo-notifications", () => ({}));

// The app's real adapter, over a fake of the native module.
export default function fakeNotifications(permissionOptions = {}) {
  const permission = fakePermission(permissionOptions);
  const centre = { shown: [], pending: new Map(), tapListeners: new Set(), lastTap: null };
  return {
    ...createNotificationsAdapter(fakeNotificationsModule(centre, permission)),
    permission,
    shown: centre.shown,

    // Soonest first.
    scheduled: (kind) =>
      [...centre.pending.values()].filter(({ data }) => data.kind === kind).sort((a, b) => a.at.localeCompare(b.at)),

    // The user taps a notification, whether or not the app is running.
    tap(content) {
      const response = { notification: { request: { content } } };
      centre.lastTap = response;
      centre.tapListeners.forEach((listener) => listener(response));
    }
  };
}
