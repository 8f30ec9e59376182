import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addActivityGoal, addDoneTask } from "../support/records";
import { textsAfter, textsAmong } from "../support/steps";
import { openTeam } from "./teamHelpers";

test("agents are listed with attainment and last activity, those who need attention first", async () => {
  const { manager, agent, colleague, types } = await newFirm();
  await addActivityGoal(agent, { target: 2 });
  await addDoneTask(agent, types.Call, "2027-01-06");
  await addActivityGoal(colleague);
  const phone = await openTeam(manager);
  await phone.see("1 of 2 agents on pace");

  const order = ["Needs attention", "Cole Colleague", "On pace", "Ana Agent"];
  expect(textsAmong(phone, order)).toEqual(order);
  expect(textsAfter(phone, "Ana Agent", 3)).toEqual(["Last active yesterday", "1 of 1 on pace", "50%"]);
});

test("an agent who has logged nothing for three workdays is pointed out", async () => {
  const { manager, agent, types } = await newFirm();
  await addDoneTask(agent, types.Call, "2027-01-01");
  const phone = await openTeam(manager);

  expect(await phone.see("No activity for 3 workdays")).toBeOnTheScreen();
});

test("a manager's Home names the agent who needs attention, and leads to Team", async () => {
  const { manager, colleague } = await newFirm();
  await addActivityGoal(colleague);
  const phone = await openApp(manager);
  await phone.tap("Cole Colleague needs attention");

  expect(phone.title()).toBe("Team");
});

test("one form sets a goal for just the agents who have none", async () => {
  const { manager, agent, colleague } = await newFirm();
  await addActivityGoal(colleague);
  const phone = await openTeam(manager, "Set them a goal");
  await phone.type("Target", "77");
  await phone.tap("Save goal");
  await phone.synced();

  const { items } = (await manager.get("/goals?scope=team")).body;
  expect(items.filter((goal) => goal.target === 77)).toMatchObject([{ ownerId: agent.id }]);
});

test("a team with no agents leads to the invite codes", async () => {
  const { admin, addUser } = await newFirm();
  const south = await admin.post("/teams", { name: "South" });
  const phone = await openTeam(await addUser({ role: "manager", teamId: south.body.id }), "Invite agents");

  expect(phone.title()).toBe("Invite codes");
});

test("an admin narrows the firm to one team", async () => {
  const { admin, addUser } = await newFirm();
  await addUser({ name: "Lone Ranger" });
  const phone = await openTeam(admin);
  await phone.see("Lone Ranger");

  await phone.tap("Show: Whole firm");
  await phone.tap("North");
  await phone.see("2 agents, no goals running");
  expect(phone.sees("Lone Ranger")).toBe(false);
});

test("a manager reaches a deactivated agent's handover", async () => {
  const { admin, manager, agent } = await newFirm();
  await admin.patch(`/users/${agent.id}`, { active: false });
  const phone = await openTeam(manager, "Hand over from Ana Agent");

  expect(phone.title()).toMatch(/^Hand over/);
});

test("an agent who joined since the phone last synced can be opened at once", async () => {
  const { manager, team, addUser } = await newFirm();
  const phone = await openApp(manager);
  await addUser({ name: "Nia Newcomer", teamId: team.id });
  await phone.tap("Team");
  await phone.tap("Nia Newcomer");

  expect(await phone.see("Read-only view of Nia Newcomer")).toBeOnTheScreen();
});
