import { act, fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { measure } from "react-native-reanimated";
import { findPickerDialog } from "../fakes/androidPickerDialog";
import { eventually } from "./eventually";
import { closest, elementsNamed, screenError, visibleElements } from "./reading";

const SWIPE_ACTION_WIDTH = 96;
const SWIPE_DISTANCE = 300;

const isSwitch = (element) => element.type === "RCTSwitch" || element.type === "AndroidSwitch";
const isTextInput = (element) => element.type === "TextInput";
const isSwipeable = (element) => element.props.gesture?.handlerName === "PanGestureHandler";

function isTappable(element) {
  return (
    typeof element.type === "string" && Boolean(element.props.onClick || element.props.onPress || isSwitch(element))
  );
}

function isEnabled({ props }) {
  return !props.accessibilityState?.disabled && !props.disabled && props.editable !== false;
}

function findControl(root, name, isControl, index) {
  return eventually(() => {
    const named = elementsNamed(root, name).map((element) => closest(element, isControl));
    const controls = [...new Set(named)].filter((control) => control && isEnabled(control));
    const control = index === undefined && controls.length > 1 ? null : controls.at(index ?? 0);
    if (!control) throw screenError(root, `${controls.length} enabled controls are named "${name}".`);
    return control;
  });
}

function findLast(root, description, isWanted) {
  return eventually(() => {
    const element = visibleElements(root, isWanted).at(-1);
    if (!element) throw screenError(root, `There is no ${description}.`);
    return element;
  });
}

export async function tap(root, name, { index } = {}) {
  const control = await findControl(root, name, isTappable, index);
  if (isSwitch(control)) fireEvent(control, "valueChange", !(control.props.value ?? control.props.on));
  else fireEvent.press(control);
}

export async function longPress(root, name, { index } = {}) {
  fireEvent(await findControl(root, name, isTappable, index), "longPress");
}

export async function type(root, label, text) {
  const input = await findControl(root, label, isTextInput);
  fireEvent.changeText(input, text.slice(0, input.props.maxLength));
}

export async function swipe(root, name, direction = "right") {
  const row = await findControl(root, name, isSwipeable);
  const translationX = direction === "right" ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  // As the drag starts, the row measures where its left actions end, where it starts, and where its right actions do.
  [SWIPE_ACTION_WIDTH, 0, -SWIPE_ACTION_WIDTH].forEach((pageX) => measure.mockReturnValueOnce({ pageX }));
  act(() =>
    fireGestureHandler(row.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX }
    ])
  );
}

export async function goBack(root) {
  const screen = await findLast(root, "screen to leave", (element) => element.props.onHeaderBackButtonClicked);
  fireEvent(screen, "headerBackButtonClicked");
}

export async function pullToRefresh(root) {
  const list = await findLast(root, "list to pull", (element) => element.props.refreshControl);
  act(() => void list.props.refreshControl.props.onRefresh());
}

function checkPickable(date, { maximumDate = Infinity }) {
  const dayOf = (time) => new Date(time).setHours(0, 0, 0, 0);
  if (dayOf(date) > dayOf(maximumDate)) {
    throw new Error(`The picker does not offer ${date}.`);
  }
}

async function pickOnIos(root, date) {
  const picker = await findLast(root, "open picker", (element) => element.type === "RNDateTimePicker");
  checkPickable(date, picker.props);
  fireEvent(picker, "change", { nativeEvent: { timestamp: date.getTime() } });
  await tap(root, "Done choosing");
}

async function pickOnAndroid(root, date) {
  const dialog = await eventually(() => {
    const open = findPickerDialog();
    if (!open) throw screenError(root, "There is no open picker.");
    return open;
  });
  checkPickable(date, dialog.options);
  dialog.choose(date);
}

export const pick = Platform.select({ ios: pickOnIos, android: pickOnAndroid });
