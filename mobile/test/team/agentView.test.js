import { create, newFirm } from "../support/newFirm";
import { addActivityGoal } from "../support/records";
import { openTeam } from "./teamHelpers";

async function firmWithBusyAgent() {
  const firm = await newFirm();
  await addActivityGoal(firm.agent);
  await create(firm.agent, "/tasks", { title: "Send forms", dueAt: "2027-01-07T20:00:00.000Z" });
  await create(firm.agent, "/pipeline-items", { prospectName: "Harbor Dental", stageId: firm.stages.New.id });
  await create(firm.agent, "/production", { amount: 250_000, date: "2027-01-05" });
  await create(firm.colleague, "/production", { amount: 100, date: "2027-01-05" });
  return firm;
}

test.each([
  ["Home", "Send forms"],
  ["Goals", "Weekly work"],
  ["Tasks", "Send forms"],
  ["Pipeline", "Harbor Dental"],
  ["Reports", "$2,500.00"]
])("the agent's %s shows their records, labelled read-only and with nothing to edit", async (tab, record) => {
  const phone = await openTeam((await firmWithBusyAgent()).manager, "Ana Agent", tab);
  await phone.see(record);
  expect(phone.sees("Read-only view of Ana Agent")).toBe(true);
  expect(phone.sees(/^(Add$|Complete )/)).toBe(false);

  await phone.tap(record);
  await phone.stopSeeing("Read-only view of Ana Agent");
  expect(phone.sees(/^(Add|Edit|Delete)\b(?!ed)/)).toBe(false);
});

test("a goal set from the agent's view belongs to the agent", async () => {
  const { manager, agent } = await newFirm();
  const phone = await openTeam(manager, "Ana Agent", "Set a goal");
  await phone.type("Title", "More calls");
  await phone.type("Target", "25");
  await phone.tap("Save goal");
  await phone.synced();

  const { items } = (await agent.get("/goals")).body;
  expect(items[0]).toMatchObject({ title: "More calls", ownerId: agent.id, createdBy: manager.id });
});

test("the view closes when the agent is moved to another team", async () => {
  const { admin, manager, agent } = await firmWithBusyAgent();
  const phone = await openTeam(manager, "Ana Agent");
  await phone.see("Send forms");

  await admin.patch(`/users/${agent.id}`, { teamId: null });
  await phone.synced();
  await phone.see("This person is no longer on your team");
  expect(phone.sees("Send forms")).toBe(false);
});
