import { daysBetween } from "@fieldpace/rules/days";
import { goalScoreText, STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { compareNames } from "@fieldpace/rules/order";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { STANDING_TONES } from "../../constants/goalLabels";
import { textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectCurrency, selectUsersById } from "../../store/records/organizationSelectors";
import { dotted } from "../../utils/dotted";
import { periodText } from "../../utils/reportText";
import Badge from "../basics/Badge";
import Touchable from "../basics/Touchable";
import PercentBar from "../charts/PercentBar";
import FirstFew from "../layout/FirstFew";
import RowText from "../rows/RowText";

const isDormant = (goal) => goal.standing === "upcoming" || goal.standing === "archived";
const monthsLong = (goal) => Math.round(daysBetween(goal.startDate, goal.endDate) / 30);

// The latest week's goals lead, with the same goal of different agents side by side.
function compareByInterest(first, second) {
  return (
    isDormant(first) - isDormant(second) ||
    monthsLong(first) - monthsLong(second) ||
    daysBetween(first.startDate, second.startDate) ||
    compareNames(first.title, second.title)
  );
}

function GoalResult({ goal, showsOwner, isReadOnly }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const currency = useSelector(selectCurrency);
  const ownerName = useSelector((state) => showsOwner && selectUsersById(state)[goal.ownerId]?.name);
  const tone = STANDING_TONES[goal.standing];
  const dates = periodText({ from: goal.startDate, to: goal.endDate }, today);
  const detail = dotted(goalScoreText(goal, goal.actual, currency), dates);

  return (
    <Touchable onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })} style={styles.result}>
      <View style={styles.top}>
        <RowText detail={detail} numberOfLines={2} title={dotted(ownerName, goal.title)} />
        <Badge label={STANDING_LABELS[goal.standing]} tone={tone} />
      </View>
      <PercentBar elapsedPercent={goal.elapsedPercent} percent={goal.percent} tone={tone} />
    </Touchable>
  );
}

// The goals of a report or a one-on-one sheet, as rows inside a card.
export default function GoalResults({ goals, ...settings }) {
  const ordered = useMemo(() => [...goals].sort(compareByInterest), [goals]);
  if (goals.length === 0) return <Text style={textStyles.secondary}>No goals in this period</Text>;

  return (
    <FirstFew items={ordered} noun="goals">
      {(shown) => shown.map((goal) => <GoalResult key={goal.id} goal={goal} {...settings} />)}
    </FirstFew>
  );
}

const styles = StyleSheet.create({
  result: { gap: 4, paddingVertical: 2 },
  top: { flexDirection: "row", alignItems: "center", gap: 8 }
});
