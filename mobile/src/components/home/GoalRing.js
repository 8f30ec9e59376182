import { dayShareText, goalScoreText, STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";
import { textStyles, tones } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";
import Touchable from "../basics/Touchable";
import ProgressRing from "../charts/ProgressRing";
import { STANDING_TONES } from "../goals/standingTones";

const WIDEST = 150;

function todayNote({ goal, status, stillToday }, currency) {
  if (status === "achieved") return "Achieved";
  return stillToday > 0 ? `${dayShareText(goal, stillToday, currency)} more today` : "Done for today";
}

export default function GoalRing({ tracked, isReadOnly }) {
  const navigation = useNavigation();
  const currency = useSelector(selectCurrency);
  const { fontScale } = useWindowDimensions();
  const { goal, actual, percent, elapsedPercent, standing } = tracked;
  const tone = STANDING_TONES[standing];

  return (
    <Touchable
      aria-valuetext={STANDING_LABELS[standing]}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })}
      style={[styles.cell, { maxWidth: WIDEST * fontScale }]}
    >
      <ProgressRing elapsedPercent={elapsedPercent} percent={percent} tone={tone} />
      <Text numberOfLines={1} style={[textStyles.strong, styles.title]}>
        {goal.title}
      </Text>
      <Text style={[textStyles.meta, styles.line]}>{goalScoreText(goal, actual, currency)}</Text>
      <Text style={[textStyles.meta, styles.line]}>{elapsedPercent}% of time</Text>
      <Text style={[textStyles.meta, styles.line, styles.today, { color: tones[tone].text }]}>
        {todayNote(tracked, currency)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", gap: 1, minWidth: 100, paddingHorizontal: 4 },
  title: { maxWidth: "100%", marginTop: 4, textAlign: "center" },
  line: { maxWidth: "100%", textAlign: "center" },
  today: { fontWeight: "700" }
});
