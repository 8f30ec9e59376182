import { moneyText } from "@fieldpace/rules/money";
import { productionForm } from "@fieldpace/rules/validation/pipeline";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { useEditor } from "../../hooks/useEditor";
import { selectToday } from "../../store/clock/clockSlice";
import { expectedSale } from "../../store/pipeline/sales";
import { recordWin } from "../../store/pipeline/saleThunks";
import { selectCurrency } from "../../store/records/organizationSelectors";
import FormDialog from "../dialogs/FormDialog";
import { showToast } from "../feedback/toasts";
import SaleFields from "./SaleFields";

export default function WinDialog({ prospect, onClose }) {
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);

  const form = useEditor({
    schema: productionForm(currency).pick({ amount: true, productType: true, date: true }),
    defaultValues: { ...expectedSale(prospect, currency), date: today },
    onSave: (values) => dispatch(recordWin(prospect, values)),
    onSaved(sale) {
      onClose();
      haptics.success();
      showToast(`Sale of ${moneyText(sale.amount, currency)} recorded`);
    }
  });

  return (
    <FormDialog
      closeLabel="Not now"
      form={form}
      message={prospect.prospectName}
      onClose={onClose}
      saveLabel="Record production"
      title="Won! Record the sale?"
    >
      <SaleFields form={form} />
    </FormDialog>
  );
}
