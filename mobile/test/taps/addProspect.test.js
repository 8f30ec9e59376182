import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { savedOn } from "../support/steps";

test("adding a prospect takes 3 taps from Home", async () => {
  const firm = await newFirm();
  const phone = await openApp(firm.agent);
  phone.taps = 0;

  await phone.tap("Add");
  await phone.tap("New prospect");
  await phone.type("Name", "Imani Okorafe");
  await phone.tap("Save prospect");
  await phone.see("Prospect added");

  expect(phone.taps).toBe(3);
  expect(await savedOn(phone, firm.agent, "/pipeline-items")).toMatchObject([
    { prospectName: "Imani Okorafe", stageId: firm.stages.New.id, ownerId: firm.agent.id }
  ]);
});
