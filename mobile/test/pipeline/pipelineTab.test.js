import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addProspect } from "../support/records";
import { openPipeline } from "./pipelineHelpers";

const SIXTEEN_DAYS_AGO = "2026-12-22T15:00:00.000Z";
const TODAY_1430 = "2027-01-07T19:30:00.000Z";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

// One with a call today, one with nothing planned, and one that has gone quiet.
async function addThreeProspects() {
  const { id } = await addProspect(firm, { prospectName: "Álvaro Peñalto" });
  const call = { title: "Call back", activityTypeId: firm.types.Call.id, dueAt: TODAY_1430, pipelineItemId: id };
  await create(firm.agent, "/tasks", call);
  await addProspect(firm, { prospectName: "Imani Okorafe", stageId: firm.stages.New.id, expectedValue: 90000 });
  await addProspect(firm, { prospectName: "Tobin Marsk", updatedAt: SIXTEEN_DAYS_AGO });
}

async function openTeamPipeline() {
  const phone = await openPipeline(firm.manager);
  await phone.see("Tobin Marsk");
  return phone;
}

test("an empty pipeline offers to add a prospect", async () => {
  const phone = await openPipeline(firm.agent);
  await phone.tap("Add a prospect");

  await phone.see("Save prospect");
  expect(phone.title()).toBe("New prospect");
});

test("an empty pipeline leads to the import", async () => {
  const phone = await openPipeline(firm.agent);
  await phone.tap("Import from a spreadsheet");

  await phone.stopSeeing("Add a prospect");
  expect(phone.title()).toBe("Import prospects");
});

test("a prospect without a phone has no call button", async () => {
  await addProspect(firm, { phone: "" });
  const phone = await openPipeline(firm.agent);

  await phone.see("Harbor Dental");
  expect(phone.sees("Call Harbor Dental")).toBe(false);
});

describe.each([
  ["an agent's own pipeline", () => openPipeline(firm.agent)],
  ["a manager's team pipeline", openTeamPipeline]
])("%s", (name, open) => {
  let phone;
  beforeEach(async () => {
    await addThreeProspects();
    phone = await open();
    await phone.see("Tobin Marsk");
  });

  test("is grouped in stage order, with each stage's count and value", () => {
    const lines = phone.texts().filter((text) => /^\d · |Peñalto|Okorafe|Marsk/.test(text));

    expect(lines).toEqual(["1 · $900", "Imani Okorafe", "2 · $5,000", "Álvaro Peñalto", "Tobin Marsk"]);
  });

  test("shows each prospect's next task, or that it has none, or that it is quiet", () => {
    expect(phone.texts()).toEqual(expect.arrayContaining(["Call today, 14:30", "No next step", "Quiet for 16 days"]));
  });

  test("narrows to one stage", async () => {
    await phone.tap("New");

    await phone.see("Imani Okorafe");
    expect(phone.sees("Tobin Marsk")).toBe(false);
  });

  test("narrows to prospects with no next step", async () => {
    await phone.tap("Show: Any status");
    await phone.tap("No next step");

    await phone.stopSeeing("Álvaro Peñalto");
    await phone.see("Imani Okorafe");
    expect(phone.sees("Tobin Marsk")).toBe(true);
  });

  test("narrows to quiet prospects", async () => {
    await phone.tap("Show: Any status");
    await phone.tap("Gone quiet");

    await phone.stopSeeing("Imani Okorafe");
    await phone.see("Tobin Marsk");
    expect(phone.sees("Álvaro Peñalto")).toBe(false);
  });

  test("is searched once typing pauses, whatever the accents", async () => {
    await phone.type("Search", "penalto");
    expect(phone.sees("Tobin Marsk")).toBe(true);

    await phone.stopSeeing("Tobin Marsk");
    await phone.see("Álvaro Peñalto");
  });

  test('says "No matches", with a button that clears the search', async () => {
    await phone.type("Search", "zebra");
    await phone.see("No matches");
    await phone.tap("Clear search");

    await phone.see("Tobin Marsk");
    expect(await phone.see("Search")).toHaveDisplayValue("");
  });
});

test("a manager who loses their team is taken back to their own pipeline", async () => {
  await addThreeProspects();
  const phone = await openTeamPipeline();
  await firm.admin.patch(`/teams/${firm.team.id}`, { managerIds: [] });
  await addProspect({ ...firm, agent: firm.manager });
  await phone.synced();

  await phone.see("Harbor Dental");
  expect(phone.sees("Tobin Marsk")).toBe(false);
});

test("an agent is not offered anyone else's pipeline", async () => {
  const phone = await openPipeline(firm.agent);

  await phone.see("Show: Any status");
  expect(phone.sees(/^Owner: /)).toBe(false);
});

test("a manager with no prospects of their own starts on the team's", async () => {
  const phone = await openPipeline(firm.manager);

  expect(await phone.see("Owner: Team")).toBeOnTheScreen();
});

test("a manager who sells starts on their own prospects", async () => {
  await create(firm.manager, "/pipeline-items", { prospectName: "Quill Freight", stageId: firm.stages.New.id });
  const phone = await openPipeline(firm.manager);

  expect(await phone.see("Owner: Mine")).toBeOnTheScreen();
});

test("an agent's pipeline opened from Team can be read but not changed", async () => {
  await addProspect(firm);
  const phone = await openApp(firm.manager);
  await phone.tap("Team");
  await phone.tap("Ana Agent");
  await phone.tap("Pipeline");
  await phone.see("Harbor Dental");
  expect(phone.sees("Call Harbor Dental")).toBe(false);

  await phone.tap("Harbor Dental");
  await phone.see("Added to Proposal");
  expect(["Edit", "Call", "Add task", "Delete prospect"].filter((name) => phone.sees(name))).toEqual([]);
});
