import { StyleSheet, Text, View } from "react-native";
import { colors, radii } from "../../constants/theme";

function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const firstAndLast = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLast
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export default function InitialsAvatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text allowFontScaling={false} style={styles.initials}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 42,
    height: 42,
    borderRadius: radii.control,
    backgroundColor: colors.accent
  },
  initials: { fontSize: 15, fontWeight: "700", color: colors.onAccent }
});
