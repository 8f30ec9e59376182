import { StyleSheet, Text, View } from "react-native";
import { colors, radii } from "../../constants/theme";

export default function SummaryCard({ tag, corner, children }) {
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.tag}>
          <Text numberOfLines={2} style={styles.tagText}>
            {tag}
          </Text>
        </View>
        {corner}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 14, borderRadius: radii.summary, backgroundColor: colors.summary },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", gap: 8 },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.card,
    backgroundColor: colors.tag
  },
  tagText: { fontSize: 12, fontWeight: "700", color: colors.onTag }
});
