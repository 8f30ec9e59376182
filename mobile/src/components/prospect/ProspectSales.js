import { useNavigation } from "@react-navigation/native";
import Banknote from "lucide-react-native/icons/banknote";
import { useState } from "react";
import Button from "../basics/Button";
import SaleRow from "../production/SaleRow";
import WinDialog from "../production/WinDialog";
import ProspectSection from "./ProspectSection";

// A prospect's production, or for a won prospect that has none, the button that records it.
export default function ProspectSales({ prospect, isWon, list, isReadOnly }) {
  const navigation = useNavigation();
  const [isRecording, setIsRecording] = useState(false);
  const { isRecorded } = list;
  const onAdd = () =>
    navigation.navigate("ProductionEditor", { defaults: { pipelineItemId: prospect.id, ownerId: prospect.ownerId } });

  function renderSale(sale) {
    return (
      <SaleRow
        key={sale.id}
        isReadOnly={isReadOnly}
        sale={sale}
        showsOwner={sale.ownerId !== prospect.ownerId}
        showsProspect={false}
      />
    );
  }

  return (
    <>
      {isRecorded && (
        <ProspectSection
          actionLabel={isReadOnly ? null : "Add another sale"}
          emptyText="The sale is recorded under another advisor."
          list={list}
          onAction={onAdd}
          title="Production"
        >
          {(sales) => sales.map(renderSale)}
        </ProspectSection>
      )}
      {isWon && !isRecorded && !isReadOnly && !list.isLoading && (
        <Button icon={Banknote} label="Record production" onPress={() => setIsRecording(true)} />
      )}
      {isRecording && <WinDialog onClose={() => setIsRecording(false)} prospect={prospect} />}
    </>
  );
}
