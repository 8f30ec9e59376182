import { StyleSheet, Text, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radii, sizes, spacing, tones } from "../../constants/theme";
import Button from "../basics/Button";

function renderMessage({ isVisible, text1, hide, props: { actionLabel, onAction, onUndo, isError } }) {
  // The library only slides a hidden toast off the screen, where a screen reader could still press its Undo.
  if (!isVisible) return null;

  function run(action) {
    hide();
    action();
  }

  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Text numberOfLines={4} style={styles.message}>
        {text1}
      </Text>
      {onAction && <Button label={actionLabel} onPress={() => run(onAction)} variant="nightLink" />}
      {onUndo && <Button label="Undo" onPress={() => run(onUndo)} variant="nightLink" />}
    </View>
  );
}

const TOAST_TYPES = { message: renderMessage };
const ROOM_FOR_SAVE = sizes.control + 2 * spacing.betweenCards;

// Toasts sit above the plus button, which also keeps them clear of a form's Save. While a dialog is open they drop to
// the foot of the screen, clear of its buttons. The frame moves, because the library fixes an offset as it shows a toast.
// It also rises with the keyboard, which the library avoids only on iOS.
export default function ToastHost({ isDialogOpen }) {
  const bottom = useSafeAreaInsets().bottom + (isDialogOpen ? 0 : sizes.tabBar + spacing.gutter + sizes.plusButton);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - ROOM_FOR_SAVE }}
      pointerEvents="box-none"
      style={[styles.frame, { bottom }]}
    >
      {/* Without a type, the library starts with an invisible toast of its own that swallows taps on the tab bar. */}
      <Toast
        avoidKeyboard={false}
        bottomOffset={spacing.betweenCards}
        config={TOAST_TYPES}
        position="bottom"
        type="message"
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: 0, left: 0, right: 0 },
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
  message: { flex: 1, marginVertical: 10, fontSize: 14, fontWeight: "600", color: colors.onDark }
});
