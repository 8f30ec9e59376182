import { openApp } from "../support/phones";

export const LIST = "Name,Phone\nAnn Lee,555-0001\nBo Roy,555-0002";

export async function openImport(person) {
  const phone = await openApp(person);
  await phone.tap("Settings");
  await phone.tap("Import prospects");
  return phone;
}

export async function openFile(person, content) {
  const phone = await openImport(person);
  phone.device.files.choose("list.csv", content);
  await phone.tap("Choose a file");
  return phone;
}

export async function prospectsOf(person) {
  return (await person.get("/pipeline-items")).body.items;
}
