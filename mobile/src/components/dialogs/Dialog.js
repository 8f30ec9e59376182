import { ScrollView, StyleSheet, Text, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing, textStyles } from "../../constants/theme";
import Button from "../basics/Button";
import DialogTitle from "./DialogTitle";
import Overlay from "./Overlay";

// `scrolls={false}` is for children that bring their own list.
export default function Dialog({ title, message, onClose, closeLabel, scrolls = true, children }) {
  const insets = useSafeAreaInsets();

  const content = (
    <View style={styles.content}>
      <View style={styles.heading}>
        <DialogTitle title={title} />
        {message ? <Text style={textStyles.secondary}>{message}</Text> : null}
      </View>
      {children}
      {closeLabel && <Button label={closeLabel} onPress={onClose} style={styles.close} variant="quiet" />}
    </View>
  );

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.centre}>
        <View role="dialog" style={[styles.dialog, { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }]}>
          {scrolls ? (
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.scroller}>
              {content}
            </ScrollView>
          ) : (
            content
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.gutter },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    overflow: "hidden",
    borderRadius: radii.summary,
    backgroundColor: colors.card
  },
  scroller: { flexGrow: 0 },
  content: { flexShrink: 1, gap: spacing.betweenCards, padding: spacing.gutter },
  heading: { gap: 3, marginBottom: 2 },
  close: { marginBottom: -6 }
});
