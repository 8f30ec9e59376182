import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, View } from "react-native";
import { colors, surfaces, textStyles } from "../../constants/theme";
import Touchable from "../basics/Touchable";

// A long value is cut short only where a tap leads to the whole of it.
export default function ValueRow({ label, value, isPlaceholder, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container accessible aria-label={`${label}: ${value}`} style={surfaces.row} {...containerProps}>
      <Text style={[textStyles.secondary, styles.label]}>{label}</Text>
      <Text
        numberOfLines={isPressable ? 2 : undefined}
        style={[isPlaceholder ? textStyles.secondary : textStyles.strong, styles.value]}
      >
        {value}
      </Text>
      {isPressable && <ChevronRight color={colors.secondary} size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "50%" },
  value: { flex: 1, textAlign: "right" }
});
