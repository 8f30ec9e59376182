import { newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { moveTo, openHarborDental } from "./pipelineHelpers";

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

test("Text and Email open their apps with nothing but the number and the address", async () => {
  await addProspect(firm, { phone: "555-0142?body=hello", email: "desk+plans@harbor.example" });
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Text");
  await phone.tap("Email");

  expect(phone.device.links.opened).toEqual(["sms:5550142", "mailto:desk%2Bplans@harbor.example"]);
});

test("a phone without an email app says so", async () => {
  await addProspect(firm, { email: "desk@harbor.example" });
  const phone = await openHarborDental(firm.agent);
  phone.device.links.hasApp = false;
  await phone.tap("Email");

  expect(await phone.see("This phone has no email app set up")).toBeOnTheScreen();
});

test("the stage history says who made each move, and when", async () => {
  const { id } = await addProspect(firm, { stageId: firm.stages.New.id, updatedAt: "2027-01-04T14:00:00.000Z" });
  const move = { stageId: firm.stages.Contacted.id, updatedAt: "2027-01-06T21:15:00.000Z" };
  await firm.manager.patch(`/pipeline-items/${id}`, move);
  const phone = await openHarborDental(firm.agent);

  await phone.see("Added to New");
  expect(phone.texts().join(" | ")).toContain(
    "Moved to Contacted | Yesterday 16:15 · Max Manager | Added to New | Mon 4 Jan 09:00 · Ana Agent"
  );
});

test("a move made offline is in the stage history at once", async () => {
  await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  phone.goOffline();
  await moveTo(phone, "Lost");

  await phone.see("Stage: Lost");
  expect(phone.texts().join(" | ")).toMatch(/Moved to Lost \| Today \S+ · Ana Agent \| Added to Proposal/);
});

test("a task added from the detail is linked to the prospect", async () => {
  const { id } = await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Add task");
  await phone.type("Title", "Send the quote");
  await phone.tap("Save task");

  await phone.see("Complete Send the quote");
  expect(await savedOn(phone, firm.agent, "/tasks")).toMatchObject([{ pipelineItemId: id }]);
});

test("a deleted prospect comes back with Undo", async () => {
  const { id } = await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Delete prospect");
  await phone.see("Add a prospect");
  await phone.tap("Undo");

  await phone.see("Harbor Dental");
  expect(await savedOn(phone, firm.agent, "/pipeline-items")).toMatchObject([{ id }]);
});
