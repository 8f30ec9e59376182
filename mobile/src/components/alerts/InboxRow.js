import { StyleSheet, Text, View } from "react-native";
import { colors, radii, textStyles } from "../../constants/theme";
import { timeText } from "../../utils/dateText";
import Card from "../basics/Card";
import KindIcon from "./KindIcon";

export default function InboxRow({ message, isNew, onPress }) {
  const time = timeText(message.createdAt);
  const label = [isNew && "New", message.title, message.body, time].filter(Boolean).join(". ");

  return (
    <Card aria-label={label} onPress={onPress} style={styles.row}>
      <KindIcon kind={message.kind} />
      <View style={styles.wording}>
        <Text style={[textStyles.rowTitle, !isNew && styles.readTitle]}>{message.title}</Text>
        <Text style={isNew ? textStyles.body : textStyles.secondary}>{message.body}</Text>
      </View>
      <View style={styles.corner}>
        <Text style={textStyles.meta}>{time}</Text>
        {isNew && <View style={styles.newMark} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  wording: { flex: 1, gap: 2 },
  readTitle: { fontWeight: "500" },
  corner: { alignItems: "flex-end", gap: 8, paddingTop: 2 },
  newMark: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent }
});
