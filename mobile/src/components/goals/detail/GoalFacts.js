import { countedNoun } from "@fieldpace/rules/goals/goalText";
import { useSelector } from "react-redux";
import { selectActivityTypes, selectUsersById } from "../../../store/records/organizationSelectors";
import { selectMyId } from "../../../store/session/sessionSlice";
import RowGroup from "../../rows/RowGroup";
import ValueRow from "../../rows/ValueRow";
import { REPEAT_LABELS } from "../repeatLabels";

function whatCounts(goal, activityTypes) {
  if (goal.metric === "productionAmount") return "The amount of every sale";
  if (goal.metric === "productionCount") return "Every sale";
  return `Every ${countedNoun(goal, 1, activityTypes)}, linked or not`;
}

export default function GoalFacts({ goal }) {
  const activityTypes = useSelector(selectActivityTypes);
  const usersById = useSelector(selectUsersById);
  const myId = useSelector(selectMyId);
  const nameOf = (id) => (id === myId ? "Me" : usersById[id]?.name);

  return (
    <RowGroup>
      <ValueRow label="Goal" value={goal.title} />
      <ValueRow label="Counts" value={whatCounts(goal, activityTypes)} />
      <ValueRow label="Owner" value={nameOf(goal.ownerId)} />
      {goal.createdBy !== goal.ownerId && <ValueRow label="Set by" value={nameOf(goal.createdBy)} />}
      {goal.repeat && <ValueRow label="Repeats" value={REPEAT_LABELS[goal.repeat]} />}
    </RowGroup>
  );
}
