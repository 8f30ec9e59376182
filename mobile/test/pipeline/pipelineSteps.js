import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { create } from "../support/newFirm";
import { openApp } from "../support/phones";

export const TODAY = "2027-01-07";

// The agent's prospect, Harbor Dental unless the fields say otherwise.
export function addProspect(firm, fields) {
  return create(firm.agent, "/pipeline-items", {
    prospectName: "Harbor Dental",
    phone: "(303) 555-0142",
    productType: "Group plan",
    expectedValue: 250000,
    stageId: firm.stages.Proposal.id,
    ...fields
  });
}

export async function addWonProspect(firm) {
  const prospect = await addProspect(firm, { stageId: firm.stages.Won.id });
  const win = { id: winProductionId(prospect.id), pipelineItemId: prospect.id, amount: 250000, date: TODAY };
  await create(firm.agent, "/production", win);
  return prospect;
}

export async function openPipeline(person, device) {
  const phone = await openApp(person, device);
  await phone.tap("Pipeline");
  return phone;
}

export async function openHarborDental(person) {
  const phone = await openPipeline(person);
  await phone.tap("Harbor Dental");
  return phone;
}

export async function moveTo(phone, stageName) {
  await phone.tap(/^Stage: /);
  await phone.tap(stageName);
}

// What the server lists once the phone has sent its edits.
export async function savedOn(phone, person, path) {
  await phone.synced();
  return (await person.get(path)).body.items;
}

export async function confirmWin(phone) {
  await phone.see("Won! Record the sale?");
  await phone.tap("Record production");
  await phone.stopSeeing("Won! Record the sale?");
}
