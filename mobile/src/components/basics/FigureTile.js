import { StyleSheet, Text, View } from "react-native";
import { colors, radii, textStyles, tones } from "../../constants/theme";
import Touchable from "./Touchable";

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
  tile: { flexGrow: 1, gap: 2, padding: 10, borderRadius: radii.tile, backgroundColor: colors.tile },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 5 },
  value: { flexShrink: 1 }
});
