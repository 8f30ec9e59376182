import { useNavigation } from "@react-navigation/native";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useSelector } from "react-redux";
import { selectQuickDueDays } from "../../store/tasks/dueTimes";
import Button from "../basics/Button";
import Dialog from "../dialogs/Dialog";
import { useTaskActions } from "./useTaskActions";

const ICONS = { Today: Sun, Tomorrow: Sunrise, "Next week": ChevronsRight };

export default function MoveTaskDialog({ task, onClose }) {
  const navigation = useNavigation();
  const quickDays = useSelector(selectQuickDueDays);
  const { moveToDay } = useTaskActions();

  function onChoose(day) {
    onClose();
    moveToDay(task, day);
  }

  function onEdit() {
    onClose();
    navigation.navigate("TaskEditor", { id: task.id });
  }

  return (
    <Dialog closeLabel="Cancel" message={task.title} onClose={onClose} title="Move to">
      {quickDays.map(({ value, label }) => (
        <Button key={value} icon={ICONS[label]} label={label} onPress={() => onChoose(value)} variant="option" />
      ))}
      <Button icon={CalendarDays} label="Another day…" onPress={onEdit} variant="option" />
    </Dialog>
  );
}
