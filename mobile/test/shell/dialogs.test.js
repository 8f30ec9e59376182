import { fireEvent } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { agentWithTask, openTasksTab } from "../tasks/taskHelpers";

test("an open dialog hides the screen behind it from a screen reader", async () => {
  const { phone } = await agentWithTask();

  await phone.tap("Status: Open");
  await phone.see("Any status");

  expect(phone.sees("Send forms")).toBe(false);
});

test("a tap outside closes a dialog and changes nothing", async () => {
  const { phone } = await agentWithTask();
  await phone.tap("Status: Open");

  fireEvent.press(phone.screen.getByTestId("scrim", { includeHiddenElements: true }));

  expect(await phone.see("Status: Open")).toBeOnTheScreen();
});

test("a long list of choices can be searched without typing accents", async () => {
  const firm = await newFirm();
  for (const name of ["Łucja Wróbelak", "Bo", "Cy", "Di", "Ed", "Flo", "Gus"])
    await firm.addUser({ role: "agent", name });
  const phone = await openTasksTab(firm.agent);
  await phone.tap("Person…");

  await phone.type("Search", "lucja wrob");

  expect(phone.screen.getAllByRole("radio")).toEqual([phone.screen.getByLabelText("Łucja Wróbelak")]);
});

test("with the keyboard open, a tap outside leaves the dialog open", async () => {
  const { phone } = await agentWithTask();
  await phone.tap("Status: Open");
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);

  fireEvent.press(phone.screen.getByTestId("scrim", { includeHiddenElements: true }));

  expect(phone.sees("Any status")).toBe(true);
});

test("a screen reader is moved to the title of a dialog that opens", async () => {
  const { phone } = await agentWithTask();
  const { focus } = phone.device.screenReader;

  await phone.tap("Status: Open");

  await eventually(() => expect(focus.mock.lastCall?.[0].props.children).toBe("Status"));
});
