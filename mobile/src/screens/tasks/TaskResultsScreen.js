import ListChecks from "lucide-react-native/icons/list-checks";
import EmptyState from "../../components/feedback/EmptyState";
import TaskList from "../../components/tasks/TaskList";

// The tasks behind a figure on another screen.
export default function TaskResultsScreen({ route }) {
  const { filter, isReadOnly } = route.params;
  const order = filter.completedFrom || filter.completedTo ? "completed" : "due";

  return (
    <TaskList
      empty={<EmptyState icon={ListChecks} title="No tasks here" tone="neutral" />}
      filter={{ order, ...filter }}
      isReadOnly={isReadOnly}
    />
  );
}
