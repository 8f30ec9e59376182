import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import Chip from "./Chip";

export default function SegmentedSwitch({ options, value, onChange }) {
  const hasLargeText = useWindowDimensions().fontScale > 1.15;

  return (
    <View style={styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !hasLargeText && styles.equalWidth]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips },
  segment: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 4, borderRadius: radii.tile },
  equalWidth: { flexBasis: 0 }
});
