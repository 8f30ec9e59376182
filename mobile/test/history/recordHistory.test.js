import { create, newFirm } from "../support/newFirm";
import { openAppAt } from "../support/steps";

const SUNDAY = "2027-01-03T15:00:00.000Z";
const MONDAY = "2027-01-04T15:00:00.000Z";

let firm, taskPath;

beforeEach(async () => {
  firm = await newFirm();
  const task = await create(firm.agent, "/tasks", { title: "Send forms", updatedAt: SUNDAY });
  taskPath = `/tasks/${task.id}`;
  await firm.manager.patch(taskPath, { title: "Send signed forms" });
});

function openHistory() {
  return openAppAt(firm.agent, "Tasks", /^Send signed forms/, "History");
}

test("the history says who renamed a task, and what it was called before", async () => {
  const phone = await openHistory();

  await phone.see("Max Manager renamed this task");
  expect(phone.sees("Before: Send forms")).toBe(true);
});

test("an edit that lost is shown with its text, and with when it was made", async () => {
  await firm.agent.patch(taskPath, { title: "Post the forms", updatedAt: MONDAY });

  const phone = await openHistory();

  await phone.see("Not kept: a later change won");
  expect(phone.sees("Post the forms")).toBe(true);
  expect(phone.sees(/^Mon 4 Jan 10:00 · Synced Today/)).toBe(true);
});

test("a link is shown by the name of what it links to", async () => {
  const fields = { prospectName: "Harbor Dental", stageId: firm.stages.New.id };
  const prospect = await create(firm.agent, "/pipeline-items", fields);
  await firm.agent.patch(taskPath, { pipelineItemId: prospect.id });

  const phone = await openHistory();

  await phone.see("You edited this task");
  expect(phone.sees("Harbor Dental")).toBe(true);
});
