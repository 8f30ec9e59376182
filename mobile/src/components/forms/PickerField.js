import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import ValueRow from "../rows/ValueRow";
import ErrorText from "./parts/ErrorText";
import { useField } from "./parts/useField";

function chosenText(options, values) {
  const labels = options.filter((option) => values.includes(option.value)).map((option) => option.label);
  return labels.length > 2 ? `${labels[0]} and ${labels.length - 1} others` : labels.join(" and ");
}

// A row for a RowGroup. `text` names the choice when it may be missing from the options, as during a search.
export default function PickerField({
  form,
  name,
  label,
  text,
  placeholder = "None",
  onChange,
  onClose,
  ...dialogProps
}) {
  const field = useField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const values = [field.value].flat().filter((value) => value !== null);
  const shownText = text ?? chosenText(dialogProps.options, values);

  function onChoose(value) {
    field.onChange(value);
    onChange?.(value);
  }

  function onCloseDialog() {
    setIsOpen(false);
    onClose?.();
  }

  return (
    <View>
      <ValueRow
        isPlaceholder={!shownText}
        label={label}
        onPress={() => setIsOpen(true)}
        value={shownText || placeholder}
      />
      <ErrorText message={field.error} style={styles.error} />
      {isOpen && (
        <ChoiceDialog onChange={onChoose} onClose={onCloseDialog} title={label} value={field.value} {...dialogProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.card, paddingBottom: 10 }
});
