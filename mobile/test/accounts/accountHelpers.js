import { newAccount } from "../../../backend/test/support/firm";
import { installApp } from "../support/phones";
import { openAppAt } from "../support/steps";

const CODE = /^[A-Z0-9]{8}$/;

export function openSettings(person, ...rows) {
  return openAppAt(person, "Settings", ...rows);
}

export async function signInAs(phone, { email, password }) {
  await phone.type("Email", email);
  await phone.type("Password", password);
  await phone.tap("Sign in");
}

// A fresh install, with the sign-up form open and the person's own details typed in.
export async function startSigningUp(fields) {
  const { name, email, password } = newAccount(fields);
  const phone = await installApp();
  await phone.tap("Create or join an organization");
  await phone.type("Your name", name);
  await phone.type("Email", email);
  await phone.type("Password", password);
  return phone;
}

export async function joinWithCode(code, fields) {
  const phone = await startSigningUp(fields);
  await phone.type("Invite code", code);
  await phone.tap("Join organization");
  return phone;
}

export async function readNewCode(phone) {
  await phone.see("Share code");
  return phone.texts().find((text) => CODE.test(text));
}

export async function makeInvite(phone) {
  await phone.tap("New invite code");
  await phone.tap("Create code");
  return readNewCode(phone);
}
