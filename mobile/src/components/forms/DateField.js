import { localDayOf } from "@fieldpace/rules/days";
import dayjs from "dayjs";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { dayText } from "../../utils/dateText";
import DateTimeBox from "./parts/DateTimeBox";
import { useField } from "./parts/useField";

export default function DateField({ form, name, label, maximumDay, onChange }) {
  const field = useField(form, name);
  const today = useSelector(selectToday);

  function onPick(date) {
    field.onChange(localDayOf(date));
    onChange?.(localDayOf(date));
  }

  return (
    <DateTimeBox
      error={field.error}

      label={label}
      maximumDate={maximumDay ? dayjs(maximumDay).endOf("day").toDate() : undefined}

      mode="date"
      onPick={onPick}
      text={field.value && dayText(field.value, today)}
      value={dayjs(field.value ?? today).toDate()}
    />
  );
}
