import { openAppAt } from "../support/steps";

export const LIST = "Name,Phone\nAnn Lee,555-0001\nBo Roy,555-0002";

export function openImport(person) {
  return openAppAt(person, "Settings", "Import prospects");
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
