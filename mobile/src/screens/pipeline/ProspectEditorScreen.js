import RecordView from "../../components/feedback/RecordView";
import ProspectForm from "../../components/prospect/ProspectForm";
import { useRecord } from "../../hooks/useRecord";

export default function ProspectEditorScreen({ route }) {
  const { id, defaults } = route.params ?? {};
  const lookup = useRecord("pipelineItems", id);
  if (!id) return <ProspectForm defaults={defaults} />;

  return (
    <RecordView isForEditing lookup={lookup} noun="prospect">
      {(prospect) => <ProspectForm prospect={prospect} />}
    </RecordView>
  );
}
