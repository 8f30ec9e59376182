import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { colors, sizes, textStyles } from "../../constants/theme";
import ProgressBar from "../basics/ProgressBar";
import Touchable from "../basics/Touchable";

const SIDE_WIDTH = 84;

export default function BarRow({ label, percent, value, note, tone, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const sideWidth = SIDE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.4);

  return (
    <Container accessible style={[styles.row, isPressable && styles.pressable]} {...containerProps}>
      <Text numberOfLines={2} style={[textStyles.body, { width: sideWidth }]}>
        {label}
      </Text>
      <ProgressBar percent={percent} style={styles.bar} tone={tone} />
      <View style={[styles.figure, { minWidth: sideWidth }]}>
        <Text style={textStyles.strong}>{value}</Text>
        {note ? <Text style={textStyles.meta}>{note}</Text> : null}
      </View>
      {isPressable && <ChevronRight color={colors.secondary} size={16} style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  // Reaches into a card's gaps, so that a list of these is no looser than its touch targets need.
  pressable: { minHeight: sizes.touchTarget, marginVertical: -4 },
  chevron: { marginHorizontal: -4 },
  bar: { flex: 1 },
  figure: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "flex-end",
    columnGap: 4
  }
});
