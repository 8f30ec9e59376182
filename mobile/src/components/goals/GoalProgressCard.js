import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { REPEAT_LABELS } from "../../constants/goalLabels";
import { colors, textStyles, tones } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { dayRangeText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Badge from "../basics/Badge";
import Card from "../basics/Card";
import ProgressBar from "../basics/ProgressBar";
import { useGoalProgress } from "./useGoalProgress";

function Details({ goal, showsOwner }) {
  const today = useSelector(selectToday);
  const usersById = useSelector(selectUsersById);
  const details = dotted(
    dayRangeText(goal.startDate, goal.endDate, today),
    goal.repeat && goal.endDate >= today && `repeats ${REPEAT_LABELS[goal.repeat].toLowerCase()}`,
    !showsOwner && goal.createdBy !== goal.ownerId && `set by ${usersById[goal.createdBy]?.name ?? "a manager"}`
  );

  return (
    <Text style={textStyles.meta}>
      {showsOwner && <Text style={styles.owner}>{usersById[goal.ownerId]?.name} · </Text>}
      {details}
    </Text>
  );
}

export default function GoalProgressCard({ goal, showsOwner, isReadOnly }) {
  const navigation = useNavigation();
  const { score, percent, elapsedPercent, status, label, tone } = useGoalProgress(goal);

  return (
    <Card onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })}>
      <View style={styles.heading}>
        <View style={styles.line}>
          <Text numberOfLines={2} style={[textStyles.cardTitle, styles.fill]}>
            {goal.title}
          </Text>
          <Badge label={label} tone={tone} />
        </View>
        <Details goal={goal} showsOwner={showsOwner} />
      </View>
      <View style={styles.line}>
        <Text style={[textStyles.strong, styles.fill]}>{score}</Text>
        <Text style={[textStyles.cardTitle, { color: tones[tone].text }]}>{percent}%</Text>
      </View>
      <ProgressBar elapsedPercent={status === "active" ? elapsedPercent : 0} percent={percent} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  owner: { fontWeight: "700", color: colors.label },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 }
});
