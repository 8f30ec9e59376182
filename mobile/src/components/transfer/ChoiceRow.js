import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { surfaces } from "../../constants/theme";
import Chip from "../basics/Chip";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import RowText from "../rows/RowText";

// One thing in the file, and a chip that says how it is read. The chip shows `text`, or else the chosen option.
export default function ChoiceRow({ title, detail, text, isSettled = true, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = text ?? dialogProps.options.find((option) => option.value === dialogProps.value)?.label ?? "Choose";

  return (
    <View style={[surfaces.row, styles.row]}>
      <RowText detail={detail} numberOfLines={2} title={title} />
      <Chip
        aria-label={`${title}: ${label}`}
        isSelected={isSettled}
        label={label}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
        trailingIcon={ChevronDown}
      />
      {isOpen && <ChoiceDialog onClose={() => setIsOpen(false)} title={title} {...dialogProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  chip: { maxWidth: "58%" }
});
