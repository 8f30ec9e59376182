import { dayShareText, goalScoreText, goalValueText, STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";
import { STANDING_TONES } from "../../constants/goalLabels";
import { textStyles, tones } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";
import Touchable from "../basics/Touchable";
import ProgressRing from "../charts/ProgressRing";

const PADDING = 3;
const DIGIT_WIDTH = 7;

function todayNote({ goal, status, stillToday }, currency) {
  if (status === "achieved") return "Achieved";
  return stillToday > 0 ? `${dayShareText(goal, stillToday, currency)} more today` : "Done for today";
}

export default function GoalRing({ tracked, leastWidth, isReadOnly }) {
  const navigation = useNavigation();
  const currency = useSelector(selectCurrency);
  const { fontScale } = useWindowDimensions();
  const { goal, actual, percent, elapsedPercent, standing } = tracked;
  const tone = STANDING_TONES[standing];
  // The score may take two lines, but no amount breaks in the middle.
  const digits = Math.max(...[actual, goal.target].map((value) => goalValueText(goal, value, currency).length));
  const width = fontScale * Math.max(leastWidth, DIGIT_WIDTH * digits + 2 * PADDING);

  return (
    <Touchable
      aria-valuetext={STANDING_LABELS[standing]}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })}
      style={[styles.cell, { width, minWidth: leastWidth }]}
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
  cell: { flexGrow: 1, alignItems: "center", gap: 1, paddingHorizontal: PADDING },
  title: { maxWidth: "100%", marginTop: 4, textAlign: "center" },
  line: { maxWidth: "100%", textAlign: "center" },
  today: { fontWeight: "700" }
});
