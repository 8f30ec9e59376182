import { useNavigation } from "@react-navigation/native";
import { useRecordList } from "../../../hooks/useRecordList";
import SectionTitle from "../../basics/SectionTitle";
import EmptySection from "../../feedback/EmptySection";
import MenuRow from "../../rows/MenuRow";
import RowGroup from "../../rows/RowGroup";
import TaskRow from "../../tasks/TaskRow";

const MOST_ROWS = 10;

export default function LinkedTasks({ goal, isReadOnly }) {
  const navigation = useNavigation();
  const filter = { ownerId: goal.ownerId, goalId: goal.id };
  const linked = useRecordList("tasks", filter);
  const open = linked.items.filter((task) => task.status === "open");
  const closedLatestFirst = linked.items.filter((task) => task.status !== "open").reverse();

  const onAdd = () =>
    navigation.navigate("TaskEditor", { defaults: { ...filter, activityTypeId: goal.activityTypeId } });
  const onSeeAll = () => navigation.navigate("TaskResults", { title: goal.title, filter, isReadOnly });

  return (
    <>
      <SectionTitle actionLabel={isReadOnly ? undefined : "Add task"} onAction={onAdd} title="Linked tasks" />
      {linked.items.length === 0 && <EmptySection list={linked} message="No task is linked to this goal." />}
      <RowGroup>
        {[...open, ...closedLatestFirst].slice(0, MOST_ROWS).map((task) => (
          <TaskRow key={task.id} isReadOnly={isReadOnly} task={task} />
        ))}
        {linked.items.length > MOST_ROWS && <MenuRow onPress={onSeeAll} title="All linked tasks" tone="accent" />}
      </RowGroup>
    </>
  );
}
