import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text } from "react-native";
import { tones } from "../../../constants/theme";

export default function ErrorText({ message, isDark, style }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;

  return (
    <Text role="alert" style={[styles.error, isDark && styles.onDark, style]}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { fontSize: 13, fontWeight: "600", color: tones.danger.text },
  onDark: { color: tones.danger.onDark }
});
