import { amountText, moneyText } from "@fieldpace/rules/money";
import { isWinProduction } from "@fieldpace/rules/pipeline/win";
import { PRODUCTION_DEFAULTS, productionForm } from "@fieldpace/rules/validation/pipeline";
import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useEditor } from "../../hooks/useEditor";
import { useRecord } from "../../hooks/useRecord";
import { selectToday } from "../../store/clock/clockSlice";
import { addRecord, editRecord } from "../../store/edits/editThunks";
import { expectedSale } from "../../store/pipeline/sales";
import { recordWin } from "../../store/pipeline/saleThunks";
import { selectCurrency, selectStagesById } from "../../store/records/organizationSelectors";
import { selectOwnerOfNewRecord } from "../../store/records/ownerSelectors";
import { showToast } from "../feedback/toasts";
import OwnerField from "../forms/OwnerField";
import FormPage from "../layout/FormPage";
import ProspectPickerRow from "../pipeline/ProspectPickerRow";
import { useProspectSales } from "../prospect/useProspectRecords";
import RecordActions from "../records/RecordActions";
import RowGroup from "../rows/RowGroup";
import ValueRow from "../rows/ValueRow";
import SaleFields from "./SaleFields";

// True when the prospect is won and is known to have no sale. Its first sale is then its win, however it is entered.
function useAwaitsWin(prospect) {
  const isWon = useSelector(selectStagesById)[prospect?.stageId]?.kind === "won";
  const sales = useProspectSales(isWon ? prospect : null);
  return isWon && sales.isRead && !sales.isRecorded;
}

// Edits `sale`, or without one records a sale that starts from `defaults`.
export default function ProductionForm({ sale, defaults }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const defaultOwnerId = useSelector((state) => selectOwnerOfNewRecord(state, defaults?.ownerId));
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);
  const deleteWithUndo = useDeleteWithUndo("production");

  const blank = {
    ...PRODUCTION_DEFAULTS,
    date: today,
    ...defaults,
    ownerId: defaultOwnerId,
    amount: ""
  };
  const form = useEditor({
    schema: productionForm(currency),
    defaultValues: sale ? { ...sale, amount: amountText(sale.amount, currency) } : blank,
    onSave: (values) => dispatch(saveSale(values)),
    onSaved({ amount }) {
      navigation.goBack();
      showToast(sale ? "Sale saved" : `Sale of ${moneyText(amount, currency)} recorded`);
    }
  });
  const [ownerId, pipelineItemId] = form.watch(["ownerId", "pipelineItemId"]);
  const { record: prospect } = useRecord("pipelineItems", pipelineItemId);
  const awaitsWin = useAwaitsWin(prospect);
  const isLinkFixed = Boolean(sale) && isWinProduction(sale);

  function saveSale(values) {
    if (sale) return editRecord("production", sale, values);
    return awaitsWin ? recordWin(prospect, values) : addRecord("production", values);
  }

  // A new sale is linked only to a prospect of its owner's.
  function onChangeOwner(newOwnerId) {
    if (!sale && newOwnerId !== ownerId) form.change("pipelineItemId", null);
  }

  function fillBlanksFrom(chosen) {
    if (!chosen) return;
    for (const [name, value] of Object.entries(expectedSale(chosen, currency))) {
      if (form.getValues(name) === "") form.change(name, value);
    }
  }

  function onDelete() {
    // Nothing is left to ask about discarding.
    form.reset(form.getValues());
    return deleteWithUndo([sale], "Sale deleted");
  }

  return (
    <FormPage form={form} saveLabel="Save sale">
      <SaleFields autoFocus={!sale} form={form} />
      <RowGroup>
        <OwnerField form={form} onChange={onChangeOwner} />
        {isLinkFixed && prospect && <ValueRow label="Prospect" value={prospect.prospectName} />}
        {!isLinkFixed && <ProspectPickerRow form={form} onChoose={fillBlanksFrom} ownerId={ownerId} />}
      </RowGroup>
      {sale && <RecordActions collection="production" id={sale.id} onDelete={onDelete} />}
    </FormPage>
  );
}
