import { create, newFirm } from "../support/newFirm";
import { choose, textsAmong } from "../support/steps";
import { at } from "../support/times";
import { openTasksTab } from "./taskHelpers";

function logCall(firm, localTime, fields) {
  const tally = { title: "Call", activityTypeId: firm.types.Call.id, isTally: true, status: "done" };
  return create(firm.agent, "/tasks", { ...tally, completedAt: at(localTime), ...fields });
}

async function agentWithThreeCallsYesterday() {
  const firm = await newFirm();
  for (const hour of [10, 11, 12]) await logCall(firm, `2027-01-06 ${hour}:00`);
  const phone = await openTasksTab(firm.agent);
  await choose(phone, "Status", "Done");

  async function savedCalls() {
    await phone.synced();
    return (await firm.agent.get("/tasks?completedFrom=2027-01-06&completedTo=2027-01-06")).body.items;
  }

  return { firm, phone, savedCalls };
}

async function recount(phone, count) {
  await phone.tap(/calls logged$/);
  await phone.type("How many were there?", count);
  await phone.tap("Save count");
}

test("tallies show as one line for each day and type", async () => {
  const firm = await newFirm();
  for (const time of ["2027-01-06 10:00", "2027-01-06 11:00", "2027-01-07 09:00"]) await logCall(firm, time);
  await logCall(firm, "2027-01-06 10:30", { title: "Meeting", activityTypeId: firm.types.Meeting.id });

  const phone = await openTasksTab(firm.agent);
  await choose(phone, "Status", "Done");
  await phone.see("1 meeting logged");

  const inOrder = ["Today", "1 call logged", "Yesterday", "2 calls logged", "1 meeting logged"];
  expect(textsAmong(phone, [...inOrder, "Call"])).toEqual(inOrder);
});

test.each([0, 1, 5])("a count of 3 can be corrected to %i, on its own day", async (count) => {
  const { phone, savedCalls } = await agentWithThreeCallsYesterday();

  await recount(phone, String(count));
  await phone.see("Count corrected");

  expect(await savedCalls()).toHaveLength(count);
});

test("lowering a count spares the call that was logged against a prospect", async () => {
  const { firm, phone, savedCalls } = await agentWithThreeCallsYesterday();
  const prospect = await create(firm.agent, "/pipeline-items", { prospectName: "Harbor", stageId: firm.stages.New.id });
  await logCall(firm, "2027-01-06 17:00", { pipelineItemId: prospect.id, outcome: "spoke" });
  await phone.synced();

  await recount(phone, "1");
  await phone.see("1 call logged");

  expect(await savedCalls()).toMatchObject([{ pipelineItemId: prospect.id }]);
});

test("Undo brings the former count back", async () => {
  const { phone, savedCalls } = await agentWithThreeCallsYesterday();
  await recount(phone, "1");

  await phone.tap("Undo");
  await phone.see("3 calls logged");

  expect(await savedCalls()).toHaveLength(3);
});

test("a count that is no whole number is refused beside its field", async () => {
  const { phone } = await agentWithThreeCallsYesterday();

  await recount(phone, "2.5");

  expect(await phone.see("Enter a whole number from 0 to 203")).toBeOnTheScreen();
});

test("a manager can delete one of an agent's tallies", async () => {
  const firm = await newFirm();
  for (const hour of [10, 11]) await logCall(firm, `2027-01-06 ${hour}:00`);
  const phone = await openTasksTab(firm.manager);
  await phone.tap("Person…");
  await phone.tap("Ana Agent");
  await choose(phone, "Status", "Done");

  await phone.tap(/^2 calls logged/);
  await phone.tap("11:00");
  await phone.tap("Delete task");
  await phone.synced();

  expect((await firm.agent.get("/tasks?isTally=true")).body.items).toMatchObject([
    { completedAt: at("2027-01-06 10:00") }
  ]);
});
