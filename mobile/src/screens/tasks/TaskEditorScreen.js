import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import RecordView from "../../components/feedback/RecordView";
import TaskForm from "../../components/tasks/TaskForm";
import { useRecord } from "../../hooks/useRecord";
import { selectToday } from "../../store/clock/clockSlice";
import { suggestDueTime } from "../../store/tasks/dueTimes";

// A new task is for today unless told otherwise, so that it shows on Home as soon as it is saved.
function NewTask({ defaults }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [dueAt] = useState(() => dispatch(suggestDueTime(today)));

  return <TaskForm defaults={{ dueAt, ...defaults }} />;
}

export default function TaskEditorScreen({ route }) {
  const { id, defaults } = route.params ?? {};
  const lookup = useRecord("tasks", id);
  if (!id) return <NewTask defaults={defaults} />;

  return (
    <RecordView isForEditing lookup={lookup} noun="task">
      {(task) => <TaskForm task={task} />}
    </RecordView>
  );
}
