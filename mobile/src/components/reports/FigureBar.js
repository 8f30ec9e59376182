import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, View } from "react-native";
import { colors, sizes, textStyles } from "../../constants/theme";
import ProgressBar from "../basics/ProgressBar";
import Touchable from "../basics/Touchable";

// The bar has a line of its own, so that a long name or a large amount never changes its scale.
export default function FigureBar({ label, value, note, percent, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container accessible style={styles.row} {...containerProps}>
      <View style={styles.words}>
        <Text numberOfLines={2} style={[textStyles.body, styles.label]}>
          {label}
        </Text>
        {note ? <Text style={textStyles.meta}>{note}</Text> : null}
        <Text style={textStyles.strong}>{value}</Text>
        {isPressable && <ChevronRight color={colors.secondary} size={16} style={styles.chevron} />}
      </View>
      <ProgressBar percent={percent} />
    </Container>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's gaps, so that the rows are no further apart than their touch targets need.
  row: { justifyContent: "center", gap: 4, minHeight: sizes.touchTarget, marginVertical: -4, paddingVertical: 4 },
  words: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flex: 1 },
  chevron: { marginHorizontal: -4 }
});
