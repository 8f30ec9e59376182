import { numberText } from "@fieldpace/rules/money";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { mergeTallies } from "../../store/tasks/taskLines";
import SectionTitle from "../basics/SectionTitle";
import EmptySection from "../feedback/EmptySection";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";
import TallyRow from "../tasks/TallyRow";
import TaskRow from "../tasks/TaskRow";

// A long backlog must not bury today's plan.
const MOST_OVERDUE_ROWS = 3;
const MOST_PLANNED_ROWS = 15;

// The lists come from useTodaysTasks.
export default function TodaysTasks({ overdue, planned, tallies, isReadOnly }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const open = planned.items.filter((task) => task.status === "open");
  const done = planned.items.filter((task) => task.status === "done");
  const plan = [...open, ...done];

  const rowsOf = (tasks) =>
    tasks.map((task) => <TaskRow key={task.id} isReadOnly={isReadOnly} task={task} underDay={today} />);

  function restOf(list, hiddenCount, title) {
    if (hiddenCount <= 0) return null;
    return (
      <MenuRow
        onPress={() => navigation.navigate("TaskResults", { title, filter: list.filter, isReadOnly })}
        title={`${numberText(hiddenCount)}${list.hasMore ? "+" : ""} more ${title.toLowerCase()}`}
        tone="accent"
      />
    );
  }

  return (
    <>
      <SectionTitle
        actionLabel={plan.length === 0 && !isReadOnly && "Add task"}
        note={plan.length > 0 && `${done.length} of ${plan.length} done`}
        onAction={() => navigation.navigate("TaskEditor", {})}
        title="Today's tasks"
      />
      {overdue.items.length + plan.length === 0 && (
        <EmptySection list={planned} message="Nothing is planned for today." />
      )}
      <RowGroup>
        {rowsOf(overdue.items.slice(0, MOST_OVERDUE_ROWS))}
        {restOf(overdue, overdue.items.length - MOST_OVERDUE_ROWS, "Overdue")}
        {rowsOf(plan.slice(0, MOST_PLANNED_ROWS))}
        {restOf(planned, plan.length - MOST_PLANNED_ROWS, "Due today")}
      </RowGroup>
      <RowGroup>
        {mergeTallies(tallies.items, tallies.hasMore).map((line) => (
          <TallyRow
            key={line.id}
            count={line.count}
            isPartial={line.isPartial}
            isReadOnly={isReadOnly}
            tally={line.tally}
          />
        ))}
      </RowGroup>
    </>
  );
}
