import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { useRecord } from "../../hooks/useRecord";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { nearDayText } from "../../utils/dateText";
import RowGroup from "../rows/RowGroup";
import ValueRow from "../rows/ValueRow";

// A row for each fact that the task has and the user may see.
export default function TaskFacts({ task, isReadOnly }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const myId = useSelector(selectMyId);
  const users = useSelector(selectUsersById);
  const { record: goal } = useRecord("goals", task.goalId);
  const { record: prospect } = useRecord("pipelineItems", task.pipelineItemId);

  const nameOf = (userId) => (userId === myId ? "Me" : (users[userId]?.name ?? "A colleague"));
  const isAssigned = Boolean(task.createdBy) && task.createdBy !== task.ownerId;

  return (
    <RowGroup>
      <ValueRow label="Owner" value={nameOf(task.ownerId)} />
      {isAssigned && <ValueRow label="Created by" value={nameOf(task.createdBy)} />}
      {task.completedOn && <ValueRow label="Completed" value={nearDayText(task.completedOn, today)} />}
      {task.outcome && <ValueRow label="Outcome" value={OUTCOME_LABELS[task.outcome]} />}
      {goal && (
        <ValueRow
          label="Goal"
          onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })}
          value={goal.title}
        />
      )}
      {prospect && (
        <ValueRow
          label="Prospect"
          onPress={() => navigation.navigate("ProspectDetail", { id: prospect.id, isReadOnly })}
          value={prospect.prospectName}
        />
      )}
    </RowGroup>
  );
}
