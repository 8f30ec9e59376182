export default [
  { name: "today", as: "agent", show: (app) => app.see("Today's tasks") },
  { name: "whole", as: "agent", height: 1500, show: (app) => app.see("Today's tasks") },
  { name: "manager", as: "manager" },
  { name: "new-organization", as: "newcomer", show: (app) => app.see("Create your first goal") },
  {
    name: "offline-tally",
    as: "agent",
    async show(app) {
      await app.goOffline();
      await app.tap("+1 Call");
      await app.see("Undo");
    }
  },
  { name: "log-activity", as: "agent", show: (app) => app.longPress("+1 Call") },
  {
    name: "celebration",
    as: "newcomer",
    async show(app) {
      await app.tap("Create your first goal");
      await app.type("Target", "1");
      await app.tap("Save goal");
      await app.tap("+1 Call");
      await app.see("Goal reached");
    }
  }
];
