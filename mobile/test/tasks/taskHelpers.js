import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

// "2027-01-08 14:30" on the phone's clock, as the API carries it.
export function at(localTime) {
  return new Date(localTime.replace(" ", "T")).toISOString();
}

export async function openTasksTab(person) {
  const phone = await openApp(person);
  await phone.tap("Tasks");
  return phone;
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

export async function startNewTask(person) {
  const phone = await openApp(person);
  await phone.tap("Add");
  await phone.tap("New task");
  return phone;
}

export async function saveAndReadTasks(phone, owner) {
  await phone.tap("Save task");
  await phone.see(/^Task (added|saved)$/);
  await phone.synced();
  return (await owner.get(`/tasks?ownerId=${owner.id}`)).body.items;
}

export async function choose(phone, title, option) {
  await phone.tap(new RegExp(`^${title}: `));
  await phone.tap(option);
}

export function textsAmong(phone, wanted) {
  return phone.texts().filter((text) => wanted.includes(text));
}
