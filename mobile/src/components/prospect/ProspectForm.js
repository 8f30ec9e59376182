import { PROSPECT_DEFAULTS, prospectForm } from "@fieldpace/rules/validation/pipeline";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { useEditor } from "../../hooks/useEditor";
import { addRecord, editRecord } from "../../store/edits/editThunks";
import { expectedSale } from "../../store/pipeline/sales";
import { selectCurrency, selectStages } from "../../store/records/organizationSelectors";
import { selectOwnerOfNewRecord } from "../../store/records/ownerSelectors";
import { offeredOptions } from "../../utils/options";
import { showToast } from "../feedback/toasts";
import ChipsField from "../forms/ChipsField";
import MoneyField from "../forms/MoneyField";
import OwnerField from "../forms/OwnerField";
import TextField from "../forms/TextField";
import FormPage from "../layout/FormPage";
import ProductTypeField from "../pipeline/ProductTypeField";
import RowGroup from "../rows/RowGroup";
import ContactPickerButton from "./ContactPickerButton";
import DuplicateNotice from "./DuplicateNotice";
import { useProspectSales } from "./useProspectRecords";
import { useStageQuestion } from "./useStageQuestion";

// Autofill would offer the user's own name and number, and autocorrect would mend the prospect's.
const AS_TYPED = { autoComplete: "off", autoCorrect: false };

// Edits `prospect`, or without one adds a prospect that starts from `defaults`.
export default function ProspectForm({ prospect, defaults }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { newId } = useDevice();
  // Known from the start, so that a prospect that has just been saved is not taken for its own duplicate.
  const [id] = useState(() => prospect?.id ?? newId());
  const ownerId = useSelector((state) => selectOwnerOfNewRecord(state, defaults?.ownerId));
  const currency = useSelector(selectCurrency);
  const stages = useSelector(selectStages);
  const sales = useProspectSales(prospect);
  const stageQuestion = useStageQuestion(sales, () => navigation.goBack());

  const stageId = stages.find((stage) => stage.kind === "open" && !stage.archived)?.id;
  const first = prospect ?? { ...PROSPECT_DEFAULTS, prospectName: "", stageId, ...defaults, ownerId };

  function onSaved(saved) {
    if (stageQuestion.ask(saved, prospect?.stageId)) return;

    navigation.goBack();
    if (prospect) showToast("Prospect saved");
    else
      showToast("Prospect added", {
        actionLabel: "Open",
        onAction: () => navigation.navigate("ProspectDetail", { id })
      });
  }

  const form = useEditor({
    schema: prospectForm(currency),
    defaultValues: { ...first, expectedValue: expectedSale(first, currency).amount },
    onSave: (values) =>
      dispatch(
        prospect ? editRecord("pipelineItems", prospect, values) : addRecord("pipelineItems", { ...values, id })
      ),
    onSaved
  });

  return (
    <FormPage form={form} saveLabel="Save prospect">
      {!prospect && <ContactPickerButton form={form} />}
      <TextField
        autoCapitalize="words"
        autoFocus={!prospect}
        form={form}
        label="Name"
        name="prospectName"
        next="phone"
        {...AS_TYPED}
      />
      <TextField form={form} inputMode="tel" label="Phone" name="phone" next="email" {...AS_TYPED} />
      <DuplicateNotice form={form} name="phone" prospectId={id} />
      <TextField
        autoCapitalize="none"
        form={form}
        inputMode="email"
        label="Email"
        name="email"
        next="company"
        {...AS_TYPED}
      />
      <DuplicateNotice form={form} name="email" prospectId={id} />
      <TextField autoCapitalize="words" form={form} label="Company" name="company" next="productType" {...AS_TYPED} />
      <ProductTypeField form={form} />
      <MoneyField form={form} label="Expected value" name="expectedValue" />
      <ChipsField form={form} label="Stage" name="stageId" options={offeredOptions(stages, first.stageId)} />
      <RowGroup>
        <OwnerField form={form} />
      </RowGroup>
      <TextField
        form={form}
        label="Notes"
        multiline
        name="notes"
        placeholder="Private to the owner, their manager and admins"
      />
      {stageQuestion.dialog}
    </FormPage>
  );
}
