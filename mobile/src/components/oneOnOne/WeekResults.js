import { briefMoneyText } from "@fieldpace/rules/money";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";
import { callCountsText, NO_FIGURE } from "../../utils/reportText";
import Card from "../basics/Card";
import FigureTile, { tileWidthFor } from "../basics/FigureTile";
import Columns from "../layout/Columns";
import GoalResults from "../reports/GoalResults";

// One week's ratio is noisy, so only a wide gap from the team's is marked.
const WIDE_GAP = 1.5;

function ratioTone({ own, team }) {
  if (!own || !team) return undefined;
  if (own >= team * WIDE_GAP) return "danger";
  return own * WIDE_GAP <= team ? "success" : undefined;
}

export default function WeekResults({ goals, sheet: { calls, callsPerMeeting, production } }) {
  const currency = useSelector(selectCurrency);
  const totalText = briefMoneyText(production.total, currency);

  return (
    <Card>
      <GoalResults goals={goals} isReadOnly />
      <Columns minWidth={Math.max(120, tileWidthFor(totalText))}>
        <FigureTile
          label="Calls per meeting"
          note={callsPerMeeting.team !== null && `team ${callsPerMeeting.team}`}
          tone={ratioTone(callsPerMeeting)}
          value={callsPerMeeting.own ?? NO_FIGURE}
        />
        <FigureTile
          label="Production"
          note={production.count > 0 && countText(production.count, "sale")}
          value={totalText}
        />
      </Columns>
      <Text style={textStyles.meta}>{callCountsText(calls)}</Text>
    </Card>
  );
}
