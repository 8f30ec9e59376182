import { Platform } from "react-native";
import { markMessagesRead } from "../../src/store/alerts/alertThunks";
import { selectInbox, selectUnreadCount } from "../../src/store/alerts/inboxSelectors";
import { signOut } from "../../src/store/session/sessionThunks";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { assignTask, deviceWithAccess } from "./alertHelpers";

async function agentsPhone() {
  const firm = await newFirm();
  const phone = await openStore(firm.agent, deviceWithAccess());
  return { firm, phone, shown: phone.device.notifications.shown };
}

test("with the production gateway, a task assigned by a manager raises exactly one notification", async () => {
  const { firm, phone, shown } = await agentsPhone();
  await assignTask(firm);
  await phone.synced();
  await phone.device.backgroundSync.wake();
  await phone.restart();
  await phone.synced();

  expect(shown).toMatchObject([{ title: "Max Manager assigned you a task", body: "Call Harbor Dental" }]);
});

test("the background task raises an assignment while the app is closed", async () => {
  const { firm, phone, shown } = await agentsPhone();
  phone.leave();
  await assignTask(firm);
  await phone.restart();
  await phone.device.backgroundSync.wake();

  expect(shown).toHaveLength(1);
});

test("a first load fills the inbox and raises nothing", async () => {
  const firm = await newFirm();
  await assignTask(firm);
  const phone = await openStore(firm.agent, deviceWithAccess());

  expect(phone.select(selectUnreadCount)).toBe(1);
  expect(phone.device.notifications.shown).toEqual([]);
});

test.each(["reminder", "summary"])("the inbox copy of a %s is silent", async (kind) => {
  const { firm, phone, shown } = await agentsPhone();
  // The server sends these only at the top of a minute, so another message is relabelled on its way.
  phone.device.network.intercept(async (request, send) => {
    const response = await send();
    return { ...response, data: response.data.replace('"kind":"assigned"', `"kind":"${kind}"`) };
  });
  await assignTask(firm);
  await phone.synced();

  expect(phone.select(selectInbox)).toMatchObject([{ kind }]);
  expect(shown).toEqual([]);
});

test("a message read offline is read on the server once the phone reconnects", async () => {
  const { firm, phone } = await agentsPhone();
  await assignTask(firm);
  await phone.synced();
  phone.goOffline();
  await phone.dispatch(markMessagesRead([phone.select(selectInbox)[0].id]));
  await phone.restart();
  phone.goOnline();

  await eventually(async () => {
    expect((await firm.agent.get("/notifications")).body.items).toMatchObject([{ readAt: expect.any(String) }]);
  });
});

test("signing out takes down what was shown, and stops the background task", async () => {
  const { firm, phone, shown } = await agentsPhone();
  await assignTask(firm);
  await phone.synced();
  await phone.dispatch(signOut());

  expect(shown).toEqual([]);
  expect(phone.device.backgroundSync.isEnabled).toBe(false);
});

test("a phone that has a push token registers it at sign-in and removes it at sign-out", async () => {
  const { agent } = await newFirm();
  const device = deviceWithAccess();
  device.notifications.getPushToken = async () => ({ platform: Platform.OS, pushToken: agent.id });
  const calls = [];
  device.network.intercept(async (request, send) => {
    const response = await send();
    if (request.url.startsWith("/devices")) calls.push(`${request.method} ${request.url} ${response.status}`);
    return response;
  });

  const phone = await openStore(agent, device);
  await eventually(() => expect(calls).toHaveLength(1));
  await phone.dispatch(signOut());

  expect(calls).toEqual(["post /devices 204", `delete /devices/${agent.id} 204`]);
});
