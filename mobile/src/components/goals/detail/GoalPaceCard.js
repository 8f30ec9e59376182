import { actualOf, goalGains } from "@fieldpace/rules/goals/actual";
import { dayShareText, goalValueText } from "@fieldpace/rules/goals/goalText";
import { isRunning } from "@fieldpace/rules/goals/progress";
import { todaysNumber, workdaysLeft } from "@fieldpace/rules/goals/todaysNumber";
import { numberText } from "@fieldpace/rules/money";
import { useSelector } from "react-redux";
import { selectActivityTypes, selectCurrency, selectUsersById } from "../../../store/records/organizationSelectors";
import Card from "../../basics/Card";
import FigureTile, { tileWidthFor } from "../../basics/FigureTile";
import Columns from "../../layout/Columns";
import GoalHistoryChart from "./GoalHistoryChart";

// What is still to do while a goal can be reached, and how it went once it is reached or over.
function tilesFor(goal, gains, { today, workdays, currency }) {
  const valueTile = (label, value) => ({ label, value: goalValueText(goal, value, currency) });
  const shareTile = (label, share) => ({ label, value: dayShareText(goal, share, currency), tone: "accent" });
  const workdaysTile = (label, from) => ({ label, value: numberText(workdaysLeft(goal, from, workdays)) });
  const left = goal.target - actualOf(gains);

  if (today < goal.startDate) {
    const share = todaysNumber(goal, gains, goal.startDate, workdays);
    return [shareTile("Each workday", share), workdaysTile("Workdays", goal.startDate)];
  }
  if (left > 0 && isRunning(goal, today)) {
    const stillToday = todaysNumber(goal, gains, today, workdays);
    return [valueTile("To go", left), shareTile("Still today", stillToday), workdaysTile("Workdays left", today)];
  }
  const bestDay = Math.max(0, ...Object.values(gains));
  return [valueTile(left > 0 ? "Short by" : "Over target", Math.abs(left)), valueTile("Best day", bestDay)];
}

export default function GoalPaceCard({ goal, dayTotals, today }) {
  const activityTypes = useSelector(selectActivityTypes);
  const currency = useSelector(selectCurrency);
  const workdays = useSelector(selectUsersById)[goal.ownerId]?.workdays ?? [];
  const gains = goalGains(goal, dayTotals, activityTypes);
  const tiles = tilesFor(goal, gains, { today, workdays, currency });

  return (
    <Card title="Progress">
      <GoalHistoryChart gains={gains} goal={goal} today={today} />
      <Columns minWidth={tileWidthFor(...tiles.map((tile) => tile.value))}>
        {tiles.map((tile) => (
          <FigureTile key={tile.label} {...tile} />
        ))}
      </Columns>
    </Card>
  );
}
