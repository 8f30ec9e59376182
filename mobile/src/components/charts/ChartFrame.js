import { StyleSheet, Text, View } from "react-native";
import { colors, textStyles } from "../../constants/theme";
import { tickText, valueTicks } from "./chartAxes";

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
 * The axes and grid behind a plot that has `highest` at its top. With a `currency`, the values are amounts of money.
 * `labels` are [{ across, text }], from 0 at the left to 1 at the right, and a `mark` ({ value, label }) stands at the
 * right, above its value. `summary` is read out by a screen reader in place of the picture.
 */
export default function ChartFrame({ highest, labels, currency, mark, summary, children }) {
  const ticks = valueTicks(highest);
  const axisWidth = CHARACTER_WIDTH * Math.max(...ticks.map((tick) => tickText(tick, currency).length));
  const topOf = (value) => PLOT_HEIGHT * (1 - value / highest);

  return (
    <View accessible aria-label={summary} role="img" style={styles.chart}>
      <View style={{ width: axisWidth }}>
        {ticks.map((tick) => (
          <ChartLabel key={tick} style={[styles.atRight, { top: topOf(tick) - LABEL_HEIGHT / 2 }]}>
            {tickText(tick, currency)}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plot}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.gridLine, { top: topOf(tick) }]} />
        ))}
        {children}
        {mark && (
          <ChartLabel style={[styles.atRight, { top: topOf(mark.value) - LABEL_HEIGHT }]}>{mark.label}</ChartLabel>
        )}
        {labels.map(({ across, text }) => (
          <ChartLabel key={across} style={[styles.below, { left: `${100 * across}%` }]}>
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
  gridLine: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.track },
  label: { position: "absolute", lineHeight: LABEL_HEIGHT },
  atRight: { right: 0 },
  below: { top: PLOT_HEIGHT + 6, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" }
});
