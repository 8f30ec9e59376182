import { create, newFirm } from "../support/newFirm";
import { agentWithTask, openTasksTab, saveAndReadTasks } from "./taskHelpers";

async function openFromEveryone(person, title) {
  const phone = await openTasksTab(person);
  await phone.tap("Everyone");
  await phone.tap(title);
  return phone;
}

test("a task can be cancelled from its detail", async () => {
  const { phone, savedTask } = await agentWithTask();
  await phone.tap("Send forms");

  await phone.tap("Cancel task");
  await phone.see("Cancelled");

  expect((await savedTask()).status).toBe("cancelled");
});

test("deleting a task goes back to a list without it", async () => {
  const { phone, savedTask } = await agentWithTask();
  await phone.tap("Send forms");

  await phone.tap("Delete task");
  await phone.see("No open tasks");

  expect((await savedTask()).code).toBe("deleted");
});

test("Undo brings a deleted task back with its notes", async () => {
  const { phone, savedTask } = await agentWithTask({ notes: "By courier" });
  await phone.tap("Send forms");
  await phone.tap("Delete task");

  await phone.tap("Undo");
  await phone.see("Send forms");

  expect((await savedTask()).notes).toBe("By courier");
});

test("a manager reads the notes of an agent's task", async () => {
  const firm = await newFirm();
  await create(firm.agent, "/tasks", { title: "Send forms", notes: "By courier" });

  const phone = await openFromEveryone(firm.manager, "Send forms");

  expect(await phone.see("By courier")).toBeOnTheScreen();
});

test("whoever gave a task to a colleague can rename it without touching the colleague's notes", async () => {
  const firm = await newFirm();
  const task = await create(firm.agent, "/tasks", { title: "Book a room", ownerId: firm.colleague.id });
  await firm.colleague.patch(`/tasks/${task.id}`, { notes: "Ask Jo", updatedAt: new Date().toISOString() });
  const phone = await openFromEveryone(firm.agent, "Book a room");

  await phone.tap("Edit");
  await phone.type("Title", "Book the big room");

  expect(phone.sees("Notes")).toBe(false);
  expect(await saveAndReadTasks(phone, firm.colleague)).toMatchObject([
    { title: "Book the big room", notes: "Ask Jo" }
  ]);
});

test("a task that is deleted elsewhere while it is open says so", async () => {
  const { firm, task, phone } = await agentWithTask();
  await phone.tap("Send forms");

  await firm.manager.delete(`/tasks/${task.id}`);
  await phone.synced();

  expect(await phone.see("This task is no longer available")).toBeOnTheScreen();
});
