import { createContext, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../hooks/useDevice";
import Columns from "../layout/Columns";

export const OpenPickerContext = createContext(null);

// iOS leaves the form in reach while its picker is open. So each choice goes into the field at once, where Save finds
// it, and Cancel puts the first value back.
function OpenPicker({ settings, onChange, onClose }) {
  const { DateTimePicker } = useDevice();
  const hasChanged = useRef(false);

  function onChoose(date) {
    hasChanged.current = true;
    onChange(date);
  }

  function onPick(date) {
    onChange(date);
    onClose();
  }

  function onDismiss() {
    if (hasChanged.current) onChange(settings.value);
    onClose();
  }

  return <DateTimePicker {...settings} onChoose={onChoose} onDismiss={onDismiss} onPick={onPick} />;
}

// Fields side by side. On iOS their date picker opens in the page, so it goes under the whole row, where it has room.
export default function FieldRow({ minWidth = 110, children }) {
  const [picker, setPicker] = useState(null);

  return (
    <OpenPickerContext value={setPicker}>
      <View style={styles.rowAndPicker}>
        <Columns minWidth={minWidth}>{children}</Columns>
        {picker && (
          <OpenPicker
            key={picker.label}
            onChange={picker.onPick}
            onClose={() => setPicker(null)}
            settings={picker.settings}
          />
        )}
      </View>
    </OpenPickerContext>
  );
}

const styles = StyleSheet.create({
  rowAndPicker: { gap: 8 }
});
