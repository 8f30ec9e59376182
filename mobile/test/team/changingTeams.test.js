import { openPipeline } from "../pipeline/pipelineHelpers";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addProspect } from "../support/records";
import { choose, savedOn } from "../support/steps";
import { openTasksTab } from "../tasks/taskHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

async function takeTeamAway(managersPhone) {
  await firm.admin.patch(`/teams/${firm.team.id}`, { managerIds: [] });
  await managersPhone.synced();
}

async function openLeaversPipeline() {
  await firm.admin.patch(`/users/${firm.agent.id}`, { active: false });
  const phone = await openPipeline(firm.manager);
  await choose(phone, "Owner", "Ana Agent");
  return phone;
}

test("a manager who loses their team is taken back to their own goals", async () => {
  const phone = await openApp(firm.manager);
  await phone.tap("Goals");
  await choose(phone, "Owner", "Ana Agent");
  await takeTeamAway(phone);

  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
});

test("notes that a manager was typing when they lost the team are kept under Not saved", async () => {
  await create(firm.manager, "/tasks", { title: "Send forms", ownerId: firm.agent.id });
  const phone = await openTasksTab(firm.manager);
  for (const name of ["Everyone", "Send forms", "Edit"]) await phone.tap(name);
  await phone.type("Notes", "Use the new form");
  await takeTeamAway(phone);
  await phone.stopSeeing("Goal: None");
  await phone.tap("Save task");
  await phone.tap("Not saved: 1 change");

  expect(await phone.see("Use the new form")).toBeOnTheScreen();
});

test("a task that is added to a leaver's prospect is the manager's own", async () => {
  const { id } = await addProspect(firm);
  const phone = await openLeaversPipeline();
  for (const name of ["Harbor Dental", "Add task"]) await phone.tap(name);
  await phone.type("Title", "Introduce the new advisor");
  await phone.tap("Save task");
  await phone.see("Task added");

  expect(await savedOn(phone, firm.manager, "/tasks")).toMatchObject([
    { ownerId: firm.manager.id, pipelineItemId: id }
  ]);
});

test("a prospect that is added from a leaver's pipeline is the manager's own", async () => {
  const phone = await openLeaversPipeline();
  await phone.tap("Add a prospect");
  await phone.type("Name", "Quill Freight");
  await phone.tap("Save prospect");
  await phone.see("Prospect added");

  expect(await savedOn(phone, firm.manager, "/pipeline-items")).toMatchObject([{ ownerId: firm.manager.id }]);
});
