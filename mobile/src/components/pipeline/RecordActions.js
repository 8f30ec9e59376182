import { useNavigation } from "@react-navigation/native";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Trash from "lucide-react-native/icons/trash";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

// The foot of a record's screen. `onDelete` resolves with whether the record went, and the screen then closes.
export default function RecordActions({ collection, id, noun, onDelete }) {
  const navigation = useNavigation();

  async function deleteAndLeave() {
    if ((await onDelete()) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup>
      <MenuRow
        icon={RotateCcwClock}
        onPress={() => navigation.navigate("RecordHistory", { collection, id })}
        title="History"
      />
      {onDelete && <MenuRow icon={Trash} isAction onPress={deleteAndLeave} title={`Delete ${noun}`} tone="danger" />}
    </RowGroup>
  );
}
