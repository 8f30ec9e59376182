import Trophy from "lucide-react-native/icons/trophy";
import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { useStore } from "react-redux";
import { colors, radii, textStyles } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { onGoalReached } from "../../store/goals/onGoalReached";
import Confetti from "./Confetti";
import { useGoalProgress } from "./useGoalProgress";

const SHOWN_MS = 2600;

// Reanimated skips a layout animation by itself when motion is reduced.
const POP_IN = ZoomIn.duration(200);

function Congratulation({ goal }) {
  const { score } = useGoalProgress(goal);

  return (
    <View style={styles.layer}>
      <Confetti />
      <Animated.View entering={POP_IN} style={styles.card}>
        <Trophy color={colors.brightGreen} size={40} />
        <Text style={[textStyles.summaryTitle, styles.centred]}>Goal reached</Text>
        <Text numberOfLines={3} style={[textStyles.summaryStrong, styles.centred]}>
          {goal.title} · {score}
        </Text>
      </Animated.View>
    </View>
  );
}

// Shows for a moment over whichever screen reached a goal. Taps pass through it, so it never holds up the next call.
export default function GoalCelebration() {
  const store = useStore();
  const { haptics } = useDevice();
  const [goal, setGoal] = useState(null);

  useEffect(() => onGoalReached(store, setGoal), [store]);

  useEffect(() => {
    if (!goal) return undefined;

    haptics.success();
    AccessibilityInfo.announceForAccessibility(`Goal reached: ${goal.title}`);
    const timer = setTimeout(() => setGoal(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [goal, haptics]);

  return goal && <Congratulation key={goal.id} goal={goal} />;
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none"
  },
  card: {
    alignItems: "center",
    gap: 6,
    width: 230,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.brightGreen,
    borderRadius: radii.summary,
    backgroundColor: colors.darkTile,
    boxShadow: `0 10px 30px ${colors.shadow}`
  },
  centred: { textAlign: "center" }
});
