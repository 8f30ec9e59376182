import { daysBetween } from "@fieldpace/rules/days";
import { goalValueText, todaysNumberText } from "@fieldpace/rules/goals/goalText";
import Flame from "lucide-react-native/icons/flame";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, textStyles } from "../../constants/theme";
import { selectActivityTypes, selectCurrency } from "../../store/records/organizationSelectors";
import { longDayText, shortDayText, weekdayText } from "../../utils/dateText";
import SummaryCard from "../basics/SummaryCard";
import TallyButtons from "./TallyButtons";

function deadlineText(day, today) {
  if (day === today) return "the end of the day";
  return daysBetween(today, day) < 7 ? weekdayText(day) : shortDayText(day, today);
}

// The most pressing goal that still needs something today leads, and hands over to the next once its number is met.
function headlineFor(trackedGoals, { today, isReadOnly, activityTypes, currency }) {
  const next = trackedGoals.find(({ stillToday }) => stillToday > 0);
  if (next) {
    const { goal, stillToday, finishBy } = next;
    return {
      title: todaysNumberText(goal, stillToday, { activityTypes, currency }),
      note: `to finish ${goalValueText(goal, goal.target, currency)} by ${deadlineText(finishBy, today)}`
    };
  }
  if (trackedGoals.some(({ status }) => status !== "achieved")) {
    return { title: "Today's numbers are met", note: "Anything more lightens the days ahead" };
  }
  if (trackedGoals.length > 0) return { title: "Every goal is reached", note: "Anything more still counts" };
  if (isReadOnly) return { title: "No number for today", note: "A running goal gives each day its number" };
  return { title: "Keep score as you go", note: "Tap to log one, or hold to log several" };
}

function Streak({ days }) {
  const hasStreak = days > 0;

  return (
    <View style={styles.streak}>
      <Flame color={hasStreak ? colors.brightGreen : colors.onDarkMuted} size={16} />
      <Text style={hasStreak ? textStyles.summaryStrong : textStyles.summaryMeta}>
        {hasStreak ? `${days}-day streak` : "No streak yet"}
      </Text>
    </View>
  );
}

export default function TodayCard({ trackedGoals, streak, today, isReadOnly }) {
  const activityTypes = useSelector(selectActivityTypes);
  const currency = useSelector(selectCurrency);
  const { title, note } = headlineFor(trackedGoals, { today, isReadOnly, activityTypes, currency });

  return (
    <SummaryCard corner={<Streak days={streak} />} tag={longDayText(today)}>
      <View accessible style={styles.headline}>
        <Text numberOfLines={3} style={textStyles.summaryTitle}>
          {title}
        </Text>
        <Text style={textStyles.summaryMeta}>{note}</Text>
      </View>
      {!isReadOnly && <TallyButtons goals={trackedGoals.map(({ goal }) => goal)} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: "row", alignItems: "center", gap: 4 },
  headline: { gap: 2 }
});
