import { create, newFirm } from "../support/newFirm";
import { openAppAt } from "../support/steps";

export function openTasksTab(person) {
  return openAppAt(person, "Tasks");
}

// An agent on the Tasks tab, with one task titled "Send forms".
export async function agentWithTask(fields) {
  const firm = await newFirm();
  const task = await create(firm.agent, "/tasks", { title: "Send forms", ...fields });
  const phone = await openTasksTab(firm.agent);

  async function savedTask() {
    await phone.synced();
    return (await firm.agent.get(`/tasks/${task.id}`)).body;
  }

  return { firm, task, phone, savedTask };
}

export function startNewTask(person) {
  return openAppAt(person, "Add", "New task");
}

export async function saveAndReadTasks(phone, owner) {
  await phone.tap("Save task");
  await phone.see(/^Task (added|saved)$/);
  await phone.synced();
  return (await owner.get(`/tasks?ownerId=${owner.id}`)).body.items;
}
