import { randomUUID } from "node:crypto";
import { selectIsStorageFailing, selectNotSaved } from "../../src/store/edits/queueSlice";
import { selectSessionStatus } from "../../src/store/session/sessionSlice";
import { create, newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { addTask, titlesOn } from "./syncHelpers";

let firm;
let phone;
let synced;
let keyValue;

beforeEach(async () => {
  firm = await newFirm();
  synced = await create(firm.agent, "/tasks", { title: "Synced" });
  phone = await openStore(firm.agent);
  keyValue = phone.device.keyValue;
});

function keysWith(part) {
  return [...keyValue.values.keys()].filter((key) => key.includes(part));
}

// Adds copies of a task to the next pull, which is far quicker than creating each.
async function pullMoreTasks(count) {
  phone.device.network.intercept(async (request, send) => {
    const response = await send();
    const tasks = Array.from({ length: count }, () => ({ ...synced, id: randomUUID() }));
    return { ...response, data: JSON.stringify({ ...JSON.parse(response.data), changes: { tasks } }) };
  });
  await phone.synced();
  phone.device.network.intercept(null);
}

async function restartWithDamaged(part, damage) {
  phone.goOffline();
  await addTask(phone, "Queued");
  keysWith(part).forEach(damage);
  await phone.restart();
  phone.goOnline();
  await phone.synced();
}

test("5,000 tasks and 3 queued edits are all there when the app starts offline", async () => {
  await pullMoreTasks(4999);
  phone.goOffline();
  for (const title of ["A", "B", "C"]) await addTask(phone, title);
  await phone.restart();

  expect(titlesOn(phone)).toEqual(["A", "B", "C", ...Array(5000).fill("Synced")]);
});

test("an edit rewrites one bucket of tasks, not the whole cache", async () => {
  await pullMoreTasks(1000);
  const before = new Map(keyValue.values);
  await addTask(phone, "One more");
  await phone.synced();

  expect(keysWith("/cache/tasks/").filter((key) => keyValue.values.get(key) !== before.get(key))).toHaveLength(1);
});

test.each([
  ["cut short", (key) => keyValue.values.set(key, '{"half')],
  ["too big to read", (key) => keyValue.values.set(key, "0".repeat(3_000_000))],
  ["missing a part", (key) => keyValue.values.delete(key)]
])("a cache that is %s is rebuilt from the server, with the queue kept", async (how, damage) => {
  await restartWithDamaged("/cache/tasks/", damage);

  expect(titlesOn(phone)).toEqual(["Queued", "Synced"]);
});

test("a queued edit that the storage damaged is reported in Not saved", async () => {
  await restartWithDamaged("/queue/", (key) => keyValue.values.set(key, '{"half'));

  expect(phone.select(selectNotSaved)).toMatchObject([{ refusal: "This phone's storage damaged it." }]);
});

test("when the storage is full, the cache makes room for an edit", async () => {
  phone.goOffline();
  Object.defineProperty(keyValue, "isFull", { get: () => keysWith("/cache/").length > 0 });
  await addTask(phone, "Queued");
  await phone.restart();

  expect(titlesOn(phone)).toContain("Queued");
});

test("an edit that cannot be stored does not count as made", async () => {
  keyValue.isFull = true;
  await addTask(phone, "No room");

  expect(titlesOn(phone)).toEqual(["Synced"]);
});

test("an edit that cannot be stored is reported", async () => {
  keyValue.isFull = true;
  await addTask(phone, "No room");

  expect(phone.select(selectIsStorageFailing)).toBe(true);
});

test("rows that did not fit are stored once there is room", async () => {
  keyValue.isFull = true;
  await create(firm.agent, "/tasks", { title: "Later" });
  await phone.synced();
  keyValue.isFull = false;
  await phone.synced();
  phone.goOffline();
  await phone.restart();

  expect(titlesOn(phone)).toEqual(["Later", "Synced"]);
});

test("a shared file that cannot be deleted does not stop the app from starting", async () => {
  phone.device.documents.canDelete = false;

  await phone.restart();

  expect(titlesOn(phone)).toEqual(["Synced"]);
});

test("storage that cannot be read leads to the sign-in screen, not to a splash screen that stays", async () => {
  jest.spyOn(keyValue, "getAllKeys").mockRejectedValue(new Error("disk I/O error (code 10 SQLITE_IOERR)"));

  await phone.restart();

  expect(phone.select(selectSessionStatus)).toBe("signedOut");
});
