import { useSelector } from "react-redux";
import { selectToday } from "../store/clock/clockSlice";
import { selectOwnDayTotals } from "../store/goals/goalSelectors";
import { selectMyId } from "../store/session/sessionSlice";
import { useServerAnswer } from "./useServerAnswer";

// As useServerAnswer, with { today, dayTotals } for `data`. The user's own are counted on the phone.
export function useDayTotals(ownerId) {
  const isOwn = useSelector(selectMyId) === ownerId;
  const today = useSelector(selectToday);
  const dayTotals = useSelector((state) => (isOwn ? selectOwnDayTotals(state) : null));
  const answer = useServerAnswer(isOwn || !ownerId ? null : `/users/${ownerId}/day-totals`);

  return isOwn ? { ...answer, data: { today, dayTotals } } : answer;
}
