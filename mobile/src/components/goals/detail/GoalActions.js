import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import RepeatOff from "lucide-react-native/icons/repeat-off";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectToday } from "../../../store/clock/clockSlice";
import { editRecord, removeRecord, restoreRecord } from "../../../store/edits/editThunks";
import Button from "../../basics/Button";
import Dialog from "../../dialogs/Dialog";
import { showUndoToast } from "../../feedback/toasts";
import MenuRow from "../../rows/MenuRow";
import RowGroup from "../../rows/RowGroup";

function DeletePeriodsDialog({ unit, onDelete, onClose }) {
  return (
    <Dialog
      closeLabel="Cancel"
      message={`This goal repeats every ${unit}.`}
      onClose={onClose}
      title="What should be deleted?"
    >
      <Button icon={Trash} label={`Only this ${unit}`} onPress={() => onDelete({})} variant="option" />
      <Button
        icon={RepeatOff}
        label={`This and following ${unit}s`}
        onPress={() => onDelete({ repeat: null })}
        variant="option"
      />
    </Dialog>
  );
}

export default function GoalActions({ goal, canEdit }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const [isAsking, setIsAsking] = useState(false);
  const isArchived = goal.status === "archived";
  const stillRepeats = goal.repeat !== null && goal.endDate >= today;

  async function change(field, value, message) {
    const changed = await dispatch(editRecord("goals", goal, { [field]: value }));
    if (changed) showUndoToast(message, () => dispatch(editRecord("goals", changed, { [field]: goal[field] })));
  }

  async function undoDelete(deleted) {
    const restored = await dispatch(restoreRecord("goals", deleted));
    if (restored) await dispatch(editRecord("goals", restored, { repeat: goal.repeat }));
  }

  // Stopping the series first is what deletes the following periods.
  async function onDelete(changesFirst) {
    setIsAsking(false);
    const changed = await dispatch(editRecord("goals", goal, changesFirst));
    const deleted = changed && (await dispatch(removeRecord("goals", changed)));
    if (!deleted) return;

    showUndoToast("Goal deleted", () => undoDelete(deleted));
    if (navigation.isFocused()) navigation.goBack();
  }

  const onHistory = () => navigation.navigate("RecordHistory", { collection: "goals", id: goal.id });
  const onStop = () => change("repeat", null, `This is the goal's last ${goal.repeat}`);
  const onArchive = () =>
    change("status", "archived", stillRepeats ? `Archived for this ${goal.repeat} only` : "Goal archived");
  const onUnarchive = () => change("status", "active", "Goal unarchived");

  return (
    <>
      <RowGroup>
        <MenuRow icon={RotateCcwClock} onPress={onHistory} title="History" />
        {canEdit && stillRepeats && <MenuRow icon={RepeatOff} isAction onPress={onStop} title="Stop repeating" />}
        {canEdit && !isArchived && <MenuRow icon={Archive} isAction onPress={onArchive} title="Archive goal" />}
        {canEdit && isArchived && (
          <MenuRow icon={ArchiveRestore} isAction onPress={onUnarchive} title="Unarchive goal" />
        )}
        {canEdit && (
          <MenuRow
            icon={Trash}
            isAction
            onPress={() => (stillRepeats ? setIsAsking(true) : onDelete({}))}
            title="Delete goal"
            tone="danger"
          />
        )}
      </RowGroup>
      {isAsking && <DeletePeriodsDialog onClose={() => setIsAsking(false)} onDelete={onDelete} unit={goal.repeat} />}
    </>
  );
}
