import { StyleSheet, Text, View } from "react-native";
import { radii, tones } from "../../constants/theme";

export default function Badge({ label, tone = "neutral", trailingIcon: Icon, style }) {
  const { text, fill, border } = tones[tone];

  // The outer row keeps the pill as narrow as its words, in a column as well as in a row.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        <Text maxFontSizeMultiplier={1.5} numberOfLines={2} style={[styles.label, { color: text }]}>
          {label}
        </Text>
        {Icon && <Icon color={text} size={13} strokeWidth={2.5} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.card
  },
  label: { flexShrink: 1, fontSize: 12, fontWeight: "700" }
});
