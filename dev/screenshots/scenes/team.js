import { addMember, failing, offline, tapping } from "../steps.js";

function afterTaps(name, as, taps, settings) {
  return { name, as, show: tapping("Team", ...taps), ...settings };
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
  { name: "offline", as: "manager", show: offline(tapping("Team")) },
  { name: "one-on-one-failing", as: "manager", show: failing("/users", tapping("Team", "One-on-ones")) },
  {
    name: "newcomer-and-leaver",
    as: "newcomer",
    async show(app) {
      await addMember(app, { name: "Kit Ferrow" });
      const leaver = await addMember(app, { name: "Niall O’Varley" });
      await app.api("PATCH", `/users/${leaver.id}`, { active: false });
      await app.sync();
      await app.tap("Team");
    }
  }
];
