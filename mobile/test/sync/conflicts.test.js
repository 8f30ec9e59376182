import { addRecord, removeRecord } from "../../src/store/edits/editThunks";
import { selectNotSaved } from "../../src/store/edits/queueSlice";
import { selectRecord } from "../../src/store/records/recordSelectors";
import { create, newFirm } from "../support/newFirm";
import { addCallsGoal } from "../support/records";
import { openStore } from "../support/storePhone";
import { DAY_MS } from "../support/times";
import { editTask, titlesOn, titlesOnServer } from "./syncHelpers";

const MONDAY = "2027-01-04T15:00:00.000Z";
const WEDNESDAY = "2027-01-06T15:00:00.000Z";

let firm;
let phone;
let task;

beforeEach(async () => {
  firm = await newFirm();
  task = await create(firm.agent, "/tasks", { title: "Send forms", updatedAt: "2027-01-01T15:00:00.000Z" });
  phone = await openStore(firm.agent);
});

function goOfflineOn(time) {
  phone.goOffline();
  phone.device.clock.set(time);
}

function reconnect() {
  phone.goOnline();
  return phone.synced();
}

function managerRenames(updatedAt) {
  return firm.manager.patch(`/tasks/${task.id}`, { title: "The manager's title", updatedAt });
}

test("a task completed offline and then renamed by the manager is done, with the new title", async () => {
  goOfflineOn(MONDAY);
  await editTask(phone, task.id, { status: "done", completedAt: MONDAY, completedOn: "2027-01-04" });
  await managerRenames(WEDNESDAY);
  await reconnect();

  expect(phone.select(selectRecord, "tasks", task.id)).toMatchObject({ status: "done", title: "The manager's title" });
});

test("a rename that loses gives way to the server's version", async () => {
  goOfflineOn(MONDAY);
  await editTask(phone, task.id, { title: "The agent's title" });
  await managerRenames(WEDNESDAY);
  await reconnect();

  expect(titlesOn(phone)).toEqual(["The manager's title"]);
});

test("a phone whose clock is a day fast loses to the manager's later rename", async () => {
  phone.device.clock.advance(DAY_MS);
  await phone.synced();
  goOfflineOn(phone.device.now() - 5 * 60_000);
  await editTask(phone, task.id, { title: "The agent's title" });
  await managerRenames(new Date().toISOString());
  await reconnect();

  expect(await titlesOnServer(firm.agent)).toEqual(["The manager's title"]);
});

test("an edit on a phone whose clock is slow does not lose to the version that it edited", async () => {
  await managerRenames(WEDNESDAY);
  await phone.synced();
  goOfflineOn(MONDAY);
  await editTask(phone, task.id, { title: "The agent's title" });
  await reconnect();

  expect(await titlesOnServer(firm.agent)).toEqual(["The agent's title"]);
});

test("a queued task whose goal was deleted meanwhile is saved without the link", async () => {
  const goal = await addCallsGoal(firm);
  phone.goOffline();
  const linked = await phone.dispatch(addRecord("tasks", { title: "Call", goalId: goal.id }));
  await firm.agent.delete(`/goals/${goal.id}`);
  await reconnect();

  expect((await firm.agent.get(`/tasks/${linked.id}`)).body).toMatchObject({ title: "Call", goalId: null });
});

describe("Monday's offline edit, arriving after Wednesday's delete,", () => {
  beforeEach(async () => {
    goOfflineOn(MONDAY);
    await editTask(phone, task.id, { notes: "Bring the statement" });
    await firm.manager.delete(`/tasks/${task.id}?updatedAt=${WEDNESDAY}`);
    await reconnect();
  });

  test("leaves the task deleted", () => {
    expect(titlesOn(phone)).toEqual([]);
  });

  test("is in Not saved", () => {
    expect(phone.select(selectNotSaved)).toMatchObject([{ changes: { notes: "Bring the statement" } }]);
  });
});

test("Monday's offline delete, arriving after Wednesday's edit, leaves the task on the phone", async () => {
  goOfflineOn(MONDAY);
  await phone.dispatch(removeRecord("tasks", task));
  await managerRenames(WEDNESDAY);
  await reconnect();

  expect(titlesOn(phone)).toEqual(["The manager's title"]);
});
