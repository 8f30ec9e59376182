import { openApp } from "../support/phones";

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

export async function confirmWin(phone) {
  await phone.see("Won! Record the sale?");
  await phone.tap("Record production");
  await phone.stopSeeing("Won! Record the sale?");
}
