import { newFirm } from "../support/newFirm";
import { addProspect, addWonProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { confirmWin, moveTo, openHarborDental, openPipeline } from "./pipelineHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

const salesAfter = (phone) => savedOn(phone, firm.admin, "/production");

test("a move to Won in the editor prompts for the sale too", async () => {
  await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Edit");
  await phone.type("Expected value", "2,750");
  await phone.tap("Won");
  await phone.tap("Save prospect");
  await confirmWin(phone);

  await phone.see("Stage: Won");
  expect(await salesAfter(phone)).toMatchObject([{ amount: 275000, productType: "Group plan" }]);
});

test("a won prospect is marked, and offers the prompt, until its sale is recorded", async () => {
  await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await moveTo(phone, "Won");
  await phone.tap("Not now");
  await phone.see("No sale recorded");

  await phone.tap("Record production");
  await confirmWin(phone);

  await phone.see("Add another sale");
  expect(["No sale recorded", "Record production"].filter((text) => phone.sees(text))).toEqual([]);
});

test("two phones that each record the win offline leave one sale", async () => {
  await addProspect(firm);
  const phones = [await openHarborDental(firm.agent), await openHarborDental(firm.agent)];
  for (const phone of phones) {
    phone.goOffline();
    await moveTo(phone, "Won");
    await confirmWin(phone);
  }

  phones.forEach((phone) => phone.goOnline());
  await phones[0].synced();
  expect(await salesAfter(phones[1])).toHaveLength(1);
});

test("a win that a manager records goes to the prospect's owner", async () => {
  await addProspect(firm);
  const phone = await openPipeline(firm.manager);
  await phone.tap("Owner: Team");
  await phone.tap("Ana Agent");
  await phone.tap("Harbor Dental");
  await moveTo(phone, "Won");
  await confirmWin(phone);

  expect(await salesAfter(phone)).toMatchObject([{ ownerId: firm.agent.id, createdBy: firm.manager.id }]);
});

test("another sale to a won prospect is added beside the first", async () => {
  const { id } = await addWonProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Add another sale");
  await phone.type("Amount", "400");
  await phone.tap("Save sale");
  await phone.see("$400");

  expect(await salesAfter(phone)).toMatchObject([{ pipelineItemId: id }, { pipelineItemId: id }]);
});

test("a new owner is not asked for a win that the former owner recorded", async () => {
  const { id } = await addWonProspect(firm);
  await firm.manager.patch(`/pipeline-items/${id}`, { ownerId: firm.colleague.id });
  const phone = await openHarborDental(firm.colleague);

  await phone.see("The sale is recorded under another advisor.");
  expect(phone.sees("No sale recorded")).toBe(false);
});

test.each([
  ["Keep production", 1],
  ["Delete production", 0]
])('leaving Won and answering "%s" leaves %i of its sales', async (answer, count) => {
  await addWonProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await moveTo(phone, "Proposal");
  await phone.tap(answer);
  await phone.see(count === 0 ? "Sale deleted" : "Stage: Proposal");

  expect(await salesAfter(phone)).toHaveLength(count);
});

test("offline, a prospect whose sale was deleted can be won again", async () => {
  await addWonProspect(firm);
  const phone = await openHarborDental(firm.agent);
  phone.goOffline();
  await moveTo(phone, "Proposal");
  await phone.tap("Delete production");
  await phone.see("Sale deleted");
  await moveTo(phone, "Won");
  await phone.type("Amount", "1,900");
  await confirmWin(phone);

  phone.goOnline();
  expect(await salesAfter(phone)).toMatchObject([{ amount: 190000 }]);
});
