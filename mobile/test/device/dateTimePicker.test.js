import { useState } from "react";
import { Pressable, Text } from "react-native";
import DateTimePicker from "../../src/device/picker/DateTimePicker";
import { findPickerDialog } from "../fakes/androidPickerDialog";
import { mountApp } from "../support/desk";
import { eventually } from "../support/eventually";
import { pick, tap } from "../support/touching";

const MONDAY = new Date(2027, 0, 11, 10);
const FRIDAY = new Date(2027, 0, 15, 10);

test("the picker reports the chosen day once", async () => {
  const onPick = jest.fn();
  const { root } = mountApp(() => <DateTimePicker mode="date" value={MONDAY} onPick={onPick} onDismiss={jest.fn()} />);

  await pick(root, FRIDAY);

  await eventually(() => expect(onPick.mock.calls).toEqual([[FRIDAY]]));
});

test("a screen that renders again while the picker is open gets the choice in its latest handler", async () => {
  const heardAtRender = [];
  function Screen() {
    const [render, setRender] = useState(1);
    return (
      <>
        <Pressable onPress={() => setRender(2)}>
          <Text>Render again</Text>
        </Pressable>
        <DateTimePicker mode="time" value={MONDAY} onPick={() => heardAtRender.push(render)} onDismiss={() => {}} />
      </>
    );
  }
  const { root } = mountApp(Screen);

  await tap(root, "Render again");
  await pick(root, FRIDAY);

  await eventually(() => expect(heardAtRender).toEqual([2]));
});

test("leaving the screen leaves no system dialog open", () => {
  const app = mountApp(() => <DateTimePicker mode="date" value={MONDAY} onPick={jest.fn()} onDismiss={jest.fn()} />);

  app.unmount();

  expect(findPickerDialog()).toBeNull();
});
