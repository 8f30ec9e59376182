import { createContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../hooks/useDevice";
import Columns from "../layout/Columns";

export const OpenPickerContext = createContext(null);

// Fields side by side. On iOS their date picker opens in the page, so it goes under the whole row, where it has room.
export default function FieldRow({ minWidth = 110, children }) {
  const { DateTimePicker } = useDevice();
  const [picker, setPicker] = useState(null);

  function onPick(date) {
    setPicker(null);
    picker.onPick(date);
  }

  return (
    <OpenPickerContext value={setPicker}>
      <View style={styles.rowAndPicker}>
        <Columns minWidth={minWidth}>{children}</Columns>
        {picker && (
          <DateTimePicker key={picker.label} {...picker.settings} onDismiss={() => setPicker(null)} onPick={onPick} />
        )}
      </View>
    </OpenPickerContext>
  );
}

const styles = StyleSheet.create({
  rowAndPicker: { gap: 8 }
});
