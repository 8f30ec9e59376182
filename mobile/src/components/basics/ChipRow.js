import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";
import { toggled } from "../../utils/toggled";
import Chip from "./Chip";

// On a narrower phone, a form's usual four chips would leave one alone on a second line.
const ROOMY_WIDTH = 390;

export default function ChipRow({ options, value, onChange, isMultiple, scrolls }) {
  const isTight = useWindowDimensions().width < ROOMY_WIDTH && !scrolls;
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      isSelected={isMultiple ? value.includes(option.value) : option.value === value}
      label={option.label}
      onPress={() => onChange(isMultiple ? toggled(value, option.value) : option.value)}
      style={isTight && styles.tightChip}
    />
  ));
  if (!scrolls) return <View style={[styles.wrapping, isTight && styles.tightRow]}>{chips}</View>;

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
  tightRow: { columnGap: 6 },
  tightChip: { paddingHorizontal: 9 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  line: { gap: spacing.betweenChips, paddingHorizontal: spacing.gutter }
});
