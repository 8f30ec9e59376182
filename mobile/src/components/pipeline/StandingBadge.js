import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectActivityTypesById } from "../../store/records/organizationSelectors";
import { isOverdue } from "../../store/tasks/dueTimes";
import { countText } from "../../utils/countText";
import { nearDayText, timeText } from "../../utils/dateText";
import Badge from "../basics/Badge";

// "Call today, 14:30", "Meeting Fri 15 Jan" or "Call overdue"
function taskBadge(task, name, today) {
  if (!task.dueAt) return { label: `${name}, no date`, tone: "neutral" };
  if (isOverdue({ ...task, status: "open" }, today)) return { label: `${name} overdue`, tone: "danger" };

  const day = localDayOf(task.dueAt);
  const dayName = nearDayText(day, today);
  const when = daysBetween(today, day) > 1 ? dayName : `${dayName.toLowerCase()}, ${timeText(task.dueAt)}`;
  return { label: `${name} ${when}`, tone: "info" };
}

export default function StandingBadge({ standing, style }) {
  const today = useSelector(selectToday);
  const typesById = useSelector(selectActivityTypesById);
  if (!standing) return null;

  const { kind, task, days } = standing;
  if (kind === "noNextStep") return <Badge label="No next step" style={style} tone="warning" />;
  if (kind === "noProduction") return <Badge label="No sale recorded" style={style} tone="warning" />;
  if (kind === "quiet") return <Badge label={`Quiet for ${countText(days, "day")}`} style={style} tone="danger" />;
  return <Badge style={style} {...taskBadge(task, typesById[task.activityTypeId]?.name ?? "Task", today)} />;
}
