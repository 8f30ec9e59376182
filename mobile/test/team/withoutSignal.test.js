import { moveTo, openPipeline } from "../pipeline/pipelineHelpers";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addProspect, addWonProspect } from "../support/records";
import { choose, savedOn } from "../support/steps";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

// The manager has read the team's pipeline, but nothing behind its rows.
async function teamPipelineOffline() {
  const phone = await openPipeline(firm.manager);
  await choose(phone, "Owner", "Team");
  await phone.see("Harbor Dental");
  phone.goOffline();
  return phone;
}

test.each([
  ["Keep production", 1],
  ["Delete the winning sale", 0]
])('leaving Won before the sales were read, "%s" leaves %i of them', async (answer, count) => {
  await addWonProspect(firm);
  const phone = await teamPipelineOffline();
  await phone.tap("Harbor Dental");
  await moveTo(phone, "Proposal");
  await phone.tap(answer);

  phone.goOnline();
  expect(await savedOn(phone, firm.agent, "/production")).toHaveLength(count);
});

test("a win whose sale could not be read is not offered for recording again", async () => {
  await addWonProspect(firm);
  const phone = await teamPipelineOffline();
  await phone.tap("Harbor Dental");
  await phone.stopSeeing("Loading");

  expect(phone.sees("Record production")).toBe(false);
});

test("a stage's count and value follow a move in the team's pipeline", async () => {
  await addProspect(firm);
  await addProspect(firm, { prospectName: "Quill Freight", expectedValue: 100_000 });
  const phone = await teamPipelineOffline();
  await phone.tap("Harbor Dental");
  await moveTo(phone, "Lost");
  await phone.goBack();
  await phone.see("Quill Freight");

  expect(phone.texts().filter((text) => /^\d · \$/.test(text))).toEqual(["1 · $1,000", "1 · $2,500"]);
});

test("a sale that is waiting to be sent does not pass for the total of a list that was never read", async () => {
  await addWonProspect(firm);
  const phone = await teamPipelineOffline();
  await choose(phone, "Owner", "Ana Agent");
  for (const name of ["Production", "Add"]) await phone.tap(name);
  await phone.type("Amount", "400");
  await phone.tap("Save sale");
  await phone.see("$400");

  expect(phone.sees(/^This list is incomplete/)).toBe(true);
  expect(phone.sees("$400.00")).toBe(false);
});

test("goals that are set for all agents are listed under Team at once", async () => {
  const phone = await openApp(firm.manager);
  await phone.tap("Goals");
  await choose(phone, "Owner", "Team");
  await phone.tap("Set a goal");
  phone.goOffline();
  await phone.tap("All agents");
  await phone.type("Target", "30");
  await phone.tap("Save goal");
  await phone.see("Owner: Team");

  expect(phone.texts().filter((text) => text === "0 / 30")).toHaveLength(2);
});

test("no next step is asked for an agent's prospect that has another task planned", async () => {
  const { id } = await addProspect(firm);
  for (const title of ["Send forms", "Meet"]) await create(firm.agent, "/tasks", { title, pipelineItemId: id });
  const phone = await openPipeline(firm.manager);
  await choose(phone, "Owner", "Team");
  await phone.tap("Harbor Dental");
  await phone.see("Send forms");
  phone.goOffline();
  await moveTo(phone, "Contacted");
  await phone.tap("Complete Send forms");
  await phone.see("Task completed");

  expect(phone.sees("What's the next step?")).toBe(false);
});
