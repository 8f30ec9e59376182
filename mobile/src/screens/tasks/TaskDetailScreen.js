import { canEditTask, taskAccess } from "@fieldpace/rules/access";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Lock from "lucide-react-native/icons/lock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useSelector } from "react-redux";
import Button from "../../components/basics/Button";
import CalendarNotice from "../../components/calendar/CalendarNotice";
import Notice from "../../components/feedback/Notice";
import RecordView from "../../components/feedback/RecordView";
import SavedCopyNote from "../../components/feedback/SavedCopyNote";
import Columns from "../../components/layout/Columns";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import NotesCard from "../../components/records/NotesCard";
import RecordActions from "../../components/records/RecordActions";
import MenuRow from "../../components/rows/MenuRow";
import TaskFacts from "../../components/tasks/TaskFacts";
import TaskHeadline from "../../components/tasks/TaskHeadline";
import { useTaskActions } from "../../components/tasks/useTaskActions";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useRecord } from "../../hooks/useRecord";
import { useRefresh } from "../../hooks/useRefresh";
import { selectViewer } from "../../store/records/organizationSelectors";

const WHAT_IS_HIDDEN = {
  creator: "You set this task. Its notes, goal and prospect are private to its owner.",
  colleague: "This is a colleague's task. Its details are private, and you cannot change it."
};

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

function TaskDetail({ task, isReadOnly }) {
  const navigation = useNavigation();
  const { setStatus } = useTaskActions();
  const deleteWithUndo = useDeleteWithUndo("tasks");
  const viewer = useSelector(selectViewer);
  const access = taskAccess(viewer, task);
  const canEdit = !isReadOnly && canEditTask(viewer, task);
  // A tally records what happened. It can be deleted, but there is nothing in it to plan or reopen.
  const canPlan = canEdit && !task.isTally;
  const onDelete = () => deleteWithUndo([task], "Task deleted");

  return (
    <>
      {canPlan && <HeaderAction label="Edit" onPress={() => navigation.navigate("TaskEditor", { id: task.id })} />}
      <TaskHeadline task={task} />
      {canPlan && <MainActions task={task} />}
      <CalendarNotice task={task} />
      <TaskFacts isReadOnly={isReadOnly} task={task} />
      {access === "full" && <NotesCard notes={task.notes} />}
      {access in WHAT_IS_HIDDEN && <Notice icon={Lock} message={WHAT_IS_HIDDEN[access]} tone="neutral" />}
      <RecordActions
        collection="tasks"
        id={task.id}
        onDelete={canEdit ? onDelete : null}
        showsHistory={access === "full"}
      >
        {canEdit && task.status === "open" && (
          <MenuRow icon={CircleSlash} isAction onPress={() => setStatus(task, "cancelled")} title="Cancel task" />
        )}
      </RecordActions>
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
