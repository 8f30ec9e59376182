import { StyleSheet, Text, View } from "react-native";
import { radii, textStyles, tones } from "../../constants/theme";
import Button from "../basics/Button";

export default function EmptyState({ icon: Icon, tone = "accent", title, message, actionLabel, onAction }) {
  const { text, fill, border } = tones[tone];

  return (
    <View style={[styles.state, !Icon && styles.compact]}>
      {Icon && (
        <View style={[styles.disc, { backgroundColor: fill, borderColor: border }]}>
          <Icon color={text} size={26} />
        </View>
      )}
      <Text role="heading" style={[textStyles.section, styles.centred]}>
        {title}
      </Text>
      {message ? <Text style={[textStyles.secondary, styles.centred]}>{message}</Text> : null}
      {actionLabel && onAction ? <Button label={actionLabel} onPress={() => onAction()} style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: 6, paddingHorizontal: 16, paddingVertical: 28 },
  compact: { paddingVertical: 10 },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: radii.pill
  },
  centred: { maxWidth: 300, textAlign: "center" },
  action: { marginTop: 10, paddingHorizontal: 24 }
});
