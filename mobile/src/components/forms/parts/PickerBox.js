import { StyleSheet, Text } from "react-native";
import { colors, surfaces, tones } from "../../../constants/theme";
import Touchable from "../../basics/Touchable";
import FieldFrame from "./FieldFrame";

// Looks like an input, and opens a picker.
export default function PickerBox({ label, text, placeholder = "Choose", icon: Icon, error, hint, isDark, onPress }) {
  return (
    <FieldFrame error={error} hint={hint} isDark={isDark} label={label}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[surfaces.input, styles.box, isDark && styles.darkBox, error && styles.refused]}
      >
        <Text numberOfLines={2} style={[styles.text, isDark && styles.darkText, !text && styles.placeholder]}>
          {text ?? placeholder}
        </Text>
        <Icon color={isDark ? colors.onNightMuted : colors.secondary} size={17} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, paddingLeft: 12, paddingRight: 10, paddingVertical: 6 },
  darkBox: { borderColor: colors.nightInputBorder, backgroundColor: colors.nightInput },
  refused: { borderColor: tones.danger.text },
  text: { flex: 1, fontSize: 15, color: colors.heading },
  darkText: { color: colors.onDark },
  placeholder: { color: colors.secondary }
});
