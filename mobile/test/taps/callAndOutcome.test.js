import { openPipeline } from "../pipeline/pipelineHelpers";
import { newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { TODAY } from "../support/times";

test("calling a prospect and logging the outcome takes 2 taps from Pipeline", async () => {
  const firm = await newFirm();
  const prospect = await addProspect(firm);
  const phone = await openPipeline(firm.agent);
  phone.taps = 0;

  await phone.tap("Call Harbor Dental");
  phone.leave();
  phone.comeBack();
  await phone.tap("Left a message");
  await phone.see("Call logged");

  expect(phone.taps).toBe(2);
  expect(phone.sees("Call Harbor Dental")).toBe(true);
  expect(phone.device.links.opened).toEqual(["tel:3035550142"]);
  expect(await savedOn(phone, firm.agent, "/tasks")).toMatchObject([
    { pipelineItemId: prospect.id, activityTypeId: firm.types.Call.id, completedOn: TODAY, outcome: "leftMessage" }
  ]);
});
