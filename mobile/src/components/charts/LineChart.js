import { StyleSheet, Text, View } from "react-native";
import { textStyles } from "../../constants/theme";
import { tickText, valueTicks } from "./chartAxes";
import LinePlot from "./LinePlot";

const PLOT_HEIGHT = 140;
const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 72;
const CHARACTER_WIDTH = 8.5;

// The plot's size is fixed, so its labels can grow only a little with the system's text size.
function ChartLabel({ style, children }) {
  return (
    <Text style={[textStyles.meta, styles.label, style]} numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {children}
    </Text>
  );
}

/**
 * `values` stand at positions 0, 1, 2 ... of `positionCount`, and `labels` ([{ position, text }]) under theirs.
 * With a `currency`, the values are amounts of money. A `guide` ({ value, label }) is a dashed line that rises from
 * zero to its value. `summary` is read out by a screen reader in place of the picture.
 */
export default function LineChart({ values, positionCount = values.length, labels, currency, guide, summary }) {
  const highest = Math.max(1, guide?.value ?? 0, ...values);
  const lastPosition = Math.max(1, positionCount - 1);
  const ticks = valueTicks(highest);
  const axisWidth = CHARACTER_WIDTH * Math.max(...ticks.map((tick) => tickText(tick, currency).length));
  const topOf = (value) => PLOT_HEIGHT * (1 - value / highest);

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={summary} style={styles.chart}>
      <View style={{ width: axisWidth }}>
        {ticks.map((tick) => (
          <ChartLabel key={tick} style={[styles.atRight, { top: topOf(tick) - LABEL_HEIGHT / 2 }]}>
            {tickText(tick, currency)}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plot}>
        <LinePlot values={values} lastPosition={lastPosition} highest={highest} ticks={ticks} guideEnd={guide?.value} />
        {guide && (
          <ChartLabel style={[styles.atRight, { top: topOf(guide.value) - LABEL_HEIGHT }]}>{guide.label}</ChartLabel>
        )}
        {labels.map(({ position, text }) => (
          <ChartLabel key={position} style={[styles.below, { left: `${(100 * position) / lastPosition}%` }]}>
            {text}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 8, paddingTop: LABEL_HEIGHT, paddingRight: 14, paddingBottom: LABEL_HEIGHT + 8 },
  plot: { flex: 1, height: PLOT_HEIGHT },
  label: { position: "absolute", lineHeight: LABEL_HEIGHT },
  atRight: { right: 0 },
  below: { top: PLOT_HEIGHT + 6, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" }
});
