import { selectWaitingCount } from "../../src/store/edits/queueSlice";
import { callServer } from "../../src/store/server/serverThunks";
import { selectEndReason, selectSessionStatus } from "../../src/store/session/sessionSlice";
import { signIn, signOut } from "../../src/store/session/sessionThunks";
import { selectIsOffline } from "../../src/store/sync/connectionSlice";
import { eventually } from "../support/eventually";
import { create, newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { addTask, losingFirstAnswerTo, storedText, titlesOn, titlesOnServer, withExpiredToken } from "./syncHelpers";

let firm;
let phone;

beforeEach(async () => {
  firm = await newFirm();
  phone = await openStore(firm.agent);
});

async function signInAs({ email, password }) {
  await phone.dispatch(signIn({ email, password }));
  await phone.synced();
}

async function sendTwelveEditsThrough(interceptor) {
  phone.goOffline();
  for (let count = 1; count <= 12; count += 1) await addTask(phone, `Call ${count}`);
  phone.device.network.intercept(interceptor);
  phone.goOnline();
  await eventually(() => expect(phone.select(selectWaitingCount)).toBe(0));
}

async function signOutWithUnsentTask() {
  phone.goOffline();
  await addTask(phone, "Unsent");
  await phone.dispatch(signOut());
  phone.goOnline();
}

test("starting offline keeps the user signed in", async () => {
  phone.goOffline();
  await phone.restart();
  await phone.synced();

  expect(phone.select(selectSessionStatus)).toBe("signedIn");
});

test("five calls at once with an expired token share one refresh", async () => {
  phone.device.network.intercept(withExpiredToken());
  await Promise.all(Array.from({ length: 5 }, () => phone.dispatch(callServer({ url: "/tasks" }))));

  expect(phone.device.network.requests.filter((request) => request.url === "/auth/refresh")).toHaveLength(1);
});

test("twelve queued edits are saved although the token has expired", async () => {
  await sendTwelveEditsThrough(withExpiredToken());

  expect(await titlesOnServer(firm.agent)).toHaveLength(12);
});

test("twelve queued edits are saved although the refresh answer is lost", async () => {
  await sendTwelveEditsThrough(withExpiredToken(losingFirstAnswerTo("/auth/refresh")));

  expect(await titlesOnServer(firm.agent)).toHaveLength(12);
});

test("the queue survives a sign-in that ended elsewhere", async () => {
  const { refreshToken } = JSON.parse(phone.device.secrets.values.get("fieldpace.tokens"));
  await firm.agent.post("/auth/logout", { refreshToken });
  await addTask(phone, "Unsent");
  await eventually(() => expect(phone.select(selectEndReason)).toBe("expired"));
  await signInAs(firm.agent);

  expect(await titlesOnServer(firm.agent)).toEqual(["Unsent"]);
});

test("a deactivated user's queue goes out once they are back", async () => {
  await firm.admin.patch(`/users/${firm.agent.id}`, { active: false });
  await addTask(phone, "Unsent");
  await eventually(() => expect(phone.select(selectEndReason)).toBe("deactivated"));
  await firm.admin.patch(`/users/${firm.agent.id}`, { active: true });
  await signInAs(firm.agent);

  expect(await titlesOnServer(firm.admin)).toEqual(["Unsent"]);
});

test("a second user on the phone sees nothing of the first's", async () => {
  await addTask(phone, "Sent");
  await phone.synced();
  await signOutWithUnsentTask();
  await signInAs(firm.colleague);

  expect(titlesOn(phone)).toEqual([]);
});

test("a second user on the phone sends nothing of the first's", async () => {
  await signOutWithUnsentTask();
  await signInAs(firm.colleague);

  expect(await titlesOnServer(firm.admin)).toEqual([]);
});

test("signing out clears the cache", async () => {
  await create(firm.agent, "/tasks", { title: "Private matter" });
  await phone.synced();
  await phone.dispatch(signOut());

  expect(storedText(phone)).not.toContain("Private matter");
});

test("signing out clears the secure store", async () => {
  await phone.dispatch(signOut());

  expect(phone.device.secrets.values.size).toBe(0);
});

test("no token is stored outside the secure store", () => {
  const tokens = Object.values(JSON.parse(phone.device.secrets.values.get("fieldpace.tokens")));

  expect(tokens.map((token) => storedText(phone).includes(token))).toEqual([false, false]);
});

test("a new install starts signed out, although the keychain kept the old tokens", async () => {
  phone.device.keyValue.values.clear();
  await phone.restart();

  expect(phone.select(selectSessionStatus)).toBe("signedOut");
});

test("a phone that signed out offline is no longer offline once a sign-in has got through", async () => {
  phone.goOffline();
  await phone.dispatch(signOut());
  phone.goOnline();
  await phone.dispatch(signIn({ email: firm.agent.email, password: firm.agent.password }));

  expect(phone.select(selectIsOffline)).toBe(false);
});
