import { useNavigation } from "@react-navigation/native";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Trash from "lucide-react-native/icons/trash";
import { RECORD_NOUNS } from "../../utils/recordLabel";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

// The foot of a record's screen, with its own actions as `children`. `onDelete` resolves with whether the record went,
// and the screen then closes.
export default function RecordActions({ collection, id, showsHistory = true, onDelete, children }) {
  const navigation = useNavigation();
  const onHistory = () => navigation.navigate("RecordHistory", { collection, id });

  async function deleteAndLeave() {
    if ((await onDelete()) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup>
      {showsHistory && <MenuRow icon={RotateCcwClock} onPress={onHistory} title="History" />}
      {children}
      {onDelete && (
        <MenuRow
          icon={Trash}
          isAction
          onPress={deleteAndLeave}
          title={`Delete ${RECORD_NOUNS[collection]}`}
          tone="danger"
        />
      )}
    </RowGroup>
  );
}
