import { StyleSheet, Text, View } from "react-native";
import { colors, textStyles } from "../../../constants/theme";
import ErrorText from "./ErrorText";

// A label above a control, and its error or else its hint below.
export default function FieldFrame({ label, error, hint, isDark, children }) {
  return (
    <View style={styles.frame}>
      {label ? <Text style={[textStyles.label, isDark && styles.darkLabel]}>{label}</Text> : null}
      {children}
      <ErrorText isDark={isDark} message={error} />
      {hint && !error ? <Text style={[textStyles.meta, isDark && styles.darkHint]}>{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  darkLabel: { color: colors.onDark },
  darkHint: { color: colors.onNightMuted }
});
