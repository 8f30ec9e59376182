import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useSelector } from "react-redux";
import EmptyState from "../../components/feedback/EmptyState";
import TabPage from "../../components/layout/TabPage";
import TaskFilterBar from "../../components/tasks/TaskFilterBar";
import TaskList from "../../components/tasks/TaskList";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectToday } from "../../store/clock/clockSlice";
import { selectOrganization, selectViewer } from "../../store/records/organizationSelectors";
import { taskListFilter } from "../../store/tasks/taskFilters";

const EVERY_OPEN_TASK = { status: "open", when: null };

function NoTasks({ choices, onChange, isReadOnly }) {
  const navigation = useNavigation();

  if (choices.status !== "open" || choices.when) {
    return (
      <EmptyState
        actionLabel="Show all open tasks"
        icon={ListChecks}
        message="Try another status or date."
        onAction={() => onChange({ ...choices, ...EVERY_OPEN_TASK })}
        title="No tasks match"
        tone="neutral"
      />
    );
  }
  if (isReadOnly) return <EmptyState icon={ListChecks} title="No open tasks" />;

  return (
    <EmptyState
      actionLabel="Add a task"
      icon={ListChecks}
      message="Plan the next call, meeting or follow-up."
      onAction={() => navigation.navigate("TaskEditor", { defaults: { ownerId: choices.ownerId } })}
      title="No open tasks"
    />
  );
}

export default function TasksScreen() {
  const { user, isReadOnly } = useViewedUser();
  const viewer = useSelector(selectViewer);
  const today = useSelector(selectToday);
  const { weekStart } = useSelector(selectOrganization);
  const [choices, setChoices] = useState({ ownerId: user.id, ...EVERY_OPEN_TASK });

  // The list's key starts it at the top again for each new choice.
  return (
    <TabPage title="Tasks">
      <TaskFilterBar choices={choices} offersOwners={!isReadOnly} onChange={setChoices} />
      <TaskList
        key={Object.values(choices).join()}
        empty={<NoTasks choices={choices} isReadOnly={isReadOnly} onChange={setChoices} />}
        filter={taskListFilter(choices, { viewer, today, weekStart })}
        isReadOnly={isReadOnly}
      />
    </TabPage>
  );
}
