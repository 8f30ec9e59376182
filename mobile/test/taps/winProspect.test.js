import { confirmWin, moveTo, openPipeline } from "../pipeline/pipelineHelpers";
import { newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";

test("winning a prospect and recording the sale takes 4 taps from Pipeline", async () => {
  const firm = await newFirm();
  const prospect = await addProspect(firm);
  const phone = await openPipeline(firm.agent);
  phone.taps = 0;

  await phone.tap("Harbor Dental");
  await moveTo(phone, "Won");
  await confirmWin(phone);

  expect(phone.taps).toBe(4);
  expect(await savedOn(phone, firm.agent, "/production")).toMatchObject([
    { pipelineItemId: prospect.id, amount: 250000 }
  ]);
});
