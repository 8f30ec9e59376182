import { storedPermission } from "./permission";

const scheduledIds = new Set();

// Writes each alert to the browser's console. The inbox behind the bell shows the same messages.
export default {
  ...storedPermission("standIn.notificationAccess"),
  async prepare() {},
  getPushToken: () => Promise.reject(new Error("A browser has no push token")),
  show: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
  listScheduledIds: async () => [...scheduledIds],
  cancel: async (id) => scheduledIds.delete(id),
  removeAll: async () => scheduledIds.clear(),
  onTap: () => () => {},

  async schedule({ id, at, title, body }) {
    scheduledIds.add(id);
    console.debug(`Notification scheduled for ${at}: ${title}. ${body}`);
  }
};
