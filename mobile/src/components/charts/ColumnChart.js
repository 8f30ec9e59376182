import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { tickAbove } from "./chartAxes";
import ChartFrame from "./ChartFrame";

// One column for each of `values`, with `labels` ([{ position, text }]) under theirs.
export default function ColumnChart({ values, labels, ...frameProps }) {
  const highest = tickAbove(Math.max(1, ...values));
  const placedLabels = labels.map(({ position, text }) => ({ across: (position + 0.5) / values.length, text }));

  return (
    <ChartFrame highest={highest} labels={placedLabels} {...frameProps}>
      <View style={styles.slots}>
        {values.map((value, position) => (
          <View key={position} style={styles.slot}>
            <View style={[styles.column, { height: `${(100 * value) / highest}%` }]} />
          </View>
        ))}
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  slots: { flex: 1, flexDirection: "row" },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  column: {
    width: "68%",
    maxWidth: 32,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent
  }
});
