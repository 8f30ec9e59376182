import { create, newFirm } from "../support/newFirm";
import { openTasksTab } from "./taskHelpers";

const QUESTION = "What's the next step?";

async function completeProspectTask({ stage = "New", otherTasks = [] } = {}) {
  const firm = await newFirm();
  const prospect = await create(firm.agent, "/pipeline-items", {
    prospectName: "Harbor Dental",
    stageId: firm.stages[stage].id
  });
  for (const title of ["Send the quote", ...otherTasks])
    await create(firm.agent, "/tasks", { title, pipelineItemId: prospect.id });

  const phone = await openTasksTab(firm.agent);
  await phone.tap("Complete Send the quote");
  await phone.see("Task completed");
  return { firm, prospect, phone };
}

test("completing a prospect's last open task offers the next one", async () => {
  const { firm, prospect, phone } = await completeProspectTask();

  await phone.see(QUESTION);
  await phone.tap("Call tomorrow");
  await phone.see("Follow-up call");
  await phone.synced();

  expect((await firm.agent.get("/tasks?status=open")).body.items).toMatchObject([{ pipelineItemId: prospect.id }]);
});

test("nothing is offered while the prospect has another open task", async () => {
  const { phone } = await completeProspectTask({ otherTasks: ["Call back"] });

  expect(phone.sees(QUESTION)).toBe(false);
});

test("nothing is offered for a prospect that is lost", async () => {
  const { phone } = await completeProspectTask({ stage: "Lost" });

  expect(phone.sees(QUESTION)).toBe(false);
});

test("Undo takes the offer away with the completion", async () => {
  const { phone } = await completeProspectTask();

  await phone.tap("Undo");
  await phone.see("Send the quote");

  expect(phone.sees(QUESTION)).toBe(false);
});
