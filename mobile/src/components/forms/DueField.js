import { localDayOf } from "@fieldpace/rules/days";
import { useDispatch, useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectQuickDueDays, suggestDueTime, withTimeOfDay } from "../../store/tasks/dueTimes";
import { dayText, timeText } from "../../utils/dateText";
import ChipRow from "../basics/ChipRow";
import DateTimeBox from "./DateTimeBox";
import FieldFrame from "./FieldFrame";
import FieldRow from "./FieldRow";
import { useField } from "./useField";

const NO_DATE = { value: null, label: "No date" };

// Holds an ISO time, or null. `children` is one more field for the row of the date and the time.
export default function DueField({ form, name, label, hint, allowsNoDate, children }) {
  const dispatch = useDispatch();
  const { value: dueAt, error, onChange } = useField(form, name);
  const today = useSelector(selectToday);
  const quickDays = useSelector(selectQuickDueDays);
  const day = dueAt ? localDayOf(dueAt) : null;

  // Read when the picker answers: on iOS a chip can be tapped while it is open.
  const latestDueAt = () => form.getValues(name);

  return (
    <>
      <FieldFrame error={error} hint={hint} label={label}>
        <ChipRow
          onChange={(chosenDay) => onChange(chosenDay && dispatch(suggestDueTime(chosenDay, dueAt)))}
          options={allowsNoDate ? [...quickDays, NO_DATE] : quickDays}
          value={day}
        />
      </FieldFrame>
      {dueAt && (
        <FieldRow minWidth={104}>
          <DateTimeBox
            label="Date"
            mode="date"
            onPick={(date) => onChange(withTimeOfDay(localDayOf(date), latestDueAt()))}
            text={dayText(day, today)}
            value={new Date(dueAt)}
          />
          <DateTimeBox
            label="Time"
            mode="time"
            onPick={(date) => onChange(withTimeOfDay(localDayOf(latestDueAt()), date))}
            text={timeText(dueAt)}
            value={new Date(dueAt)}
          />
          {children}
        </FieldRow>
      )}
    </>
  );
}
