import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";

function alongBar(percent) {
  return `${Math.min(100, Math.max(0, percent))}%`;
}

// Hidden from screen readers, since the words beside a bar always give its figure.
export default function ProgressBar({ percent, elapsedPercent, tone = "accent", isOnDark, style }) {
  const fill = isOnDark ? tones[tone].onDark : tones[tone].text;
  const hasTick = elapsedPercent > 0 && elapsedPercent < 100;

  return (
    <View aria-hidden style={[styles.track, isOnDark && styles.darkTrack, style]}>
      <View style={[styles.fill, { width: alongBar(percent), backgroundColor: fill }]} />
      {hasTick && <View style={[styles.tick, isOnDark && styles.darkTick, { left: alongBar(elapsedPercent) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  darkTrack: { backgroundColor: colors.summaryTrack },
  fill: { height: 8, borderRadius: radii.pill },
  tick: { position: "absolute", top: -3, width: 2, height: 14, marginLeft: -1, backgroundColor: colors.heading },
  darkTick: { backgroundColor: colors.onDark }
});
