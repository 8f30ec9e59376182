import { openPipeline } from "../pipeline/pipelineHelpers";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";

const NEXT_WEDNESDAY_1430 = "2027-01-13T19:30:00.000Z";

test("booking the meeting, with its calendar event, takes 4 taps from the outcome question", async () => {
  const firm = await newFirm();
  const prospect = await addProspect(firm);
  const phone = await openPipeline(firm.agent);
  await phone.tap("Call Harbor Dental");
  phone.taps = 0;

  await phone.tap("Booked a meeting");
  await phone.tap(/^Date: /);
  await phone.pick(new Date(NEXT_WEDNESDAY_1430));
  await phone.tap(/^Time: /);
  await phone.pick(new Date(NEXT_WEDNESDAY_1430));
  await phone.see("Time: 14:30");
  await phone.tap("Book meeting");

  expect(phone.taps).toBe(4);
  await eventually(() =>
    expect(phone.device.calendar.account.events).toMatchObject([{ startDate: NEXT_WEDNESDAY_1430 }])
  );
  expect(await savedOn(phone, firm.agent, "/tasks?status=open")).toMatchObject([
    { pipelineItemId: prospect.id, activityTypeId: firm.types.Meeting.id, dueAt: NEXT_WEDNESDAY_1430 }
  ]);
});
