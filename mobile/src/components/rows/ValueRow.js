import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, View } from "react-native";
import { colors, surfaces, textStyles } from "../../constants/theme";
import Touchable from "../basics/Touchable";

export default function ValueRow({ label, value, isPlaceholder, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container accessible aria-label={`${label}: ${value}`} style={surfaces.row} {...containerProps}>
      <Text style={[textStyles.secondary, styles.label]}>{label}</Text>
      <Text style={[isPlaceholder ? textStyles.secondary : textStyles.strong, styles.value]}>{value}</Text>
      {isPressable && <ChevronRight color={colors.secondary} size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "50%" },
  value: { flex: 1, textAlign: "right" }
});
