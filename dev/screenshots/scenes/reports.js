function reportScene(name, as, then = async () => {}, settings) {
  async function show(app) {
    await app.tap("Reports");
    await app.see("Export PDF");
    await then(app);
  }
  return { name, as, show, ...settings };
}

async function showLastMonth(app) {
  await app.tap("Previous period");
  await app.see("Export PDF");
}

export default [
  reportScene("team", "manager", showLastMonth),
  reportScene("team-whole", "manager", showLastMonth, { height: 2850 }),
  reportScene("agent-week", "agent", (app) => app.tap("Week"), { height: 2200 }),
  reportScene("scopes", "admin", (app) => app.tap("Report for: Whole firm")),
  reportScene("custom-period", "agent", (app) => app.tap("Custom")),
  reportScene("empty", "newcomer"),
  reportScene("offline", "agent", async (app) => {
    await app.goOffline();
    await app.tap("Home");
    await app.tap("Reports");
    await app.see("Try again");
  }),
  {
    name: "failing",
    as: "agent",
    async show(app) {
      await app.failRequests("/reports");
      await app.tap("Reports");
      await app.see("Try again");
    }
  }
];
