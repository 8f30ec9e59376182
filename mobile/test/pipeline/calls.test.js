import fakeCalendar from "../fakes/calendar";
import { eventually } from "../support/eventually";
import { create, newFirm } from "../support/newFirm";
import { addProspect } from "../support/records";
import { savedOn } from "../support/steps";
import { testDevice } from "../support/testDevice";
import { DAY_MS, TODAY } from "../support/times";
import { openPipeline } from "./pipelineHelpers";

const QUESTION = "How did the call go?";

let firm;
let prospect;
beforeEach(async () => {
  firm = await newFirm();
  prospect = await addProspect(firm);
});

const tasksAfter = (phone, query = "") => savedOn(phone, firm.agent, `/tasks?${query}`);

async function callHarborDental(device) {
  const phone = await openPipeline(firm.agent, device);
  await phone.tap("Call Harbor Dental");
  await phone.see(QUESTION);
  return phone;
}

async function answer(phone, outcome) {
  await phone.tap(outcome);
  await phone.see("Call logged");
}

function planCall(dueAt) {
  const call = { title: "Call back", activityTypeId: firm.types.Call.id, pipelineItemId: prospect.id, dueAt };
  return create(firm.agent, "/tasks", call);
}

test("the outcome completes the call that was planned for today", async () => {
  const { id } = await planCall("2027-01-07T19:30:00.000Z");
  const phone = await callHarborDental();
  await answer(phone, "Spoke");

  expect(await tasksAfter(phone)).toMatchObject([{ id, status: "done", outcome: "spoke" }]);
});

test("a call planned for tomorrow stays open", async () => {
  const { id } = await planCall("2027-01-08T19:30:00.000Z");
  const phone = await callHarborDental();
  await answer(phone, "No answer");

  expect(await tasksAfter(phone)).toMatchObject([{ id, status: "open" }, { outcome: "noAnswer" }]);
});

test("Undo reopens the planned call", async () => {
  await planCall("2027-01-07T19:30:00.000Z");
  const phone = await callHarborDental();
  await answer(phone, "Spoke");
  await phone.tap("Undo");

  await phone.see("Call today, 14:30");
  expect(await tasksAfter(phone)).toMatchObject([{ status: "open", outcome: null }]);
});

test("Undo takes back a booking that was tapped by mistake, and its question", async () => {
  const phone = await callHarborDental();
  await answer(phone, "Booked a meeting");
  await phone.tap("Undo");

  await phone.stopSeeing("When is the meeting?");
  expect(await tasksAfter(phone)).toEqual([]);
});

test("the question is still asked when the system ended the app during the call", async () => {
  const phone = await callHarborDental();
  await phone.restart();
  await answer(phone, "Spoke");

  expect(await tasksAfter(phone)).toMatchObject([{ pipelineItemId: prospect.id, outcome: "spoke" }]);
});

test("the question is still asked when the app was ended before the dialler reported back", async () => {
  const phone = await openPipeline(firm.agent);
  phone.device.links.open = jest.fn(() => new Promise(() => {}));
  await phone.tap("Call Harbor Dental");
  await eventually(() => expect(phone.device.links.open).toHaveBeenCalled());
  expect(phone.sees(QUESTION)).toBe(false);

  await phone.restart();
  await phone.see(QUESTION);
});

test("a call counts on the day it was made, though the question is answered the next day", async () => {
  const phone = await callHarborDental();
  phone.goOffline();
  phone.device.clock.advance(DAY_MS);
  await answer(phone, "Spoke");
  phone.goOnline();

  expect(await tasksAfter(phone)).toMatchObject([{ completedOn: TODAY }]);
});

test('"I didn\'t call" logs nothing', async () => {
  const phone = await callHarborDental();
  await phone.tap("I didn't call");

  await phone.stopSeeing(QUESTION);
  expect(await tasksAfter(phone)).toEqual([]);
});

test("a call that the phone did not start asks nothing", async () => {
  const phone = await openPipeline(firm.agent);
  phone.device.links.hasApp = false;
  await phone.tap("Call Harbor Dental");

  await phone.see("The call to (303) 555-0142 was not started");
  expect(phone.sees(QUESTION)).toBe(false);
});

test("offline, a logged call counts toward its goal and shows on the prospect", async () => {
  const goal = { title: "Dials", metric: "activityCount", target: 10, startDate: TODAY, endDate: TODAY };
  await create(firm.agent, "/goals", { ...goal, activityTypeId: firm.types.Call.id });
  const phone = await callHarborDental();
  phone.goOffline();
  await answer(phone, "Left a message");

  await phone.tap("Harbor Dental");
  await phone.see("Left a message");
  await phone.goBack();
  await phone.tap("Home");
  expect(await phone.see("1 / 10")).toBeOnTheScreen();
});

test("a renamed call type is still the one that is logged", async () => {
  await firm.admin.patch(`/activity-types/${firm.types.Call.id}`, { name: "Dial" });
  const phone = await callHarborDental();
  await answer(phone, "Spoke");

  expect(await tasksAfter(phone)).toMatchObject([{ title: "Dial", activityTypeId: firm.types.Call.id }]);
});

test("the follow-up that is offered becomes the prospect's next step", async () => {
  const phone = await callHarborDental();
  await answer(phone, "No answer");
  await phone.tap("Follow up");
  await phone.tap("Call tomorrow");

  await phone.see("Call tomorrow, 09:00");
  expect(await tasksAfter(phone, "status=open")).toMatchObject([
    { title: "Follow-up call", pipelineItemId: prospect.id }
  ]);
});

test("a colleague sees a booked meeting, but not whom it is with", async () => {
  const phone = await callHarborDental();
  await phone.tap("Booked a meeting");
  await phone.tap("Book meeting");
  await phone.see("Meeting booked: Tomorrow 10:00");

  const seen = await savedOn(phone, firm.colleague, "/tasks");
  expect(seen.map((task) => task.title)).toEqual(["Meeting"]);
});

test("without calendar access the meeting is still booked, and the app says what is missing", async () => {
  const phone = await callHarborDental(testDevice({ calendar: fakeCalendar({ access: "denied" }) }));
  await phone.tap("Booked a meeting");
  await phone.tap("Book meeting");

  await phone.see("Meeting booked. Calendar access needed.");
  expect(await tasksAfter(phone, "status=open")).toHaveLength(1);
});
