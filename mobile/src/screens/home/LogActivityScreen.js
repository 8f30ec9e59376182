import { addDays } from "@fieldpace/rules/days";
import { activityNoun } from "@fieldpace/rules/goals/activityNoun";
import { talliesSchema } from "@fieldpace/rules/validation/tally";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import ChipRow from "../../components/basics/ChipRow";
import SegmentedSwitch from "../../components/basics/SegmentedSwitch";
import ChipsField from "../../components/forms/ChipsField";
import DateField from "../../components/forms/DateField";
import FieldFrame from "../../components/forms/parts/FieldFrame";
import WholeNumberField from "../../components/forms/WholeNumberField";
import { useTally } from "../../components/home/useTally";
import FormPage from "../../components/layout/FormPage";
import { useEditor } from "../../hooks/useEditor";
import { selectToday } from "../../store/clock/clockSlice";
import { selectOwnDayTotals } from "../../store/goals/goalSelectors";
import { selectActivityTypes, selectActivityTypesById } from "../../store/records/organizationSelectors";
import { nearDayText } from "../../utils/dateText";
import { offeredOptions } from "../../utils/options";

const USUAL_COUNTS = [5, 10, 20, 30, 40].map((count) => ({ value: count, label: String(count) }));
const RECENT_DAY_OFFSETS = [0, -1, -2];

export default function LogActivityScreen({ navigation, route }) {
  const today = useSelector(selectToday);
  const typeOptions = offeredOptions(useSelector(selectActivityTypes));
  const typesById = useSelector(selectActivityTypesById);
  const dayTotals = useSelector(selectOwnDayTotals);
  const tally = useTally();

  const form = useEditor({
    schema: talliesSchema(today),
    defaultValues: { activityTypeId: route.params?.activityTypeId ?? typeOptions[0]?.value, count: 1, day: today },
    onSave: (values) => tally(typesById[values.activityTypeId], values.count, values.day),
    onSaved: () => navigation.goBack()
  });
  const { activityTypeId, count, day } = useWatch({ control: form.control });

  const recentDays = RECENT_DAY_OFFSETS.map((offset) => addDays(today, offset));
  const dayOptions = recentDays.map((value) => ({ value, label: nearDayText(value, today) }));
  const counted = dayTotals[day]?.done[activityTypeId];
  const countedNote =
    counted && `This day has ${counted} ${activityNoun(typesById[activityTypeId].name, counted)} already`;

  return (
    <FormPage form={form} saveLabel="Log activity">
      <ChipsField form={form} label="Activity" name="activityTypeId" options={typeOptions} />
      <WholeNumberField form={form} label="How many" name="count" selectTextOnFocus />
      <SegmentedSwitch onChange={(value) => form.change("count", value)} options={USUAL_COUNTS} value={count} />
      <DateField form={form} label="Day" maximumDay={today} name="day" />
      <FieldFrame hint={countedNote}>
        <ChipRow onChange={(value) => form.change("day", value)} options={dayOptions} value={day} />
      </FieldFrame>
    </FormPage>
  );
}
