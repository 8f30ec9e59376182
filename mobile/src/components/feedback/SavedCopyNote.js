import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { momentText } from "../../utils/dateText";
import Notice from "./Notice";

// Says how old an answer is when the server could not renew it.
export default function SavedCopyNote({ source }) {
  const today = useSelector(selectToday);
  if (!source.error || !source.fetchedAt) return null;

  return (
    <Notice
      actionLabel="Try again"
      message={`Saved copy · ${momentText(source.fetchedAt, today)}`}
      onAction={source.refresh}
      tone="neutral"
    />
  );
}
