import { randomUUID } from "node:crypto";

async function addAgent(app, name) {
  const invite = await app.api("POST", "/invites", { role: "agent" });
  const account = { name, email: `${randomUUID()}@example.com`, password: randomUUID(), timeZone: app.user.timeZone };
  return (await app.api("POST", "/auth/signup", { ...account, inviteCode: invite.code })).user;
}

function afterTaps(name, as, taps, settings) {
  async function show(app) {
    for (const control of ["Team", ...taps]) await app.tap(control);
  }
  return { name, as, show, ...settings };
}

export default [
  afterTaps("overview", "manager", []),
  afterTaps("whole-firm", "admin", [], { height: 1700 }),
  afterTaps("empty", "newcomer", []),
  afterTaps("agent-home", "manager", ["Priya Raman"]),
  afterTaps("agent-tasks", "manager", ["Priya Raman", "Tasks"]),
  afterTaps("agent-reports", "manager", ["Priya Raman", "Reports"]),
  afterTaps("one-on-one", "manager", ["One-on-ones"]),
  afterTaps("one-on-one-whole", "manager", ["Priya Raman", "One-on-one"], { height: 1500 }),
  afterTaps("new-commitment", "manager", ["One-on-ones", "Add a commitment"]),
  {
    name: "newcomer-and-leaver",
    as: "newcomer",
    async show(app) {
      await addAgent(app, "Maximiliana Featherstonehaugh-Wróbelak de la Peña");
      const leaver = await addAgent(app, "Niall O’Varley");
      await app.api("PATCH", `/users/${leaver.id}`, { active: false });
      await app.sync();
      await app.tap("Team");
    }
  }
];
