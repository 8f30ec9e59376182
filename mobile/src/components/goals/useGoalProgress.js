import { goalScoreText, STANDING_LABELS } from "@fieldpace/rules/goals/goalText";
import { goalProgress } from "@fieldpace/rules/goals/progress";
import { useSelector } from "react-redux";
import { STANDING_TONES } from "../../constants/goalLabels";
import { selectToday } from "../../store/clock/clockSlice";
import { selectOwnGoalActual } from "../../store/goals/goalSelectors";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";

// The user's own goals are counted on the phone. Anyone else's come with their actual, once the server has them.
export function useGoalProgress(goal) {
  const isOwn = useSelector(selectMyId) === goal.ownerId;
  const actual = useSelector((state) => (isOwn ? selectOwnGoalActual(state, goal) : (goal.actual ?? 0)));
  const today = useSelector(selectToday);
  const currency = useSelector(selectCurrency);

  // An owner further west can still be on the goal's last day.
  const isStillLastDay = !isOwn && goal.status === "active" && today > goal.endDate;
  const progress = goalProgress(goal, actual, isStillLastDay ? goal.endDate : today);

  return {
    ...progress,
    score: goalScoreText(goal, actual, currency),
    label: STANDING_LABELS[progress.standing],
    tone: STANDING_TONES[progress.standing]
  };
}
