import { eventually } from "../support/eventually";
import { create, newFirm } from "../support/newFirm";
import { openAppAt } from "../support/steps";

let firm;
beforeEach(async () => {
  firm = await newFirm();
});

function openExport(person) {
  return openAppAt(person, "Settings", "Export data");
}

async function share(phone, table) {
  const { shared } = phone.device.documents;
  await phone.tap(`Export ${table}`);
  await eventually(() => expect(shared).toHaveLength(1));
  return { ...shared[0], text: Buffer.from(shared[0].bytes).toString() };
}

test("prospects reach the share sheet as a named CSV file that keeps its byte-order mark", async () => {
  await create(firm.agent, "/pipeline-items", { prospectName: "Zoé Marchand", stageId: firm.stages.New.id });

  const file = await share(await openExport(firm.agent), "prospects");

  expect(file).toMatchObject({ fileName: "Ana-Agent-prospects-2027-01-07.csv", mimeType: "text/csv" });
  expect(file.text).toMatch(/^\ufeffName,.*\r\nZoé Marchand,/);
});

test("a manager's export starts with their team and themselves", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  await create(firm.manager, "/tasks", { title: "Plan the week" });

  const { text } = await share(await openExport(firm.manager), "tasks");

  expect(text).toMatch(/Send forms.*\r\nPlan the week/);
});

test("a period leaves out the sales of other days", async () => {
  await create(firm.agent, "/production", { amount: 100, date: "2026-12-31" });
  await create(firm.agent, "/production", { amount: 200, date: "2027-01-01" });
  const phone = await openExport(firm.agent);

  await phone.tap("Period: All time");
  await phone.tap("Last year");

  expect((await share(phone, "production")).text.match(/^[\d-]{10}/gm)).toEqual(["2026-12-31"]);
});

test("an export joins the list of past exports", async () => {
  await create(firm.agent, "/tasks", { title: "Send forms" });
  const phone = await openExport(firm.agent);

  await share(phone, "tasks");

  expect(await phone.see("1 task")).toBeOnTheScreen();
});

test("a refusal is shown in the server's words, and nothing is shared", async () => {
  const phone = await openExport(firm.manager);
  await phone.tap("Whose: My team and me");
  await phone.tap("Ana Agent");
  await firm.admin.patch(`/users/${firm.agent.id}`, { teamId: null });

  await phone.tap("Export goals");

  await phone.see("You do not oversee this person");
  expect(phone.device.documents.shared).toEqual([]);
});

test("offline, an export says that it needs the server", async () => {
  const phone = await openExport(firm.agent);
  phone.goOffline();

  await phone.tap("Export goals");

  expect(await phone.see(/Can't reach the server/)).toBeOnTheScreen();
});

test("on a full phone, an export says to free some space", async () => {
  const phone = await openExport(firm.agent);
  phone.device.documents.isDiskFull = true;

  await phone.tap("Export goals");

  expect(await phone.see(/free space/)).toBeOnTheScreen();
});
