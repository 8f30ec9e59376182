import { Platform } from "react-native";
import { newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { openAppAt, savedOn } from "../support/steps";
import { openHarborDental } from "./pipelineHelpers";

const ODILE = { name: "Odile Farrant", company: "Farrant Joinery", phone: "555-0188", email: "odile@farrant.example" };

let firm;

beforeEach(async () => {
  firm = await newFirm();
});

function startProspect(person = firm.agent) {
  return openAppAt(person, "Add", "New prospect");
}

async function save(phone) {
  await phone.tap("Save prospect");
  await phone.stopSeeing("Save prospect");
  return savedOn(phone, firm.agent, "/pipeline-items");
}

async function pickContact(phone, contact) {
  phone.device.contacts.chosen = contact;
  await phone.tap("Add from contacts");
  await phone.screen.findByDisplayValue(contact.name || contact.company);
}

test("every field of a new prospect is saved", async () => {
  const phone = await startProspect();
  await phone.type("Name", "Tobin Marsk");
  await phone.type("Phone", "555-0177");
  await phone.type("Email", "Tobin@Marsk.example");
  await phone.type("Company", "Marsk & Sons");
  await phone.type("Product type", "Annuity");
  await phone.type("Expected value", "$14,000");
  await phone.tap("Contacted");
  await phone.type("Notes", "Prefers mornings");

  expect(await save(phone)).toMatchObject([
    {
      prospectName: "Tobin Marsk",
      phone: "555-0177",
      email: "tobin@marsk.example",
      company: "Marsk & Sons",
      productType: "Annuity",
      expectedValue: 1400000,
      stageId: firm.stages.Contacted.id,
      notes: "Prefers mornings"
    }
  ]);
});

test("a new prospect can be opened from the message that confirms it", async () => {
  const phone = await startProspect();
  await phone.type("Name", "Tobin Marsk");
  await phone.tap("Save prospect");
  await phone.tap("Open");

  await phone.see("Stage: New");
  expect(phone.sees("Tobin Marsk")).toBe(true);
});

test("each field at fault shows its error", async () => {
  const phone = await startProspect();
  await phone.type("Email", "tobin@");
  await phone.type("Expected value", "-5");
  await phone.tap("Save prospect");

  await phone.see("Enter a name");
  expect(phone.sees("Enter an email address such as name@example.com")).toBe(true);
  expect(phone.sees("An amount cannot be negative")).toBe(true);
});

test("a product type that was used before is one tap away", async () => {
  await addProspect(firm);
  const phone = await startProspect();
  await phone.type("Product type", "gro");
  await phone.tap("Group plan");

  expect(await phone.screen.findByDisplayValue("Group plan")).toBeVisible();
});

test.each([
  ["Phone", "+1 303 555 0142"],
  ["Email", "Desk@Harbor.example "]
])("a prospect with the same %s is pointed out before saving", async (label, typed) => {
  await addProspect(firm, { email: "desk@harbor.example" });
  const phone = await startProspect();
  await phone.type(label, typed);

  expect(await phone.see(`Harbor Dental is already in your pipeline with this ${label.toLowerCase()}`)).toBeVisible();
});

test("a prospect is not a duplicate of itself", async () => {
  await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Edit");

  await phone.see("Save prospect");
  expect(phone.sees(/already in your pipeline/)).toBe(false);
});

test("an edit leaves alone a field that a manager changed while the editor was open", async () => {
  const { id } = await addProspect(firm);
  const phone = await openHarborDental(firm.agent);
  await phone.tap("Edit");
  await phone.type("Notes", "Twelve staff");
  await firm.manager.patch(`/pipeline-items/${id}`, { expectedValue: 300000 });
  await phone.synced();

  expect(await save(phone)).toMatchObject([{ notes: "Twelve staff", expectedValue: 300000 }]);
});

test("a manager adds a prospect for an agent", async () => {
  const phone = await startProspect(firm.manager);
  await phone.type("Name", "Tobin Marsk");
  await phone.tap("Owner: Me");
  await phone.tap("Ana Agent");

  expect(await save(phone)).toMatchObject([{ ownerId: firm.agent.id, createdBy: firm.manager.id }]);
});

test("a contact fills in the name, company, phone and email", async () => {
  const phone = await startProspect();
  await pickContact(phone, ODILE);

  const { name, ...details } = ODILE;
  expect(await save(phone)).toMatchObject([{ prospectName: name, ...details }]);
});

test("a second contact leaves nothing of the first behind", async () => {
  const phone = await startProspect();
  await pickContact(phone, ODILE);
  await pickContact(phone, { name: "", company: "Quill Freight", phone: "", email: "" });

  expect(await save(phone)).toMatchObject([{ prospectName: "Quill Freight", company: "", phone: "", email: "" }]);
});

test("only Android needs the permission for contacts, and it says so when refused", async () => {
  const phone = await startProspect();
  Object.assign(phone.device.contacts, { isRefused: true, chosen: ODILE });
  await phone.tap("Add from contacts");

  const result =
    Platform.OS === "android" ? phone.see("Contacts access needed") : phone.screen.findByDisplayValue(ODILE.name);
  expect(await result).toBeVisible();
});
