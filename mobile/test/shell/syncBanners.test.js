import { agentWithTask } from "../tasks/taskHelpers";

async function agentWhoseEditIsRefused() {
  const { firm, task, phone } = await agentWithTask();
  phone.goOffline();
  await phone.tap("Send forms");
  await phone.tap("Edit");
  await phone.type("Notes", "Use the new address");
  await phone.tap("Save task");
  await phone.see("Task saved");

  await firm.manager.delete(`/tasks/${task.id}`);
  phone.goOnline();
  return phone;
}

test("offline, the banner counts the waiting changes", async () => {
  const { phone } = await agentWithTask();
  phone.goOffline();

  await phone.tap("Complete Send forms");

  expect(await phone.see("1 waiting")).toBeOnTheScreen();
});

test("the offline banner shows on a screen that is pushed over the tabs", async () => {
  const { phone } = await agentWithTask();
  await phone.tap("Send forms");
  await phone.see("Delete task");

  phone.goOffline();

  expect(await phone.see("Offline – changes will sync")).toBeOnTheScreen();
});

test("a spinner shows for as long as a call is slow", async () => {
  const { phone } = await agentWithTask();
  const letThrough = phone.device.network.hold();

  await phone.tap("Complete Send forms");
  await phone.see("Syncing…");
  letThrough();

  await expect(phone.stopSeeing("Syncing…")).resolves.toBeUndefined();
});

test("a refused edit raises a message that names it", async () => {
  const phone = await agentWhoseEditIsRefused();

  expect(await phone.see(/^Not saved\. .*deleted “Send forms”$/)).toBeOnTheScreen();
});

test("a refused edit's text can be read under Not saved, also after a restart", async () => {
  const phone = await agentWhoseEditIsRefused();
  await phone.see("Not saved: 1 change");
  await phone.restart();

  await phone.tap("Not saved: 1 change");

  expect(await phone.see("Use the new address")).toBeOnTheScreen();
});

test("dismissing the last refused edit takes the banner away", async () => {
  const phone = await agentWhoseEditIsRefused();
  await phone.tap("Not saved: 1 change");

  await phone.tap("Dismiss Send forms");
  await phone.see("Dismiss 1 change?");
  await phone.tap("Dismiss");
  await phone.see("Nothing to review");
  await phone.goBack();

  expect(phone.sees(/^Not saved: /)).toBe(false);
});
