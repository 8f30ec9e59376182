import { numberText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";
import { countText } from "../../utils/countText";
import { dotted } from "../../utils/dotted";
import { changeText, outOfText, shareText } from "../../utils/reportText";
import FigureTile from "../basics/FigureTile";
import RankedBars from "./RankedBars";
import ReportCard from "./ReportCard";

export default function ActivityFigures({ report: { activity, tasks, previous }, onOpenTasks }) {
  const total = sumOf(activity, "count");
  const caption = dotted(countText(total, "activity", "activities"), changeText(total, previous.activity, previous));
  const rows = activity.map(({ activityTypeId, name, count }) => ({
    id: activityTypeId,
    label: name,
    size: count,
    value: numberText(count),
    onPress: () => onOpenTasks(name, { activityTypeId })
  }));

  return (
    <ReportCard caption={caption} title="Activity">
      <RankedBars rows={rows} />
      <FigureTile
        label="Tasks completed, of those due"
        note={tasks.due > 0 && shareText(tasks.completed, tasks.due)}
        value={outOfText(tasks.completed, tasks.due)}
      />
    </ReportCard>
  );
}
