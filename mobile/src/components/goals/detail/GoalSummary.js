import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../../constants/theme";
import { selectToday } from "../../../store/clock/clockSlice";
import { dayRangeText, longDayText } from "../../../utils/dateText";
import Badge from "../../basics/Badge";
import ProgressBar from "../../basics/ProgressBar";
import SummaryCard from "../../basics/SummaryCard";
import { useGoalProgress } from "../useGoalProgress";

function timeNote(goal, elapsedPercent, today) {
  if (today < goal.startDate) return `Starts on ${longDayText(goal.startDate, today)}`;
  if (elapsedPercent === 100) return `Ended on ${longDayText(goal.endDate, today)}`;
  return `${elapsedPercent}% of the time has passed`;
}

export default function GoalSummary({ goal }) {
  const today = useSelector(selectToday);
  const { score, percent, elapsedPercent, label, tone } = useGoalProgress(goal);

  return (
    <SummaryCard corner={<Badge label={label} tone={tone} />} tag={dayRangeText(goal.startDate, goal.endDate, today)}>
      <View>
        <View style={styles.score}>
          <Text style={[textStyles.summaryTotal, styles.total]}>{score}</Text>
          <Text style={textStyles.summaryStrong}>{percent}%</Text>
        </View>
        <Text style={textStyles.summaryMeta}>{timeNote(goal, elapsedPercent, today)}</Text>
      </View>
      <ProgressBar elapsedPercent={elapsedPercent} isOnDark percent={percent} tone={tone} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  total: { flexShrink: 1 }
});
