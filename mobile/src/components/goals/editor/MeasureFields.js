import { GOAL_METRICS } from "@fieldpace/rules/validation/goal";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { METRIC_LABELS } from "../../../constants/goalLabels";
import { selectActivityTypes } from "../../../store/records/organizationSelectors";
import { offeredOptions } from "../../../utils/options";
import ChipsField from "../../forms/ChipsField";
import MoneyField from "../../forms/MoneyField";
import WholeNumberField from "../../forms/WholeNumberField";
import { suggestedTitle } from "./suggestedTitle";

const METRIC_OPTIONS = GOAL_METRICS.map((metric) => ({ value: metric, label: METRIC_LABELS[metric] }));
const METRIC_HINTS = {
  activityCount: "Counts completed tasks and logged activity",
  productionAmount: "Adds up the amounts of recorded sales",
  productionCount: "Counts recorded sales, whatever their amount"
};
const ANY_TYPE = { value: null, label: "Any activity" };

export default function MeasureFields({ form }) {
  const activityTypes = useSelector(selectActivityTypes);
  const [metric, activityTypeId] = useWatch({ control: form.control, name: ["metric", "activityTypeId"] });
  const isMoney = metric === "productionAmount";
  const TargetField = isMoney ? MoneyField : WholeNumberField;

  // The title follows the choices until someone types their own.
  function suggestTitle() {
    const isSuggestion = form.getValues("title") === suggestedTitle({ metric, activityTypeId }, activityTypes);
    if (isSuggestion) form.change("title", suggestedTitle(form.getValues(), activityTypes));
  }

  function onMetric(chosen) {
    const willBeMoney = chosen === "productionAmount";
    if (willBeMoney !== isMoney) form.change("target", willBeMoney ? "" : null);
    suggestTitle();
  }

  return (
    <>
      <ChipsField
        form={form}
        hint={METRIC_HINTS[metric]}
        label="Measure"
        name="metric"
        onChange={onMetric}
        options={METRIC_OPTIONS}
      />
      {metric === "activityCount" && (
        <ChipsField
          form={form}
          label="Activity type"
          name="activityTypeId"
          onChange={suggestTitle}
          options={[...offeredOptions(activityTypes, activityTypeId), ANY_TYPE]}
        />
      )}
      <TargetField form={form} label="Target" name="target" />
    </>
  );
}
