import { selectOwnRecords } from "../../src/store/records/recordSelectors";
import { newFirm } from "../support/newFirm";
import { confirmWin, moveTo, openPipeline } from "./pipelineHelpers";

test("a prospect added, linked, moved twice and won offline reaches a second phone as it happened", async () => {
  const firm = await newFirm();
  const second = await openPipeline(firm.agent);
  const phone = await openPipeline(firm.agent);
  const setClock = (time) => phone.device.clock.set(`2027-01-07T${time}:30-05:00`);
  phone.goOffline();

  setClock("07:00");
  await phone.tap("Add a prospect");
  await phone.type("Name", "Harbor Dental");
  await phone.type("Expected value", "2,500");
  await phone.tap("Save prospect");
  await phone.tap("Harbor Dental");
  await phone.tap("Add task");
  await phone.type("Title", "Send the quote");
  await phone.tap("Save task");
  for (const [time, stage] of Object.entries({ "07:30": "Contacted", "08:10": "Proposal", "09:40": "Won" })) {
    await phone.see(/^Stage: /);
    setClock(time);
    await moveTo(phone, stage);
    await phone.see(stage === "Won" ? "Won! Record the sale?" : `Stage: ${stage}`);
  }
  await confirmWin(phone);

  phone.goOnline();
  await phone.synced();
  await second.synced();
  await second.tap("Harbor Dental");
  await second.see("Send the quote");

  expect(second.texts().join(" | ")).toMatch(
    /Moved to Won \| Today 09:4.*Moved to Proposal \| Today 08:1.*Moved to Contacted \| Today 07:3.*Added to New \| Today 07:0/
  );
  expect(second.select(selectOwnRecords, "pipelineItems")).toHaveLength(1);
  expect(second.select(selectOwnRecords, "production")).toMatchObject([{ amount: 250000 }]);
});
