import { useSelector } from "react-redux";
import { useRecord } from "../../hooks/useRecord";
import { selectToday } from "../../store/clock/clockSlice";
import {
  selectActivityTypesById,
  selectCurrency,
  selectStagesById,
  selectUsersById
} from "../../store/records/organizationSelectors";
import { recordLabel } from "../../utils/recordLabel";
import { valueText } from "./fieldText";

const LINKED_COLLECTIONS = { goalId: "goals", pipelineItemId: "pipelineItems" };

function LinkedName({ collection, id }) {
  const { record, isLoading } = useRecord(collection, id);
  if (record) return recordLabel(record);
  return isLoading ? "…" : "Not available";
}

// One field of `values` in plain words, to go inside a Text.
export default function FieldValue({ field, values }) {
  const known = {
    usersById: useSelector(selectUsersById),
    stagesById: useSelector(selectStagesById),
    activityTypesById: useSelector(selectActivityTypesById),
    currency: useSelector(selectCurrency),
    today: useSelector(selectToday),
    metric: values.metric
  };
  const value = values[field];

  if (value && field in LINKED_COLLECTIONS) return <LinkedName collection={LINKED_COLLECTIONS[field]} id={value} />;
  return valueText(field, value, known);
}
