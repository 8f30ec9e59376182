async function openSetting(app, name) {
  await app.tap("Settings");
  await app.tap(name);
}

// The stand-ins in dev/app read their answer from local storage.
function refuse(app, permissionKey) {
  return app.page.evaluate((key) => localStorage.setItem(key, "denied"), permissionKey);
}

export default [
  { name: "inbox", as: "agent", show: (app) => app.tap(/^Inbox/) },
  { name: "inbox-empty", as: "newcomer", show: (app) => app.tap("Inbox") },
  { name: "notification-offer", as: "agent", show: (app) => app.scrollTo("Notify me") },
  { name: "notification-settings", as: "agent", show: (app) => openSetting(app, "Notifications") },
  { name: "calendar-before-access", as: "agent", show: (app) => openSetting(app, "Calendar sync") },
  {
    name: "calendar-settings",
    as: "agent",
    async show(app) {
      await openSetting(app, "Calendar sync");
      await app.tap("Allow calendar access");
      await app.see("Add events to");
    }
  },
  {
    name: "calendar-refused",
    as: "agent",
    async show(app) {
      await refuse(app, "standIn.calendarAccess");
      await app.tap("Add");
      await app.tap("New task");
      await app.tap("Sync to calendar");
      await app.scrollTo("Calendar access needed");
    }
  }
];
