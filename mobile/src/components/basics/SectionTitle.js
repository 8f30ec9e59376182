import { StyleSheet, Text, View } from "react-native";
import { textStyles } from "../../constants/theme";
import Button from "./Button";

export default function SectionTitle({ title, note, actionLabel, onAction }) {
  const hasAction = Boolean(actionLabel && onAction);

  return (
    <View style={[styles.row, hasAction && styles.rowWithAction]}>
      <Text numberOfLines={2} role="heading" style={[textStyles.section, styles.title]}>
        {title}
      </Text>
      {note ? <Text style={[textStyles.meta, styles.note]}>{note}</Text> : null}
      {hasAction && <Button label={actionLabel} onPress={onAction} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 24, marginTop: 6 },
  // The action's 44 points reach into the gaps around the row, so that every section title takes the same room.
  rowWithAction: { marginTop: -4, marginBottom: -10 },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 0, maxWidth: "60%", textAlign: "right" }
});
