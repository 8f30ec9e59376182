import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import { StyleSheet, Text, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import Chip from "../basics/Chip";
import Columns from "../layout/Columns";

// Stays above every tab of an agent's view, so that a manager never takes those tabs for their own.
export default function AgentBar({ agent }) {
  const navigation = useNavigation();
  const onAddTask = () => navigation.navigate("TaskEditor", { defaults: { ownerId: agent.id } });
  const onSetGoal = () => navigation.navigate("GoalEditor", { defaults: { ownerIds: [agent.id] } });

  return (
    <View style={styles.bar}>
      <View style={styles.label}>
        <Eye color={colors.onTag} size={16} />
        <Text maxFontSizeMultiplier={1.4} numberOfLines={1} style={styles.labelText}>
          {`Read-only view of ${agent.name}`}
        </Text>
      </View>
      {agent.active && (
        <Columns>
          <Chip label="Add a task" onPress={onAddTask} style={styles.action} />
          <Chip label="Set a goal" onPress={onSetGoal} style={styles.action} />
          <Chip
            label="One-on-one"
            onPress={() => navigation.navigate("OneOnOne", { userId: agent.id })}
            style={styles.action}
          />
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: spacing.gutter, paddingTop: 8, paddingBottom: 10, backgroundColor: colors.tag },
  label: { flexDirection: "row", alignItems: "center", gap: 6 },
  labelText: { flex: 1, fontSize: 13, fontWeight: "700", color: colors.onTag },
  action: { maxWidth: "100%", paddingHorizontal: 4, borderWidth: 0 }
});
