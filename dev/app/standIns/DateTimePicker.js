import PickerPanel from "@fieldpace/mobile/src/device/picker/PickerPanel";
import dayjs from "dayjs";
import { useRef } from "react";

const FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };
const INPUT_STYLE = { margin: 16, padding: 12, fontSize: 17, fontFamily: "system-ui" };

export default function DateTimePicker({ mode, value, maximumDate, onChoose, onPick, onDismiss }) {
  const input = useRef(null);
  const parts = { date: dayjs(value).format(FORMATS.date), time: dayjs(value).format(FORMATS.time) };
  const lastDay = maximumDate && mode === "date" ? dayjs(maximumDate).format(FORMATS.date) : undefined;

  function readChoice() {
    const { date, time } = { ...parts, [mode]: input.current.value };
    return new Date(`${date}T${time}`);
  }

  function onChange() {
    if (input.current.checkValidity()) onChoose?.(readChoice());
  }

  function onDone() {
    if (input.current.reportValidity()) onPick(readChoice());
  }

  return (
    <PickerPanel onCancel={onDismiss} onDone={onDone}>
      <input
        ref={input}
        type={mode}
        aria-label={`Choose a ${mode}`}
        defaultValue={parts[mode]}
        max={lastDay}
        onChange={onChange}
        style={INPUT_STYLE}
        required
        autoFocus
      />
    </PickerPanel>
  );
}
