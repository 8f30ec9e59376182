import { selectCurrency } from "../../src/store/records/organizationSelectors";
import { newFirm } from "../support/newFirm";
import { installApp, openApp } from "../support/phones";
import { openSettings, readNewCode, signInAs, startSigningUp } from "./accountHelpers";

async function foundOrganization(phone) {
  await phone.tap("New organization");
  await phone.type("Organization name", "Whitlow Wealth");
  await phone.tap("Create organization");
}

async function redeemResetCode(email, code) {
  const phone = await installApp();
  await phone.type("Email", email);
  await phone.tap("Forgot your password?");
  await phone.type("Reset code", code);
  await phone.type("New password", "a brand new password");
  await phone.tap("Save and sign in");
  return phone;
}

test("signing in leads to Home", async () => {
  const { agent } = await newFirm();
  const phone = await installApp();
  await signInAs(phone, agent);
  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
});

test("a wrong password says so, and keeps the email", async () => {
  const { agent } = await newFirm();
  const phone = await installApp();
  await signInAs(phone, { ...agent, password: "not this one" });
  await phone.see("Wrong email or password");
  expect(phone.screen.getByLabelText("Email")).toHaveDisplayValue(agent.email);
});

test("an unreachable server asks for a retry, which needs no retyping", async () => {
  const { agent } = await newFirm();
  const phone = await installApp();
  phone.goOffline();
  await signInAs(phone, agent);
  await phone.see(/Can't reach the server.*try again/);

  phone.goOnline();
  await phone.tap("Sign in");
  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
});

test("a sign-in that was ended from another phone returns here, and says why", async () => {
  const { agent } = await newFirm();
  const phone = await openApp(agent);
  await agent.post("/me/password", { currentPassword: agent.password, newPassword: "a brand new password" });
  await phone.pullToRefresh();
  expect(await phone.see(/Your sign-in has ended/)).toBeOnTheScreen();
});

test("a leaver's phone signs out at its next pull, and says why", async () => {
  const { admin, agent } = await newFirm();
  const phone = await openApp(agent);
  await admin.patch(`/users/${agent.id}`, { active: false });
  await phone.pullToRefresh();
  expect(await phone.see(/Your account has been deactivated/)).toBeOnTheScreen();
});

test("the sign-up form names each mistake before it sends anything", async () => {
  const phone = await startSigningUp({ name: " ", email: "dana", password: "short" });
  await phone.tap("Join organization");
  await phone.see("Enter your invite code");
  expect(phone.texts()).toEqual(
    expect.arrayContaining([
      "Enter your name",
      "Enter an email address such as name@example.com",
      "Use at least 8 characters"
    ])
  );
  expect(phone.device.network.requests).toEqual([]);
});

test("signing up with an email that has an account says to sign in", async () => {
  const { agent } = await newFirm();
  const phone = await startSigningUp({ email: agent.email });
  await foundOrganization(phone);
  expect(await phone.see(/already has an account/)).toBeOnTheScreen();
});

test("a new organization gets the currency that was picked", async () => {
  const phone = await startSigningUp();
  await phone.tap("New organization");
  await phone.tap("Currency: US Dollar (USD)");
  await phone.type("Search", "yen");
  await phone.tap("Japanese Yen (JPY)");
  await foundOrganization(phone);
  await phone.see("Create your first goal");
  expect(phone.select(selectCurrency)).toBe("JPY");
});

test("leaving a half-filled sign-up form asks first", async () => {
  const phone = await startSigningUp({ name: "Dana Whitlow" });
  await phone.tap("Back to sign in");
  await phone.tap("Keep editing");
  expect(phone.screen.getByLabelText("Your name")).toHaveDisplayValue("Dana Whitlow");
});

test("a reset code from an admin's phone lets a locked-out agent back in", async () => {
  const { admin, agent } = await newFirm();
  const adminPhone = await openSettings(admin, "Users and roles", agent.name, "Make a password reset code");
  const phone = await redeemResetCode(agent.email, await readNewCode(adminPhone));
  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
});

test("a wrong reset code says so", async () => {
  const { agent } = await newFirm();
  const phone = await redeemResetCode(agent.email, "00000000");
  expect(await phone.see("This code has expired, or is not for this email")).toBeOnTheScreen();
});
