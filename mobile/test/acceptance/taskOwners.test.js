import { create, newFirm } from "../support/newFirm";
import { openTasksTab } from "../tasks/taskHelpers";

test("check 8, task owners: under Everyone a colleague's task shows its title and owner, no notes and no edits", async () => {
  const firm = await newFirm();
  const task = await create(firm.agent, "/tasks", { title: "Prepare the review", notes: "She plans to retire in May" });

  const phone = await openTasksTab(firm.colleague);
  await phone.tap("Everyone");
  await phone.see("Prepare the review");
  expect(phone.sees("Ana Agent")).toBe(true);
  expect(phone.sees("Complete Prepare the review")).toBe(false);

  await phone.tap("Prepare the review");
  await phone.see("Owner: Ana Agent");
  expect(phone.sees(/retire/)).toBe(false);
  expect(phone.sees(/^(Edit|Complete|Cancel task|Delete task)$/)).toBe(false);
  expect(JSON.stringify(phone.store.getState())).not.toContain("retire");

  const edit = await firm.colleague.patch(`/tasks/${task.id}`, { title: "Mine", updatedAt: new Date().toISOString() });
  expect(edit.status).toBe(403);
});
