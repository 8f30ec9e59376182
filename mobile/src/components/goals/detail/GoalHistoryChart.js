import { addDays, daysBetween } from "@fieldpace/rules/days";
import { goalHistory } from "@fieldpace/rules/goals/actual";
import { goalValueText } from "@fieldpace/rules/goals/goalText";
import dayjs from "dayjs";
import { useSelector } from "react-redux";
import { selectCurrency } from "../../../store/records/organizationSelectors";
import { spreadPositions } from "../../charts/chartAxes";
import LineChart from "../../charts/LineChart";

const DAY_AXES = [
  { upToDays: 7, most: 7, format: "ddd" },
  { upToDays: 150, most: 4, format: "D MMM" },
  { upToDays: 366, most: 4, format: "MMM" },
  { upToDays: Infinity, most: 3, format: "MMM YYYY" }
];

// Position 0 is the first morning, when nothing is done. Each day's total stands at its end.
export default function GoalHistoryChart({ goal, gains, today }) {
  const currency = useSelector(selectCurrency);
  const dayCount = daysBetween(goal.startDate, goal.endDate) + 1;
  const values = [0, ...goalHistory(goal, gains, today).map((point) => point.actual)];

  const { most, format } = DAY_AXES.find(({ upToDays }) => dayCount <= upToDays);
  const labels = spreadPositions(dayCount, most).map((index) => ({
    position: index + 1,
    text: dayjs(addDays(goal.startDate, index)).format(format)
  }));
  const actualText = goalValueText(goal, values.at(-1), currency);

  return (
    <LineChart
      currency={goal.metric === "productionAmount" ? currency : undefined}
      guide={{ value: goal.target, label: "Even pace" }}
      labels={labels}
      positionCount={dayCount + 1}
      summary={`Progress against even pace: ${actualText} by day ${values.length - 1} of ${dayCount}`}
      values={values}
    />
  );
}
