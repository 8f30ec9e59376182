import { briefMoneyText } from "@fieldpace/rules/money";
import dayjs from "dayjs";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";
import { shortDayText } from "../../utils/dateText";
import { periodText } from "../../utils/reportText";
import DropdownChip from "../basics/DropdownChip";
import ColumnChart from "../charts/ColumnChart";
import { spreadPositions } from "../charts/chartAxes";
import ReportCard from "./ReportCard";

const MEASURES = [
  { value: "activity", label: "Activities" },
  { value: "production", label: "Production" }
];
const DAYS_IN_A_WEEK = 7;
const MOST_DATE_LABELS = 5;

function labelsOf({ unit, steps }) {
  if (unit === "day" && steps.length <= DAYS_IN_A_WEEK) {
    return steps.map(({ from }, position) => ({ position, text: dayjs(from).format("ddd") }));
  }
  const textOf = (day) => (unit === "month" ? dayjs(day).format("MMM ’YY") : shortDayText(day));
  return spreadPositions(steps.length, MOST_DATE_LABELS).map((position) => ({
    position,
    text: textOf(steps[position].from)
  }));
}

export default function TrendChart({ trend }) {
  const currency = useSelector(selectCurrency);
  const [chosenMeasure, setMeasure] = useState(null);
  const measure = chosenMeasure ?? (trend.steps.some((step) => step.activity > 0) ? "activity" : "production");
  const isMoney = measure === "production";

  const best = trend.steps.reduce((leader, step) => (step[measure] > leader[measure] ? step : leader));
  const bestText = isMoney
    ? briefMoneyText(best.production, currency)
    : countText(best.activity, "activity", "activities");
  const caption = best[measure] > 0 ? `Best ${trend.unit}: ${periodText(best)}, ${bestText}` : "None in this period";

  return (
    <ReportCard
      caption={caption}
      corner={<DropdownChip onChange={setMeasure} options={MEASURES} title="Trend of" value={measure} />}
      title="Trend"
    >
      <ColumnChart
        currency={isMoney ? currency : undefined}
        labels={labelsOf(trend)}
        summary={`Chart of ${measure} by ${trend.unit}`}
        values={trend.steps.map((step) => step[measure])}
      />
    </ReportCard>
  );
}
