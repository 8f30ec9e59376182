import { rowsOf } from "../reports/reportHelpers";
import { create, newFirm } from "../support/newFirm";
import { addDoneTask } from "../support/records";
import { textsAfter } from "../support/steps";
import { openTeam } from "./teamHelpers";

async function firmAfterAWeeksWork() {
  const firm = await newFirm();
  const { manager, agent, colleague, types, stages } = firm;
  const commitment = { ownerId: agent.id, dueAt: "2026-12-31T20:00:00.000Z" };
  await addDoneTask(manager, types.Meeting, "2026-12-30", { ...commitment, title: "See three clients" });
  await create(manager, "/tasks", { ...commitment, title: "Book the seminar" });
  for (const date of [28, 29, 30]) await addDoneTask(agent, types.Call, `2026-12-${date}`);
  await addDoneTask(colleague, types.Meeting, "2026-12-30");
  const sinceDecember = { stageId: stages.Proposal.id, expectedValue: 600_000, updatedAt: "2026-12-17T15:00:00.000Z" };
  await create(agent, "/pipeline-items", { prospectName: "Quill Freight", ...sinceDecember });
  return firm;
}

async function openSheet(manager) {
  const phone = await openTeam(manager, "One-on-ones");
  await phone.see("Agreed last time");
  return phone;
}

async function addCommitment(phone, title) {
  await phone.tap("Add a commitment");
  await phone.type("Commitment", title);
  await phone.tap("Save commitment");
}

test("last week's commitments say whether they were kept", async () => {
  const phone = await openSheet((await firmAfterAWeeksWork()).manager);

  expect(textsAfter(phone, "Agreed last time")).toEqual(["1 of 2 kept"]);
  expect(textsAfter(phone, "See three clients", 2)).toEqual(["Done 30 Dec 2026", "Kept"]);
  expect(textsAfter(phone, "Book the seminar", 2)).toEqual(["Due 31 Dec 2026", "Overdue"]);
});

test("calls per meeting stand beside the team's", async () => {
  const phone = await openSheet((await firmAfterAWeeksWork()).manager);

  expect(textsAfter(phone, "Calls per meeting", 2)).toEqual(["3", "team 1.5"]);
});

test("a quiet prospect shows its stage, value and days of silence", async () => {
  const phone = await openSheet((await firmAfterAWeeksWork()).manager);

  expect(textsAfter(phone, "Quill Freight", 2)).toEqual(["Proposal · $6,000", "Quiet for 21 days"]);
});

test("a new commitment is the agent's task, due by the end of their week", async () => {
  const { manager, agent } = await newFirm();
  const phone = await openSheet(manager);
  await addCommitment(phone, "Ask for referrals");
  await phone.synced();

  const { items } = (await agent.get("/tasks")).body;
  expect(items).toMatchObject([{ title: "Ask for referrals", ownerId: agent.id, dueAt: "2027-01-08T22:00:00.000Z" }]);
});

test("a commitment added offline is on the sheet at once", async () => {
  const phone = await openSheet((await newFirm()).manager);
  phone.goOffline();
  await addCommitment(phone, "Ask for referrals");

  await phone.see("Agreed for next time");
  expect(textsAfter(phone, "Agreed for next time", 3)).toEqual(["Ask for referrals", "Due 8 Jan", "Open"]);
});

test("the next agent after the last is the first again", async () => {
  const phone = await openTeam((await newFirm()).manager, "Cole Colleague", "One-on-one", "Next agent");

  expect(await phone.see("Ana Agent")).toBeOnTheScreen();
});

test("the sheet is shared as a PDF", async () => {
  const phone = await openSheet((await firmAfterAWeeksWork()).manager);
  await phone.tap("PDF");

  const [{ html, fileName }] = phone.device.documents.shared;
  expect(fileName).toBe("One-on-one-Ana-Agent-2026-12-28-to-2027-01-03.pdf");
  expect(rowsOf(html)).toEqual(
    expect.arrayContaining([
      "Book the seminar | Due 31 Dec 2026 | Overdue",
      "Quill Freight | Proposal | $6,000.00 | 21 days"
    ])
  );
});

test("an overdue commitment that is moved offline shows its new day", async () => {
  const phone = await openSheet((await firmAfterAWeeksWork()).manager);
  await phone.tap("Book the seminar");
  await phone.tap("Move to…");
  phone.goOffline();
  await phone.tap("Tomorrow");
  await phone.see(/^Task moved/);
  await phone.goBack();
  await phone.see("Agreed last time");

  expect(textsAfter(phone, "Book the seminar", 2)).toEqual(["Due 8 Jan", "Open"]);
});
