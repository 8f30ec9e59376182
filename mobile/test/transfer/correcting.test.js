import { newFirm } from "../support/newFirm";
import { LIST, openFile, prospectsOf } from "./importHelpers";

let agent, manager, stages;
beforeEach(async () => {
  ({ agent, manager, stages } = await newFirm());
});

async function importOne(phone) {
  await phone.tap("Import 1 prospect");
  await phone.see("1 prospect imported");
  const [prospect] = await prospectsOf(manager);
  return prospect;
}

test("the user names the column that no heading gave away", async () => {
  const phone = await openFile(agent, "Who,Phone\nAnn Lee,555-0001");

  await phone.tap("Match columns");
  await phone.tap("Name: None");
  await phone.tap("Who");

  expect(await importOne(phone)).toMatchObject({ prospectName: "Ann Lee", phone: "555-0001" });
});

test("the user names a separator that was not guessed", async () => {
  const phone = await openFile(agent, "Seminar\nName\tPhone\nAnn Lee\t555-0001");

  await phone.tap("Match columns");
  await phone.tap("Separator: Comma");
  await phone.tap("Tab");

  expect(await importOne(phone)).toMatchObject({ prospectName: "Ann Lee", phone: "555-0001" });
});

test("a stage with no match is pointed out, and the user matches it", async () => {
  const phone = await openFile(agent, "Name,Stage\nAnn Lee,Warm & keen+");
  await phone.see("No stage matches “Warm & keen+”, so 1 row goes to New.");

  await phone.tap("Change");
  await phone.tap("“Warm & keen+”: New");
  await phone.tap("Proposal");

  expect((await importOne(phone)).stageId).toBe(stages.Proposal.id);
});

test("a manager matches the file's owner to an agent", async () => {
  const phone = await openFile(manager, "Name,Owner\nAnn Lee,AA");

  await phone.tap("Matching");
  await phone.tap("“AA”: Me");
  await phone.tap("Ana Agent");

  expect((await importOne(phone)).ownerId).toBe(agent.id);
});

test("an agent is told that other owners' rows will be theirs", async () => {
  const phone = await openFile(agent, "Name,Owner\nAnn Lee,Cole Colleague");

  expect(await phone.see("The file names other owners, but every row goes to you.")).toBeOnTheScreen();
});

test("the columns that are left out are named", async () => {
  const phone = await openFile(agent, "Name,Town\nAnn Lee,Elm");

  expect(await phone.see("Not imported: “Town”.")).toBeOnTheScreen();
});

test("a problem is listed with its row and reason", async () => {
  const phone = await openFile(agent, `${LIST}\n,555-0003`);

  await phone.tap("Problems");

  await phone.see("Rows held back");
  expect(phone.texts()).toEqual(expect.arrayContaining(["Row 4", "This row has no name."]));
});

test("a duplicate is skipped until the user keeps it", async () => {
  const phone = await openFile(agent, "Name\nAnn Lee\nAnn Lee");
  await phone.see("Import 1 prospect");

  await phone.tap("Problems");
  await phone.tap("Skip duplicates");

  expect(await phone.see("Import 2 prospects")).toBeOnTheScreen();
});

test("leaving after a correction asks first", async () => {
  const phone = await openFile(agent, LIST);
  await phone.tap("Matching");
  await phone.tap("Default stage: New");
  await phone.tap("Contacted");

  await phone.goBack();

  expect(await phone.see("Discard your changes?")).toBeOnTheScreen();
});
