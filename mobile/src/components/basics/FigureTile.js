import { StyleSheet, Text, View } from "react-native";
import { colors, radii, textStyles, tones } from "../../constants/theme";
import Touchable from "./Touchable";

const PADDING = 10;
const DIGIT_WIDTH = 9;
const LEAST_DIGITS = 8;

// A `minWidth` for Columns, so that large amounts wrap the tiles and no figure breaks across lines.
export function tileWidthFor(...values) {
  return 2 * PADDING + DIGIT_WIDTH * Math.max(LEAST_DIGITS, ...values.map((value) => value.length));
}

export default function FigureTile({ label, value, note, tone, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={styles.tile} {...containerProps}>
      <Text style={textStyles.meta}>{label}</Text>
      <View style={styles.figure}>
        <Text style={[textStyles.cardTitle, styles.value, tone && { color: tones[tone].text }]}>{value}</Text>
        {note ? <Text style={textStyles.meta}>{note}</Text> : null}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: PADDING, borderRadius: radii.tile, backgroundColor: colors.tile },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 5 },
  value: { flexShrink: 1 }
});
