import { amountText } from "@fieldpace/rules/money";
import { periodAround } from "@fieldpace/rules/periods";
import { GOAL_DEFAULTS, GOAL_SCHEDULE_FIELDS, goalFormSchema } from "@fieldpace/rules/validation/goal";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { useEditor } from "../../../hooks/useEditor";
import { selectToday } from "../../../store/clock/clockSlice";
import { addRecords, editRecord } from "../../../store/edits/editThunks";
import { selectActivityTypes, selectOrganization, selectViewer } from "../../../store/records/organizationSelectors";
import { showToast } from "../../feedback/toasts";
import ChipsField from "../../forms/ChipsField";
import OwnerField from "../../forms/OwnerField";
import TextField from "../../forms/TextField";
import FormPage from "../../layout/FormPage";
import RowGroup from "../../rows/RowGroup";
import MeasureFields from "./MeasureFields";
import OwnersField from "./OwnersField";
import PeriodFields from "./PeriodFields";
import { suggestedTitle } from "./suggestedTitle";

function newValues(owners, activityTypes, week) {
  const measure = { metric: "activityCount", activityTypeId: activityTypes.find((type) => !type.archived)?.id ?? null };
  const title = suggestedTitle(measure, activityTypes);
  return {
    ...GOAL_DEFAULTS,
    ...measure,
    title,
    target: null,
    startDate: week.from,
    endDate: week.to,
    owners
  };
}

function valuesOf(goal, currency) {
  const target = goal.metric === "productionAmount" ? amountText(goal.target, currency) : goal.target;
  return { ...goal, target, owners: goal.ownerId };
}

// A new schedule starts the series afresh from this period, so then there is nothing to choose.
function ReachField({ form, goal }) {
  const schedule = useWatch({ control: form.control, name: GOAL_SCHEDULE_FIELDS });
  if (GOAL_SCHEDULE_FIELDS.some((field, index) => schedule[index] !== goal[field])) return null;

  const options = [
    { value: false, label: `This and following ${goal.repeat}s` },
    { value: true, label: `Only this ${goal.repeat}` }
  ];
  return <ChipsField form={form} label="Changes apply to" name="isException" options={options} />;
}

// Edits `goal`, or without one sets a new goal for one person or several.
export default function GoalForm({ goal, ownerIds }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const viewer = useSelector(selectViewer);
  const today = useSelector(selectToday);
  const activityTypes = useSelector(selectActivityTypes);
  const { currency, weekStart } = useSelector(selectOrganization);
  const choosesOwner = viewer.overseenIds.length > 0;
  const isPastPeriod = Boolean(goal?.seriesId) && goal.endDate < today;

  function onSave({ owners, ...fields }) {
    if (goal) return dispatch(editRecord("goals", goal, { ...fields, ownerId: owners }));
    return dispatch(
      addRecords(
        "goals",
        owners.map((id) => ({ ...fields, ownerId: id }))
      )
    );
  }

  function onSaved(saved) {
    if (!goal) showToast(saved.length > 1 ? `Goal set for ${saved.length} people` : "Goal set");
    navigation.goBack();
  }

  const defaultValues = goal
    ? valuesOf(goal, currency)
    : newValues(ownerIds ?? [viewer.id], activityTypes, periodAround(today, "week", weekStart));
  const form = useEditor({ schema: goalFormSchema(currency), defaultValues, onSave, onSaved });

  return (
    <FormPage form={form} saveLabel="Save goal">
      {goal?.repeat && !isPastPeriod && <ReachField form={form} goal={goal} />}
      {choosesOwner && !goal && <OwnersField form={form} />}
      <TextField form={form} label="Title" name="title" />
      <MeasureFields form={form} />
      <PeriodFields canRepeat={!isPastPeriod} form={form} />
      {choosesOwner && goal && (
        <RowGroup>
          <OwnerField form={form} name="owners" />
        </RowGroup>
      )}
    </FormPage>
  );
}
