import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { useRecord } from "../../hooks/useRecord";
import { useRecordList } from "../../hooks/useRecordList";
import { selectToday } from "../../store/clock/clockSlice";
import { dayRangeText } from "../../utils/dateText";
import PickerField from "../forms/PickerField";

const NO_GOAL = { value: null, label: "None" };

// Offers the owner's goals that have not ended. Choosing one fills in its activity type, so that the task counts.
export default function GoalPickerRow({ form, ownerId }) {
  const today = useSelector(selectToday);
  const goals = useRecordList("goals", { ownerId, archived: false, endsFrom: today });
  const { record: linkedGoal } = useRecord("goals", useWatch({ control: form.control, name: "goalId" }));
  const options = [...goals.items]
    .reverse()
    .map((goal) => ({ value: goal.id, label: goal.title, detail: dayRangeText(goal.startDate, goal.endDate, today) }));

  function onChange(goalId) {
    const activityTypeId = goals.items.find((goal) => goal.id === goalId)?.activityTypeId;
    if (activityTypeId) form.change("activityTypeId", activityTypeId);
  }

  return (
    <PickerField
      form={form}
      label="Goal"
      message={
        options.length === 0 && !goals.isLoading && (goals.error?.message ?? "There is no running goal to link to.")
      }
      name="goalId"
      onChange={onChange}
      options={[NO_GOAL, ...options]}
      text={linkedGoal?.title}
    />
  );
}
