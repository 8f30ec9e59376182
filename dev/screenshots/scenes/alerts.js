import { inSettings, tapping } from "../steps.js";

// The stand-ins in dev/app read their answer from local storage.
function refuse(app, permissionKey) {
  return app.page.evaluate((key) => localStorage.setItem(key, "denied"), permissionKey);
}

export default [
  { name: "inbox", as: "agent", show: tapping(/^Inbox/) },
  { name: "inbox-empty", as: "newcomer", show: tapping("Inbox") },
  { name: "notification-offer", as: "agent", show: (app) => app.scrollTo("Notify me") },
  { name: "notification-settings", as: "agent", show: inSettings("Notifications") },
  { name: "calendar-before-access", as: "agent", show: inSettings("Calendar sync") },
  {
    name: "calendar-settings",
    as: "agent",
    async show(app) {
      await inSettings("Calendar sync", "Allow calendar access")(app);
      await app.see("Add events to");
    }
  },
  {
    name: "calendar-refused",
    as: "agent",
    async show(app) {
      await refuse(app, "standIn.calendarAccess");
      await tapping("Add", "New task", "Sync to calendar")(app);
      await app.scrollTo("Calendar access needed");
    }
  }
];
