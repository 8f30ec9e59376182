import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";
import { momentText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import { RECORD_NOUNS } from "../../utils/recordLabel";
import MenuRow from "../rows/MenuRow";

export default function PastExportRow({ entry: { collection, rows, userId, at } }) {
  const today = useSelector(selectToday);
  const name = useSelector((state) => selectUsersById(state)[userId]?.name);

  return <MenuRow detail={dotted(name, momentText(at, today))} title={countText(rows, RECORD_NOUNS[collection])} />;
}
