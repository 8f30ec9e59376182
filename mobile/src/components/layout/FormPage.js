import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../constants/theme";
import Button from "../basics/Button";
import DiscardGuard from "../forms/DiscardGuard";
import FormError from "../forms/FormError";

// Keeps the line under the focused field, where its error or hint appears, above the Save bar.
const ROOM_UNDER_FIELD = 48;

export default function FormPage({ form, saveLabel, children }) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + ROOM_UNDER_FIELD}
        contentContainerStyle={styles.fields}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)} style={styles.bar}>
          <FormError form={form} mentionsFields />
          <Button isBusy={form.isSaving} label={saveLabel} onPress={form.save} />
        </View>
      </KeyboardStickyView>
      <DiscardGuard form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  fields: { gap: 12, padding: spacing.gutter },
  footer: { borderTopWidth: 1, borderTopColor: colors.cardBorder, backgroundColor: colors.card },
  bar: { gap: 8, paddingHorizontal: spacing.gutter, paddingVertical: 10 }
});
