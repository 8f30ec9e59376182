import { StyleSheet, Text, View } from "react-native";
import { textStyles, tones } from "../../constants/theme";
import ProgressBar from "../basics/ProgressBar";

export default function PercentBar({ percent, elapsedPercent, tone }) {
  return (
    <View style={styles.row}>
      <ProgressBar elapsedPercent={elapsedPercent} percent={percent} style={styles.bar} tone={tone} />
      <Text style={[textStyles.strong, styles.percent, { color: tones[tone].text }]}>{percent}%</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  bar: { flex: 1 },
  percent: { minWidth: 40, textAlign: "right" }
});
