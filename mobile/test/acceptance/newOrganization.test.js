import { startSigningUp } from "../accounts/accountHelpers";

test("check 1, new organization: its creator is the admin, and Home asks for a first goal", async () => {
  const phone = await startSigningUp({ name: "Dana Whitlow" });
  await phone.tap("New organization");
  await phone.type("Organization name", "Whitlow Wealth");
  await phone.tap("Create organization");

  expect(await phone.see("Create your first goal")).toBeOnTheScreen();
  await phone.tap("Settings");
  expect(await phone.see("Admin")).toBeOnTheScreen();
});
