import { StyleSheet, Text, View } from "react-native";
import { radii, spacing, textStyles, tones } from "../../constants/theme";
import Button from "../basics/Button";

export default function Notice({ tone = "info", message, icon: Icon, actionLabel, onAction }) {
  const { text, fill, border } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <View style={styles.wording}>
        {Icon && <Icon color={text} size={18} />}
        <Text style={[textStyles.body, styles.message, { color: text }]}>{message}</Text>
      </View>
      {actionLabel && onAction ? <Button label={actionLabel} onPress={() => onAction()} variant="link" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 12,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.control
  },
  wording: { flexDirection: "row", flexGrow: 1, flexBasis: 170, alignItems: "center", gap: 8, paddingVertical: 10 },
  message: { flex: 1 }
});
