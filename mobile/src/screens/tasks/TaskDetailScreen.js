import { canEditTask, taskAccess } from "@fieldpace/rules/access";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Lock from "lucide-react-native/icons/lock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import Badge from "../../components/basics/Badge";
import Button from "../../components/basics/Button";
import Card from "../../components/basics/Card";
import SummaryCard from "../../components/basics/SummaryCard";
import CalendarNotice from "../../components/calendar/CalendarNotice";
import Notice from "../../components/feedback/Notice";
import RecordView from "../../components/feedback/RecordView";
import SavedCopyNote from "../../components/feedback/SavedCopyNote";
import Columns from "../../components/layout/Columns";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import TaskFacts from "../../components/tasks/TaskFacts";
import { isOverdue, TASK_STATUS_LABELS } from "../../components/tasks/taskText";
import { useTaskActions } from "../../components/tasks/useTaskActions";
import { textStyles } from "../../constants/theme";
import { useRecord } from "../../hooks/useRecord";
import { useRefresh } from "../../hooks/useRefresh";
import { selectToday } from "../../store/clock/clockSlice";
import { selectActivityTypesById, selectViewer } from "../../store/records/organizationSelectors";
import { durationText, momentText } from "../../utils/dateText";

const STATUS_TONES = { open: "info", done: "success", cancelled: "neutral" };

const WHAT_IS_HIDDEN = {
  creator: "You set this task. Its notes, goal and prospect are private to its owner.",
  colleague: "This is a colleague's task. Its details are private, and you cannot change it."
};

function TaskHeadline({ task }) {
  const today = useSelector(selectToday);
  const type = useSelector(selectActivityTypesById)[task.activityTypeId];
  const badge = isOverdue(task, today)
    ? { label: "Overdue", tone: "danger" }
    : { label: TASK_STATUS_LABELS[task.status], tone: STATUS_TONES[task.status] };
  const duration = task.durationMin ? ` · ${durationText(task.durationMin)}` : "";

  return (
    <SummaryCard corner={<Badge {...badge} />} tag={type?.name ?? "Task"}>
      <Text role="heading" selectable style={textStyles.summaryTitle}>
        {task.title}
      </Text>
      <Text style={textStyles.summaryStrong}>
        {task.dueAt ? momentText(task.dueAt, today) + duration : "No due date"}
      </Text>
    </SummaryCard>
  );
}

function MainActions({ task }) {
  const { setStatus, askWhereToMove } = useTaskActions();
  if (task.status !== "open")
    return <Button icon={RotateCcw} label="Reopen" onPress={() => setStatus(task, "open")} variant="secondary" />;

  return (
    <Columns minWidth={130}>
      <Button icon={Check} label="Complete" onPress={() => setStatus(task, "done")} />
      <Button icon={CalendarDays} label="Move to…" onPress={() => askWhereToMove(task)} variant="secondary" />
    </Columns>
  );
}

function OtherActions({ task, canEdit, seesHistory }) {
  const navigation = useNavigation();
  const { setStatus, remove } = useTaskActions();

  async function onDelete() {
    if ((await remove(task)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup>
      {seesHistory && (
        <MenuRow
          icon={RotateCcwClock}
          onPress={() => navigation.navigate("RecordHistory", { collection: "tasks", id: task.id })}
          title="History"
        />
      )}
      {canEdit && task.status === "open" && (
        <MenuRow icon={CircleSlash} isAction onPress={() => setStatus(task, "cancelled")} title="Cancel task" />
      )}
      {canEdit && <MenuRow icon={Trash} isAction onPress={onDelete} title="Delete task" tone="danger" />}
    </RowGroup>
  );
}

function TaskDetail({ task, isReadOnly }) {
  const navigation = useNavigation();
  const viewer = useSelector(selectViewer);
  const access = taskAccess(viewer, task);
  const canEdit = !isReadOnly && canEditTask(viewer, task);
  // A tally records what happened. It can be deleted, but there is nothing in it to plan or reopen.
  const canPlan = canEdit && !task.isTally;

  return (
    <>
      {canPlan && <HeaderAction label="Edit" onPress={() => navigation.navigate("TaskEditor", { id: task.id })} />}
      <TaskHeadline task={task} />
      {canPlan && <MainActions task={task} />}
      <CalendarNotice task={task} />
      <TaskFacts isReadOnly={isReadOnly} task={task} />
      {access === "full" && task.notes ? (
        <Card title="Notes">
          <Text selectable style={textStyles.body}>
            {task.notes}
          </Text>
        </Card>
      ) : null}
      {access in WHAT_IS_HIDDEN && <Notice icon={Lock} message={WHAT_IS_HIDDEN[access]} tone="neutral" />}
      <OtherActions canEdit={canEdit} seesHistory={access === "full"} task={task} />
    </>
  );
}

export default function TaskDetailScreen({ route }) {
  const { id, isReadOnly } = route.params;
  const lookup = useRecord("tasks", id);

  return (
    <ScrollPage {...useRefresh(lookup.refresh)}>
      <SavedCopyNote source={lookup} />
      <RecordView lookup={lookup} noun="task">
        {(task) => <TaskDetail isReadOnly={isReadOnly} task={task} />}
      </RecordView>
    </ScrollPage>
  );
}
