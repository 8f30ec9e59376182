import { Pressable, StyleSheet, Text, View } from "react-native";
import { colors, sizes, spacing, surfaces, textStyles } from "../../constants/theme";

function PanelButton({ title, label, color, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[textStyles.rowTitle, { color }]}>{title}</Text>
    </Pressable>
  );
}

// The buttons come first, where they are in view without scrolling past the picker.
export default function PickerPanel({ onCancel, onDone, onLayout, children }) {
  return (
    <View style={[surfaces.card, styles.panel]} onLayout={onLayout}>
      <View style={styles.buttons}>
        <PanelButton title="Cancel" label="Cancel the choice" color={colors.secondary} onPress={onCancel} />
        <PanelButton title="Done" label="Done choosing" color={colors.accent} onPress={onDone} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", overflow: "hidden" },
  buttons: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    borderBottomColor: colors.divider,
    borderBottomWidth: 1
  },
  button: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.gutter },
  pressed: { opacity: 0.6 }
});
