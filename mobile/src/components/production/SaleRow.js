import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { selectRecord } from "../../store/records/recordSelectors";
import { shortDayText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Card from "../basics/Card";
import AmountLine from "../rows/AmountLine";

export default function SaleRow({ sale, isReadOnly, showsOwner, showsProspect = true }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const ownerName = useSelector((state) => showsOwner && selectUsersById(state)[sale.ownerId]?.name);
  const heldName = useSelector((state) => selectRecord(state, "pipelineItems", sale.pipelineItemId)?.prospectName);
  const [title = "Sale", product] = [showsProspect && (heldName ?? sale.prospectName), sale.productType].filter(
    Boolean
  );

  return (
    <Card onPress={isReadOnly ? undefined : () => navigation.navigate("ProductionEditor", { id: sale.id })}>
      <AmountLine
        amount={sale.amount}
        detail={dotted(shortDayText(sale.date, today), product, ownerName)}
        title={title}
      />
    </Card>
  );
}
