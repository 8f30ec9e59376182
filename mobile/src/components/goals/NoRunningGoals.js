import { useNavigation } from "@react-navigation/native";
import Target from "lucide-react-native/icons/target";
import { useSelector } from "react-redux";
import { selectOverseenAgents } from "../../store/accounts/memberSelectors";
import { selectOwnRecords } from "../../store/records/recordSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import EmptyState from "../feedback/EmptyState";

// Without an `ownerId`, it stands for the whole team.
export default function NoRunningGoals({ ownerId, isReadOnly, icon = Target }) {
  const navigation = useNavigation();
  const agents = useSelector(selectOverseenAgents);
  const ownerIds = ownerId ? [ownerId] : agents.map((agent) => agent.id);
  const isFirst = useSelector(
    (state) => ownerId === selectMyId(state) && selectOwnRecords(state, "goals").length === 0
  );
  if (isReadOnly) return <EmptyState icon={icon} title="No goal is running" tone="neutral" />;

  return (
    <EmptyState
      actionLabel={isFirst ? "Create your first goal" : "Set a goal"}
      icon={icon}
      message="Set a target, and Fieldpace works out what each day needs."
      onAction={() => navigation.navigate("GoalEditor", { defaults: { ownerIds } })}
      title={isFirst ? "Start with a goal" : "No goal is running"}
    />
  );
}
