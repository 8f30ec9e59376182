import { moneyText } from "@fieldpace/rules/money";
import { useDispatch, useSelector } from "react-redux";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { salesTotal } from "../../store/pipeline/sales";
import { removeWin } from "../../store/pipeline/saleThunks";
import { selectCurrency } from "../../store/records/organizationSelectors";
import Button from "../basics/Button";
import Dialog from "../dialogs/Dialog";

// Of sales that could not be read, only the win can be deleted, since its id follows from the prospect's.
export default function KeepProductionDialog({ prospect, sales: { items, hasUnread }, onClose }) {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  const deleteWithUndo = useDeleteWithUndo("production");
  const amount = hasUnread ? "production" : moneyText(salesTotal(items).total, currency);

  function onRemove() {
    onClose();
    if (hasUnread) dispatch(removeWin(prospect));
    else deleteWithUndo(items, items.length === 1 ? "Sale deleted" : `${items.length} sales deleted`);
  }

  return (
    <Dialog
      message={`${prospect.prospectName} is no longer won. If you keep the ${amount} recorded, it still counts in goals and reports.`}
      onClose={onClose}
      title="Keep its production?"
    >
      <Button label="Keep production" onPress={onClose} />
      <Button label={hasUnread ? "Delete the winning sale" : "Delete production"} onPress={onRemove} variant="danger" />
    </Dialog>
  );
}
