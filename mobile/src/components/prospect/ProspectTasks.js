import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { tones } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { sortRecords } from "../../store/records/recordFilters";
import { momentText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import { OUTCOME_ICONS } from "../calls/outcomeIcons";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";
import TaskRow from "../tasks/TaskRow";
import ProspectSection from "./ProspectSection";

// What is planned, soonest first, and then what has happened, latest first.
function plannedThenPast(tasks) {
  const planned = tasks.filter((task) => task.status === "open");
  const past = tasks.filter((task) => task.status !== "open");
  return [...planned, ...sortRecords(past, "tasks", { order: "completed" })];
}

function LoggedCallRow({ task, isReadOnly }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const Icon = OUTCOME_ICONS[task.outcome];

  return (
    <MenuRow
      detail={dotted(momentText(task.completedAt, today), task.title)}
      leading={
        <View style={styles.icon}>
          <Icon color={tones.success.text} size={22} />
        </View>
      }
      onPress={() => navigation.navigate("TaskDetail", { id: task.id, isReadOnly })}
      title={OUTCOME_LABELS[task.outcome]}
    />
  );
}

export default function ProspectTasks({ prospect, list, isReadOnly }) {
  const navigation = useNavigation();
  const onAdd = () =>
    navigation.navigate("TaskEditor", { defaults: { pipelineItemId: prospect.id, ownerId: prospect.ownerId } });

  function renderTask(task) {
    if (task.outcome) return <LoggedCallRow key={task.id} isReadOnly={isReadOnly} task={task} />;
    return (
      <TaskRow
        key={task.id}
        isReadOnly={isReadOnly}
        showsOwner={task.ownerId !== prospect.ownerId}
        showsProspect={false}
        task={task}
      />
    );
  }

  return (
    <ProspectSection
      actionLabel={isReadOnly ? null : "Add task"}
      emptyText="No calls or meetings yet."
      items={plannedThenPast(list.items)}
      list={list}
      onAction={onAdd}
      title="Tasks"
    >
      {(tasks) => <RowGroup>{tasks.map(renderTask)}</RowGroup>}
    </ProspectSection>
  );
}

const styles = StyleSheet.create({
  // Lines the words up with those of the task rows.
  icon: { alignItems: "center", width: 26, marginRight: 2 }
});
