import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { use } from "react";
import { Keyboard } from "react-native";
import FieldRow, { OpenPickerContext } from "../FieldRow";
import PickerBox from "./PickerBox";

function BoxInRow({ mode, value, maximumDate, onPick, ...boxProps }) {
  const openPicker = use(OpenPickerContext);

  function onPress() {
    Keyboard.dismiss();
    openPicker({ label: boxProps.label, settings: { mode, value, maximumDate }, onPick });
  }

  return <PickerBox icon={mode === "date" ? Calendar : Clock} onPress={onPress} {...boxProps} />;
}

// The picker belongs to a FieldRow, so a box that stands alone gets a row of its own.
export default function DateTimeBox(props) {
  const box = <BoxInRow {...props} />;
  return use(OpenPickerContext) ? box : <FieldRow>{box}</FieldRow>;
}
