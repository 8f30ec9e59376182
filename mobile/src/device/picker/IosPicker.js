import NativePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { colors } from "../../constants/theme";
import PickerPanel from "./PickerPanel";

// The month view cannot be drawn narrower than this. The wheels can.
const CALENDAR_WIDTH = 320;

// Drawn in place, not in a sheet, so that it also works in a dialog. The form around it stays in reach, so
// `onChoose` hears of every turn of the wheels, in case the user goes on without tapping Done.
export default function IosPicker({ mode, value, maximumDate, onChoose, onPick, onDismiss }) {
  // The native picker shows a later value as the limit, and does not report having done so.
  const [choice, setChoice] = useState(maximumDate && value > maximumDate ? maximumDate : value);
  const [width, setWidth] = useState(CALENDAR_WIDTH);

  function onValueChange(_event, date) {
    setChoice(date);
    onChoose?.(date);
  }

  return (
    <PickerPanel
      onCancel={onDismiss}
      onDone={() => onPick(choice)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <NativePicker
        mode={mode}
        display={mode === "date" && width >= CALENDAR_WIDTH ? "inline" : "spinner"}
        value={choice}

        maximumDate={maximumDate}
        accentColor={colors.accent}
        themeVariant="light"
        onValueChange={onValueChange}
      />
    </PickerPanel>
  );
}
