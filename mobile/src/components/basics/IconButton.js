import { StyleSheet, View } from "react-native";
import { colors, radii, surfaces, tones } from "../../constants/theme";
import Touchable from "./Touchable";

export default function IconButton({ icon: Icon, label, onPress, color = colors.heading, hasMark, disabled }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[surfaces.card, surfaces.iconTarget, styles.button]}
    >
      <Icon color={disabled ? colors.chipBorder : color} size={20} />
      {hasMark && <View style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  mark: {
    position: "absolute",
    top: 8,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.danger.text
  }
});
