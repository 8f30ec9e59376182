import { useNavigation } from "@react-navigation/native";
import Target from "lucide-react-native/icons/target";
import { useSelector } from "react-redux";
import { selectOwnRecords } from "../../store/records/recordSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import EmptyState from "../feedback/EmptyState";

export default function NoRunningGoals({ ownerId, isReadOnly }) {
  const navigation = useNavigation();
  const isFirst = useSelector(
    (state) => ownerId === selectMyId(state) && selectOwnRecords(state, "goals").length === 0
  );
  if (isReadOnly) return <EmptyState icon={Target} title="No goal is running" tone="neutral" />;

  return (
    <EmptyState
      actionLabel={isFirst ? "Create your first goal" : "Set a goal"}
      icon={Target}
      message="Set a target for calls, meetings or production, and Fieldpace works out what each day needs."
      onAction={() => navigation.navigate("GoalEditor", { defaults: { ownerId } })}
      title={isFirst ? "What are you working toward?" : "No goal is running"}
    />
  );
}
