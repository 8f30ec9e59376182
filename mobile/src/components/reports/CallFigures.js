import { numberText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { countText } from "../../utils/countText";
import FigureTile from "../basics/FigureTile";
import Columns from "../layout/Columns";
import RankedBars from "./RankedBars";
import ReportCard from "./ReportCard";

export default function CallFigures({ calls, onOpenTasks }) {
  const withoutOutcome = calls.dials - sumOf(calls.outcomes, "count");
  const rows = calls.outcomes.map(({ outcome, count }) => ({
    id: outcome,
    label: OUTCOME_LABELS[outcome],
    size: count,
    value: numberText(count),
    onPress: () => onOpenTasks(OUTCOME_LABELS[outcome], { outcome })
  }));

  return (
    <ReportCard
      caption={withoutOutcome > 0 && `${countText(withoutOutcome, "dial")} logged without an outcome`}
      title="From dial to meeting"
    >
      <Columns minWidth={102}>
        <FigureTile label="Dials" value={numberText(calls.dials)} />
        <FigureTile label="Conversations" value={numberText(calls.conversations)} />
        <FigureTile label="Bookings" value={numberText(calls.bookings)} />
      </Columns>
      <RankedBars rows={rows.filter((row) => row.size > 0)} />
    </ReportCard>
  );
}
