import RecordView from "../../components/feedback/RecordView";
import GoalForm from "../../components/goals/editor/GoalForm";
import { useRecord } from "../../hooks/useRecord";

export default function GoalEditorScreen({ route }) {
  const { id, defaults } = route.params ?? {};
  const lookup = useRecord("goals", id);
  if (!id) return <GoalForm ownerIds={defaults?.ownerIds} />;

  return (
    <RecordView isForEditing lookup={lookup} noun="goal">
      {(goal) => <GoalForm goal={goal} />}
    </RecordView>
  );
}
