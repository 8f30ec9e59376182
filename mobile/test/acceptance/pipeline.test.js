import { confirmWin, moveTo, openPipeline } from "../pipeline/pipelineHelpers";
import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { TODAY } from "../support/times";

test('check 6, pipeline search: of three prospects, typing "harb" lists only Harbor Dental', async () => {
  const firm = await newFirm();
  const names = ["Harbor Dental", "Quill Freight", "Tobin Marsk"];
  for (const prospectName of names) await addProspect(firm, { prospectName });
  const phone = await openPipeline(firm.agent);
  await phone.see("Quill Freight");

  await phone.type("Search", "harb");

  await phone.stopSeeing("Quill Freight");
  await phone.see("Harbor Dental");
  expect(names.filter((name) => phone.sees(name))).toEqual(["Harbor Dental"]);
});

test("check 7, winning a prospect: confirming the prompt records 2,500.00, and the report's total rises by it", async () => {
  const firm = await newFirm();
  const prospect = await addProspect(firm, { expectedValue: 250000 });
  await create(firm.agent, "/production", { amount: 100000, date: TODAY });
  const phone = await openApp(firm.agent);
  await phone.tap("Reports");
  await phone.see("Production: $1,000.00");

  await phone.tap("Pipeline");
  await phone.tap("Harbor Dental");
  await moveTo(phone, "Won");
  await confirmWin(phone);

  const sales = await savedOn(phone, firm.agent, `/production?pipelineItemId=${prospect.id}`);
  expect(sales).toMatchObject([{ amount: 250000, productType: "Group plan", date: TODAY }]);
  await phone.goBack();
  await phone.tap("Reports");
  await phone.see("Production: $3,500.00");
});
