import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { toggled } from "../../utils/toggled";
import Chip from "./Chip";

export default function ChipRow({ options, value, onChange, isMultiple, scrolls }) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      isSelected={isMultiple ? value.includes(option.value) : option.value === value}
      label={option.label}
      onPress={() => onChange(isMultiple ? toggled(value, option.value) : option.value)}
    />
  ));
  if (!scrolls) return <View style={styles.wrapping}>{chips}</View>;

  return (
    <ScrollView
      contentContainerStyle={styles.line}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  line: { gap: spacing.betweenChips, paddingHorizontal: spacing.gutter }
});
