import { StyleSheet, Text, View } from "react-native";
import { colors, radii, textStyles } from "../../constants/theme";
import Dialog from "../dialogs/Dialog";
import ShareButton from "./ShareButton";

// Shows a new invite or reset code, to be read out or shared.
export default function CodeDialog({ title, message, code, shareText, onClose }) {
  const spelledOut = Array.from(code).join(" ");

  return (
    <Dialog closeLabel="Done" message={message} onClose={onClose} title={title}>
      <View style={styles.plate}>
        <Text
          aria-label={spelledOut}
          maxFontSizeMultiplier={1.2}
          selectable
          style={[textStyles.summaryTotal, styles.code]}
        >
          {code}
        </Text>
      </View>
      <ShareButton label="Share code" text={shareText} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  plate: { paddingVertical: 20, borderRadius: radii.card, backgroundColor: colors.summary },
  code: { letterSpacing: 4, textAlign: "center" }
});
