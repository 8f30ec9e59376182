import { addRecord, dismissNotSaved } from "../../src/store/edits/editThunks";
import { selectNotSaved, selectWaitingCount } from "../../src/store/edits/queueSlice";
import { selectRecord } from "../../src/store/records/recordSelectors";
import { selectIsOffline, selectIsSlow } from "../../src/store/sync/connectionSlice";
import { eventually } from "../support/eventually";
import { create, newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { addTask, editTask, losingFirstAnswerTo, titlesOn, titlesOnServer } from "./syncHelpers";

let firm;
let phone;

beforeEach(async () => {
  firm = await newFirm();
  phone = await openStore(firm.agent);
});

function answerAllWith(status, data, headers = {}) {
  phone.device.network.intercept(async (config) => ({ status, data, headers, config }));
}

test("offline edits of one task are sent in the order in which they were made", async () => {
  phone.goOffline();
  const task = await addTask(phone, "First");
  for (const title of ["Second", "Third"]) await editTask(phone, task.id, { title });
  await phone.restart();
  phone.goOnline();
  await phone.synced();

  expect(await titlesOnServer(firm.agent)).toEqual(["Third"]);
});

test("a sale whose answer never came is sent again and recorded once", async () => {
  phone.device.network.intercept(losingFirstAnswerTo("/production"));
  const sale = await phone.dispatch(addRecord("production", { amount: 250000, date: "2027-01-07" }));
  await eventually(() => expect(phone.select(selectWaitingCount)).toBe(0));

  expect((await firm.agent.get(`/activity-log?recordId=${sale.id}`)).body.items).toHaveLength(1);
});

test("a call is given up after 15 seconds", async () => {
  expect(phone.device.network.requests.at(-1).timeout).toBe(15_000);
});

test("a call that takes its time counts as slow", async () => {
  const letThrough = phone.device.network.hold();
  const syncing = phone.synced();

  await eventually(() => expect(phone.select(selectIsSlow)).toBe(true));
  letThrough();
  await syncing;
});

test.each([429, 500, 503])("an edit that the server answers with %i stays in the queue", async (status) => {
  answerAllWith(status, '{"code":"later","message":"Later"}', { "fieldpace-time": new Date().toISOString() });
  await addTask(phone, "Call back");
  await phone.synced();

  expect(phone.select(selectWaitingCount)).toBe(1);
});

test("a proxy's 403 does not drop an edit", async () => {
  answerAllWith(403, '{"code":"forbidden","message":"Blocked"}');
  await addTask(phone, "Call back");
  await phone.synced();

  expect(phone.select(selectWaitingCount)).toBe(1);
});

test("a hotel's login page counts as offline", async () => {
  answerAllWith(200, "<html>Welcome</html>");
  await phone.synced();

  expect(phone.select(selectIsOffline)).toBe(true);
});

test("the queue goes on after an edit that the server refuses", async () => {
  await addTask(phone, "Half an emoji \ud83c");
  await addTask(phone, "Call back");
  await phone.synced();

  expect(titlesOn(phone)).toEqual(["Call back"]);
});

describe("an edit that the user may not make", () => {
  beforeEach(async () => {
    const task = await create(firm.manager, "/tasks", { title: "Review", ownerId: firm.agent.id });
    await phone.synced();
    await firm.manager.patch(`/tasks/${task.id}`, { ownerId: firm.colleague.id });
    await editTask(phone, task.id, { notes: "Typed with care" });
    await phone.synced();
  });

  test("stays readable in Not saved, across a restart", async () => {
    await phone.restart();

    expect(phone.select(selectNotSaved)).toMatchObject([{ label: "Review", changes: { notes: "Typed with care" } }]);
  });

  test("is gone for good once dismissed", async () => {
    await phone.dispatch(dismissNotSaved(phone.select(selectNotSaved)[0].key));
    await phone.restart();

    expect(phone.select(selectNotSaved)).toEqual([]);
  });
});

test("editing one task leaves another queued task the same object", async () => {
  phone.goOffline();
  const first = await addTask(phone, "First");
  const before = phone.select(selectRecord, "tasks", first.id);
  await addTask(phone, "Second");

  expect(phone.select(selectRecord, "tasks", first.id)).toBe(before);
});

test("the phone tells the server when it is in another time zone", async () => {
  phone.device.clock.zone = "Europe/London";
  await phone.synced();

  const { items } = (await firm.admin.get("/users")).body;
  expect(items.find((user) => user.id === firm.agent.id).timeZone).toBe("Europe/London");
});
