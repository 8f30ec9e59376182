import RecordView from "../../components/feedback/RecordView";
import ProductionForm from "../../components/production/ProductionForm";
import { useRecord } from "../../hooks/useRecord";

export default function ProductionEditorScreen({ route }) {
  const { id, defaults } = route.params ?? {};
  const lookup = useRecord("production", id);
  if (!id) return <ProductionForm defaults={defaults} />;

  return (
    <RecordView isForEditing lookup={lookup} noun="sale">
      {(sale) => <ProductionForm sale={sale} />}
    </RecordView>
  );
}
