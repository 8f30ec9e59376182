import { countedNoun } from "@fieldpace/rules/goals/goalText";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { REPEAT_LABELS } from "../../../constants/goalLabels";
import { selectActivityTypes, selectUsersById } from "../../../store/records/organizationSelectors";
import { selectMyId } from "../../../store/session/sessionSlice";
import RowGroup from "../../rows/RowGroup";
import ValueRow from "../../rows/ValueRow";

function whatCounts(goal, activityTypes) {
  if (goal.metric === "productionAmount") return "The amount of every sale";
  if (goal.metric === "productionCount") return "Every sale";
  return `Every ${countedNoun(goal, 1, activityTypes)}, linked or not`;
}

// The list of the records behind the actual. No task filter matches a goal for any activity.
function recordsBehind({ metric, ownerId, activityTypeId, startDate, endDate }) {
  if (metric !== "activityCount") return { route: "ProductionList", filter: { ownerId, from: startDate, to: endDate } };
  if (!activityTypeId) return null;
  return { route: "TaskResults", filter: { ownerId, activityTypeId, completedFrom: startDate, completedTo: endDate } };
}

export default function GoalFacts({ goal, isReadOnly }) {
  const navigation = useNavigation();
  const activityTypes = useSelector(selectActivityTypes);
  const usersById = useSelector(selectUsersById);
  const myId = useSelector(selectMyId);
  const nameOf = (id) => (id === myId ? "Me" : usersById[id]?.name);
  const records = recordsBehind(goal);
  const onRecords = () => navigation.navigate(records.route, { title: goal.title, filter: records.filter, isReadOnly });

  return (
    <RowGroup>
      <ValueRow label="Goal" value={goal.title} />
      <ValueRow label="Counts" onPress={records ? onRecords : undefined} value={whatCounts(goal, activityTypes)} />
      <ValueRow label="Owner" value={nameOf(goal.ownerId)} />
      {goal.createdBy !== goal.ownerId && <ValueRow label="Set by" value={nameOf(goal.createdBy)} />}
      {goal.repeat && <ValueRow label="Repeats" value={REPEAT_LABELS[goal.repeat]} />}
    </RowGroup>
  );
}
