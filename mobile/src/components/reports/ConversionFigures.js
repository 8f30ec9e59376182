import { numberText } from "@fieldpace/rules/money";
import { outOfText, percentOf, shareText } from "../../utils/reportText";
import FigureBar from "./FigureBar";
import ReportCard from "./ReportCard";

export default function ConversionFigures({ conversion }) {
  return (
    <ReportCard caption="Of the prospects that reached a stage, how many moved on" title="Conversion by stage">
      {conversion.map(({ stageId, name, reached, advanced }) => (
        <FigureBar
          key={stageId}
          aria-label={`${name}: ${outOfText(advanced, reached)} moved on`}
          label={name}
          note={reached > 0 && `${numberText(advanced)}/${numberText(reached)}`}
          percent={percentOf(advanced, reached)}
          value={shareText(advanced, reached)}
        />
      ))}
    </ReportCard>
  );
}
