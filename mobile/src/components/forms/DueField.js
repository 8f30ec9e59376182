import { localDayOf } from "@fieldpace/rules/days";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { selectToday } from "../../store/clock/clockSlice";
import { selectQuickDueDays, suggestDueTime, withTimeOfDay } from "../../store/tasks/dueTimes";
import { dayText, timeText } from "../../utils/dateText";
import ChipRow from "../basics/ChipRow";
import FieldRow from "./FieldRow";
import DateTimeBox from "./parts/DateTimeBox";
import FieldFrame from "./parts/FieldFrame";
import { useField } from "./parts/useField";

const NO_DATE = { value: null, label: "No date" };
const COLUMN_WIDTHS = [124, 90, 98];

// Holds an ISO time, or null. `children` is one more field for the row of the date and the time.
// Another day keeps the hour, unless that hour was only suggested: "Tomorrow" tapped late at night means the morning.
export default function DueField({ form, name, label, allowsNoDate, startsAsSuggestion, children }) {
  const dispatch = useDispatch();
  const { value: dueAt, error, onChange } = useField(form, name);
  const [isHourChosen, setIsHourChosen] = useState(!startsAsSuggestion);
  const today = useSelector(selectToday);
  const quickDays = useSelector(selectQuickDueDays);
  const fitsThree = !useIsNarrow();
  const day = dueAt ? localDayOf(dueAt) : null;

  // Read when the picker answers: on iOS a chip can be tapped while it is open.
  const latestDueAt = () => form.getValues(name);

  function onPickTime(date) {
    setIsHourChosen(true);
    onChange(withTimeOfDay(localDayOf(latestDueAt()), date));
  }

  return (
    <>
      <FieldFrame error={error} label={label}>
        <ChipRow
          onChange={(chosenDay) => onChange(chosenDay && dispatch(suggestDueTime(chosenDay, isHourChosen && dueAt)))}
          options={allowsNoDate ? [...quickDays, NO_DATE] : quickDays}
          value={day}
        />
      </FieldFrame>
      {dueAt && (
        <FieldRow minWidth={COLUMN_WIDTHS}>
          <DateTimeBox
            label="Date"
            mode="date"
            onPick={(date) => onChange(withTimeOfDay(localDayOf(date), latestDueAt()))}
            text={dayText(day, today)}
            value={new Date(dueAt)}
          />
          <DateTimeBox label="Time" mode="time" onPick={onPickTime} text={timeText(dueAt)} value={new Date(dueAt)} />
          {fitsThree && children}
        </FieldRow>
      )}
      {dueAt && !fitsThree && children}
    </>
  );
}
