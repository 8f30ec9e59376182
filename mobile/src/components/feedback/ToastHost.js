import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radii, sizes, spacing, tones } from "../../constants/theme";
import Button from "../basics/Button";

function renderMessage({ isVisible, text1, hide, props: { actionLabel, onAction, isError } }) {
  // The library only slides a hidden toast off the screen, where a screen reader could still press its Undo.
  if (!isVisible) return null;

  function onPress() {
    hide();
    onAction();
  }

  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Text numberOfLines={4} style={styles.message}>
        {text1}
      </Text>
      {onAction && <Button label={actionLabel} onPress={onPress} variant="nightLink" />}
    </View>
  );
}

const TOAST_TYPES = { message: renderMessage };

// Toasts sit above the plus button, which also keeps them clear of a form's Save.
export default function ToastHost() {
  const bottomOffset =
    useSafeAreaInsets().bottom + sizes.tabBar + sizes.plusButton + spacing.gutter + spacing.betweenCards;

  return <Toast bottomOffset={bottomOffset} config={TOAST_TYPES} position="bottom" />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: 12,
    minHeight: sizes.control,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.summary,
    boxShadow: `0 6px 16px ${colors.shadow}`
  },
  error: { backgroundColor: tones.danger.text },
  message: { flex: 1, paddingVertical: 10, fontSize: 14, fontWeight: "600", color: colors.onDark }
});
