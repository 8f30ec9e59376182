import { localDayOf } from "@fieldpace/rules/days";
import { TASK_DEFAULTS } from "@fieldpace/rules/validation/task";
import { useSelector } from "react-redux";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { selectToday } from "../../store/clock/clockSlice";
import { selectActivityTypesById, selectUsersById } from "../../store/records/organizationSelectors";
import { selectRecord } from "../../store/records/recordSelectors";
import { isOverdue } from "../../store/tasks/dueTimes";
import { durationText, momentText, nearDayText, timeText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";

function dueText(task, today, headingDay) {
  const day = localDayOf(task.dueAt);
  if (day === headingDay) return timeText(task.dueAt);
  return isOverdue(task, today) ? nearDayText(day, today) : momentText(task.dueAt, today);
}

// A tally's title is its type already.
function tallyText({ completedAt, completedOn, outcome }, today, headingDay) {
  const when = completedOn === headingDay ? timeText(completedAt) : momentText(completedAt, today);
  return dotted(when, OUTCOME_LABELS[outcome]);
}

// The line under a task's title, such as "10:00 · 60 min · Meeting". The day is left out when it is `underDay`, the
// day of the heading above the row.
export function useTaskSummary(task, { underDay, showsOwner, showsProspect = true }) {
  const today = useSelector(selectToday);
  const ownerName = useSelector((state) => selectUsersById(state)[task.ownerId]?.name);
  const typeName = useSelector((state) => selectActivityTypesById(state)[task.activityTypeId]?.name);
  const prospectName = useSelector((state) => selectRecord(state, "pipelineItems", task.pipelineItemId)?.prospectName);
  const hasChosenDuration = task.dueAt && task.durationMin && task.durationMin !== TASK_DEFAULTS.durationMin;

  return dotted(
    showsOwner && ownerName,
    task.dueAt && dueText(task, today, underDay),
    hasChosenDuration && durationText(task.durationMin),
    task.isTally && task.completedAt ? tallyText(task, today, underDay) : typeName,
    showsProspect && prospectName
  );
}
