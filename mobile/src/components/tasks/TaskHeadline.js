import { Text } from "react-native";
import { useSelector } from "react-redux";
import { TASK_STATUS_LABELS } from "../../constants/taskStatuses";
import { textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectActivityTypesById } from "../../store/records/organizationSelectors";
import { isOverdue } from "../../store/tasks/dueTimes";
import { durationText, momentText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Badge from "../basics/Badge";
import SummaryCard from "../basics/SummaryCard";

const STATUS_TONES = { open: "info", done: "success", cancelled: "neutral" };

export default function TaskHeadline({ task }) {
  const today = useSelector(selectToday);
  const type = useSelector(selectActivityTypesById)[task.activityTypeId];
  const badge = isOverdue(task, today)
    ? { label: "Overdue", tone: "danger" }
    : { label: TASK_STATUS_LABELS[task.status], tone: STATUS_TONES[task.status] };
  const duration = task.durationMin && durationText(task.durationMin);

  return (
    <SummaryCard corner={<Badge {...badge} />} tag={type?.name ?? "Task"}>
      <Text role="heading" selectable style={textStyles.summaryTitle}>
        {task.title}
      </Text>
      <Text style={textStyles.summaryStrong}>
        {task.dueAt ? dotted(momentText(task.dueAt, today), duration) : "No due date"}
      </Text>
    </SummaryCard>
  );
}
