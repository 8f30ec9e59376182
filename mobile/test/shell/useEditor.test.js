import { taskFields } from "@fieldpace/rules/validation/task";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Button from "../../src/components/basics/Button";
import FormError from "../../src/components/forms/FormError";
import TextField from "../../src/components/forms/TextField";
import { useEditor } from "../../src/hooks/useEditor";

function TitleForm({ onSave }) {
  const form = useEditor({ schema: taskFields.pick({ title: true }), defaultValues: { title: "" }, onSave });

  return (
    <>
      <TextField form={form} label="Title" name="title" />
      <FormError form={form} />
      <Button label="Save" onPress={form.save} />
    </>
  );
}

const titleInput = () => screen.getByLabelText("Title");
const type = (text) => act(async () => fireEvent.changeText(titleInput(), text));
const save = () => act(async () => fireEvent.press(screen.getByText("Save")));

async function saveTitleWith(onSave) {
  render(<TitleForm onSave={onSave} />);
  await type("Send forms");
  await save();
}

test("the server's reason for refusing a field goes to that field", async () => {
  await saveTitleWith(() => Promise.reject({ message: "Check the input", fields: { title: "That title is taken" } }));

  expect(titleInput().props.accessibilityHint).toBe("That title is taken");
});

test("a refusal of something that has no field is still shown", async () => {
  await saveTitleWith(() => Promise.reject({ message: "Check the input", fields: { timeZone: "Unknown zone" } }));

  expect(screen.getByText("Unknown zone")).toBeTruthy();
});

test("a save that failed can be tried again unchanged", async () => {
  const onSave = jest.fn().mockRejectedValueOnce({ message: "No connection" });
  await saveTitleWith(onSave);

  await save();

  expect(onSave).toHaveBeenCalledTimes(2);
});

test("what was just saved is not saved again, even after the field loses focus", async () => {
  const onSave = jest.fn();
  await saveTitleWith(onSave);

  await act(async () => fireEvent(titleInput(), "blur"));
  await save();

  expect(onSave).toHaveBeenCalledTimes(1);
});

test("a form that stays open saves its next change", async () => {
  const onSave = jest.fn();
  await saveTitleWith(onSave);

  await type("Send signed forms");
  await save();

  expect(onSave).toHaveBeenLastCalledWith({ title: "Send signed forms" });
});
