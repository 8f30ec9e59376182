import { StyleSheet, Text } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import Touchable from "./Touchable";

export default function Chip({ label, isSelected, trailingIcon: Icon, style, ...pressableProps }) {
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...pressableProps}
    >
      <Text maxFontSizeMultiplier={2} numberOfLines={1} style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
      {Icon && <Icon color={isSelected ? colors.onSelected : colors.label} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1, fontSize: 14, color: colors.label },
  selectedLabel: { fontWeight: "700", color: colors.onSelected }
});
