import { moneyText } from "@fieldpace/rules/money";
import { useSelector } from "react-redux";
import { selectCurrency } from "../../store/records/organizationSelectors";
import Button from "../basics/Button";
import Dialog from "../dialogs/Dialog";
import { salesTotal } from "./salesTotal";
import { useSaleRemoval } from "./useSaleRemoval";

export default function KeepProductionDialog({ prospect, sales, onClose }) {
  const currency = useSelector(selectCurrency);
  const removeSales = useSaleRemoval();
  const amount = moneyText(salesTotal(sales).total, currency);

  function onRemove() {
    onClose();
    removeSales(sales);
  }

  return (
    <Dialog
      message={`${prospect.prospectName} is no longer won. If you keep the ${amount} recorded, it still counts in goals and reports.`}
      onClose={onClose}
      title="Keep its production?"
    >
      <Button label="Keep production" onPress={onClose} />
      <Button label="Delete production" onPress={onRemove} variant="danger" />
    </Dialog>
  );
}
