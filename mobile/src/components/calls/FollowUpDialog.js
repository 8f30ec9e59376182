import { useNavigation } from "@react-navigation/native";
import ListPlus from "lucide-react-native/icons/list-plus";
import Phone from "lucide-react-native/icons/phone";
import { useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { removeRecord } from "../../store/edits/editThunks";
import { addProspectTask } from "../../store/pipeline/callThunks";
import { selectQuickDueDays, suggestDueTime } from "../../store/tasks/dueTimes";
import { momentText } from "../../utils/dateText";
import Button from "../basics/Button";
import Dialog from "../dialogs/Dialog";
import { showUndoToast } from "../feedback/toasts";

export default function FollowUpDialog({ prospect, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const quickDays = useSelector(selectQuickDueDays);
  const isAnswered = useRef(false);

  async function onPlanCall(day) {
    if (isAnswered.current) return;
    isAnswered.current = true;
    onClose();

    const fields = { title: "Follow-up call", dueAt: dispatch(suggestDueTime(day)) };
    const task = await dispatch(addProspectTask(prospect, "call", fields));
    if (task)
      showUndoToast(`Call planned: ${momentText(task.dueAt, today)}`, () => dispatch(removeRecord("tasks", task)));
  }

  function onPlanOther() {
    onClose();
    navigation.navigate("TaskEditor", { defaults: { pipelineItemId: prospect.id, ownerId: prospect.ownerId } });
  }

  return (
    <Dialog closeLabel="Not now" message={prospect.prospectName} onClose={onClose} title="What's the next step?">
      {quickDays.map(({ value, label }) => (
        <Button
          key={value}
          icon={Phone}
          label={`Call ${label.toLowerCase()}`}
          onPress={() => onPlanCall(value)}
          variant="option"
        />
      ))}
      <Button icon={ListPlus} label="Another task…" onPress={onPlanOther} variant="option" />
    </Dialog>
  );
}
