import { signOut } from "../../src/store/session/sessionThunks";
import { agentWithTask } from "../tasks/taskHelpers";

test("before the first toast, nothing invisible lies over the tab bar", async () => {
  const { phone } = await agentWithTask();

  expect(phone.screen.getByTestId("toastAnimatedContainer")).toBeEmptyElement();
});

test("an Undo does not outlive its sign-in", async () => {
  const { phone } = await agentWithTask();
  await phone.tap("Complete Send forms");
  await phone.see("Undo");

  await phone.dispatch(signOut());
  await phone.see("Sign in");

  expect(phone.sees("Undo")).toBe(false);
});
