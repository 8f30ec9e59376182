import { eventually } from "../support/eventually";
import { create, newFirm } from "../support/newFirm";
import { installApp, openApp, openStore } from "../support/phones";
import { addCalls, addCallsGoal } from "../support/records";
import { TODAY } from "../support/times";
import { assignTask, delivered, deviceWithAccess } from "./alertHelpers";

const TASK_NOTES = "Ask about the group plan";
const OFFER = "Never miss a meeting";

async function appWithAssignment() {
  const firm = await newFirm();
  const phone = await openApp(firm.agent, deviceWithAccess());
  await assignTask(firm);
  await phone.synced();
  return phone;
}

async function openPreferences(access) {
  const { agent } = await newFirm();
  const phone = await openApp(agent, deviceWithAccess(access));
  await phone.tap("Settings");
  await phone.tap("Notifications");
  return { agent, phone };
}

async function appBeforeAsking() {
  const { agent } = await newFirm();
  const phone = await openApp(agent, deviceWithAccess("undetermined"));
  async function planTask() {
    await create(agent, "/tasks", { title: "Review", dueAt: "2027-01-07T20:00:00Z" });
    await phone.synced();
  }
  return { phone, planTask };
}

test("the bell is marked until the inbox has been opened", async () => {
  const phone = await appWithAssignment();
  await phone.tap("Inbox, 1 unread");
  await phone.see(/^New\. Max Manager assigned you a task/);
  await phone.goBack();

  await phone.see("Settings");
  expect(phone.sees("Inbox, 1 unread")).toBe(false);
});

test("a message in the inbox opens its task", async () => {
  const phone = await appWithAssignment();
  await phone.tap(/^Inbox/);
  await phone.tap("Max Manager assigned you a task");

  expect(await phone.see(TASK_NOTES)).toBeOnTheScreen();
});

test("tapping a congratulation opens its goal", async () => {
  const firm = await newFirm();
  const phone = await openApp(firm.agent, deviceWithAccess());
  const goal = await addCallsGoal(firm, { title: "Weekly calls", target: 1 });
  await addCalls(firm, 1, TODAY);
  await delivered(firm.agent, goal);
  await phone.synced();
  const { notifications } = phone.device;
  notifications.tap(notifications.shown[0]);

  await eventually(() => expect(phone.title()).toBe("Weekly calls"));
});

test("a tap that starts the app opens the task, and does not open it again at the next start", async () => {
  const firm = await newFirm();
  const device = deviceWithAccess();
  const inBackground = await openStore(firm.agent, device);
  await assignTask(firm);
  await device.backgroundSync.wake();
  await inBackground.app.stop();
  device.notifications.tap(device.notifications.shown[0]);

  const phone = await installApp(device);
  await phone.see(TASK_NOTES);

  await phone.restart();
  await phone.see("Settings");
  expect(phone.sees(TASK_NOTES)).toBe(false);
});

test("tapping the summary goes back to Home", async () => {
  const { phone } = await openPreferences();
  const { notifications } = phone.device;
  notifications.tap(notifications.scheduled("summary")[0]);

  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
});

test("notifications are offered once there is a task to remind of, and the system asks only after a yes", async () => {
  const { phone, planTask } = await appBeforeAsking();
  const { notifications } = phone.device;
  expect(phone.sees(OFFER)).toBe(false);

  await planTask();
  await phone.see(OFFER);
  expect(notifications.permission.timesAsked).toBe(0);

  await phone.tap("Notify me");
  await eventually(() => expect(notifications.scheduled("reminder")).toHaveLength(1));
});

test("an offer that was turned down does not come back", async () => {
  const { phone, planTask } = await appBeforeAsking();
  await planTask();
  await phone.tap("Not now");
  await phone.restart();
  await phone.synced();

  await phone.see("Review");
  expect(phone.sees(OFFER)).toBe(false);
});

test("two kinds that are switched off in quick succession are both muted on the server", async () => {
  const { agent, phone } = await openPreferences();
  await phone.tap("Daily summary");
  await phone.tap("Goals achieved");

  await eventually(async () => {
    expect((await agent.get("/me")).body.mutedNotifications.sort()).toEqual(["achieved", "summary"]);
  });
});

test("offline, a preference switches back and says why", async () => {
  const { phone } = await openPreferences();
  phone.goOffline();
  await phone.tap("Daily summary");

  await phone.see("Changing this needs a connection");
  await eventually(() => expect(phone.screen.getByRole("switch", { name: "Daily summary" })).toBeChecked());
});

test("preferences link to the system's settings when notifications are refused there", async () => {
  const { phone } = await openPreferences("denied");
  await phone.tap("Open settings");

  expect(phone.device.links.settingsOpened).toBeTruthy();
});
