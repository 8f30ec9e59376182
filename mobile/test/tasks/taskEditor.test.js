import { create, newFirm } from "../support/newFirm";
import { addActivityGoal } from "../support/records";
import { choose } from "../support/steps";
import { at } from "../support/times";
import { agentWithTask, saveAndReadTasks, startNewTask } from "./taskHelpers";

function addMeetingsGoal(firm) {
  return addActivityGoal(firm.agent, { title: "Meet more people", activityTypeId: firm.types.Meeting.id });
}

async function agentEditingTask(fields) {
  const setup = await agentWithTask(fields);
  await setup.phone.tap("Send forms");
  await setup.phone.tap("Edit");
  return setup;
}

test("a new task is saved with everything that was entered", async () => {
  const firm = await newFirm();
  const phone = await startNewTask(firm.agent);

  await phone.type("Title", "  Fact-find ");
  await phone.tap("Meeting");
  await phone.tap(/^Date: /);
  await phone.pick(new Date("2027-03-14T00:00"));
  await phone.see("Date: Sun 14 Mar");
  await phone.tap(/^Time: /);
  await phone.pick(new Date("2027-03-14T14:30"));
  await phone.see("Time: 14:30");
  await choose(phone, "Duration", "60 min");
  await phone.type("Notes", "Bring the forms");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([
    {
      title: "Fact-find",
      activityTypeId: firm.types.Meeting.id,
      dueAt: "2027-03-14T18:30:00.000Z",
      durationMin: 60,
      notes: "Bring the forms"
    }
  ]);
});

test("choosing a goal fills in its activity type", async () => {
  const firm = await newFirm();
  const goal = await addMeetingsGoal(firm);
  const phone = await startNewTask(firm.agent);

  await phone.type("Title", "Lunch");
  await choose(phone, "Goal", "Meet more people");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([
    { goalId: goal.id, activityTypeId: firm.types.Meeting.id }
  ]);
});

test("a task given to a colleague does not take the giver's goal along", async () => {
  const firm = await newFirm();
  await addMeetingsGoal(firm);
  const phone = await startNewTask(firm.agent);

  await phone.type("Title", "Lunch");
  await choose(phone, "Goal", "Meet more people");
  await choose(phone, "Owner", "Cole Colleague");

  expect(await saveAndReadTasks(phone, firm.colleague)).toMatchObject([{ title: "Lunch", goalId: null }]);
});

test("a task can be linked to a prospect", async () => {
  const firm = await newFirm();
  const prospect = await create(firm.agent, "/pipeline-items", {
    prospectName: "Harbor Dental",
    stageId: firm.stages.New.id
  });
  const phone = await startNewTask(firm.agent);

  await phone.type("Title", "Send the quote");
  await choose(phone, "Prospect", "Harbor Dental");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([{ pipelineItemId: prospect.id }]);
});

test("No date takes a task's due time away", async () => {
  const { firm, phone } = await agentEditingTask({ dueAt: at("2027-01-08 10:00") });

  await phone.tap("No date");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([{ dueAt: null }]);
});

test("saving does not undo a rename that synced in while the editor was open", async () => {
  const { firm, task, phone } = await agentEditingTask();
  await firm.manager.patch(`/tasks/${task.id}`, { title: "Send signed forms", updatedAt: new Date().toISOString() });
  await phone.synced();

  await phone.type("Notes", "By courier");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([
    { title: "Send signed forms", notes: "By courier" }
  ]);
});

test("typed notes are saved even if the task is deleted elsewhere while they are typed", async () => {
  const { firm, task, phone } = await agentEditingTask();
  await phone.type("Notes", "By courier");

  await firm.manager.delete(`/tasks/${task.id}`);
  await phone.synced();

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([{ notes: "By courier" }]);
});

test("a new task that is put on tomorrow starts in the morning", async () => {
  const phone = await startNewTask((await newFirm()).agent);

  await phone.tap("Tomorrow");

  expect(await phone.see("Time: 09:00")).toBeOnTheScreen();
});
