import { openApp } from "./phones";

// Opens the app as `person`, and taps through these controls from Home.
export async function openAppAt(person, ...controls) {
  const phone = await openApp(person);
  for (const control of controls) await phone.tap(control);
  return phone;
}

export async function choose(phone, title, option) {
  await phone.tap(new RegExp(`^${title}: `));
  await phone.tap(option);
}

// What the server lists once the phone has sent its edits.
export async function savedOn(phone, person, path) {
  await phone.synced();
  return (await person.get(path)).body.items;
}

// What the screen reads after a text, such as the figure beside a label.
export function textsAfter(phone, text, count = 1) {
  const texts = phone.texts();
  return texts.slice(texts.indexOf(text) + 1, texts.indexOf(text) + 1 + count);
}

export function textsAmong(phone, wanted) {
  return phone.texts().filter((text) => wanted.includes(text));
}
