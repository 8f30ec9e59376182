import dayjs from "dayjs";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { timeText } from "../../utils/dateText";
import DateTimeBox from "./DateTimeBox";
import { useField } from "./useField";

// Holds "HH:mm".
export default function TimeField({ form, name, label, hint }) {
  const field = useField(form, name);
  const today = useSelector(selectToday);

  return (
    <DateTimeBox
      error={field.error}
      hint={hint}
      label={label}
      mode="time"
      onPick={(date) => field.onChange(timeText(date))}
      text={field.value}
      value={dayjs(`${today}T${field.value ?? "09:00"}`).toDate()}
    />
  );
}
