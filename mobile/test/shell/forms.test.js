import { fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { newFirm } from "../support/newFirm";
import { saveAndReadTasks, startNewTask } from "../tasks/taskHelpers";

// What every editor does, tried on the task editor.

async function agentTypingTitle(title) {
  const firm = await newFirm();
  const phone = await startNewTask(firm.agent);
  await phone.type("Title", title);
  return { firm, phone, typedTitle: () => phone.screen.getByLabelText("Title").props.value };
}

test("a refused value gets its message and stays as typed", async () => {
  const { phone, typedTitle } = await agentTypingTitle("x".repeat(121));

  await phone.tap("Save task");
  await phone.see("Use at most 120 characters");

  expect(typedTitle()).toHaveLength(121);
});

test("a form that was refused can be corrected and saved", async () => {
  const { firm, phone } = await agentTypingTitle(" ");
  await phone.tap("Save task");
  await phone.see("Enter a title");

  await phone.type("Title", "Send forms");

  expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([{ title: "Send forms" }]);
});

test("a double tap on Save makes one record", async () => {
  const { firm, phone } = await agentTypingTitle("Send forms");

  const save = await phone.see("Save task");
  fireEvent.press(save);
  fireEvent.press(save);
  await phone.see("Task added");
  await phone.synced();

  expect((await firm.agent.get("/tasks")).body.items).toHaveLength(1);
});

test("going back asks first, and Keep editing keeps the typed text", async () => {
  const { phone, typedTitle } = await agentTypingTitle("Send forms");

  await phone.goBack();
  await phone.tap("Keep editing");

  expect(typedTitle()).toBe("Send forms");
});

test("Discard leaves the editor without saving", async () => {
  const { firm, phone } = await agentTypingTitle("Send forms");

  await phone.goBack();
  await phone.tap("Discard");
  await phone.see("Add");
  await phone.synced();

  expect((await firm.agent.get("/tasks")).body.items).toEqual([]);
});

test("an untouched editor closes without a question", async () => {
  const phone = await startNewTask((await newFirm()).agent);

  await phone.goBack();

  expect(await phone.see("Add")).toBeOnTheScreen();
});

test("when the phone cannot store the edit, it says so and the form keeps its text", async () => {
  const { phone, typedTitle } = await agentTypingTitle("Send forms");
  phone.device.keyValue.isFull = true;

  await phone.tap("Save task");
  await phone.see(/could not store/);

  expect(typedTitle()).toBe("Send forms");
});

// Android's picker is a dialog, which leaves nothing else to tap.
if (Platform.OS === "ios") {
  async function agentTappingADayInThePicker() {
    const { firm, phone } = await agentTypingTitle("Send forms");
    await phone.tap(/^Date: /);
    const timestamp = new Date("2027-01-20T12:00").getTime();
    fireEvent(phone.screen.UNSAFE_getByType("RNDateTimePicker"), "change", { nativeEvent: { timestamp } });
    return { firm, phone };
  }

  test("a day tapped in the picker is saved even if Done is not", async () => {
    const { firm, phone } = await agentTappingADayInThePicker();

    expect(await saveAndReadTasks(phone, firm.agent)).toMatchObject([{ dueAt: expect.stringMatching(/^2027-01-20/) }]);
  });

  test("cancelling the picker puts the first day back", async () => {
    const { phone } = await agentTappingADayInThePicker();

    await phone.tap("Cancel the choice");

    expect(await phone.see("Date: Thu 7 Jan")).toBeOnTheScreen();
  });
}
