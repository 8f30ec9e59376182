import { recountSchema } from "@fieldpace/rules/validation/recount";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useDispatch, useSelector } from "react-redux";
import { colors, surfaces } from "../../constants/theme";
import { useEditor } from "../../hooks/useEditor";
import { selectToday } from "../../store/clock/clockSlice";
import { recountTallies, undoRecount } from "../../store/tasks/recountThunks";
import { selectTalliesLike } from "../../store/tasks/taskSelectors";
import { nearDayText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Touchable from "../basics/Touchable";
import FormDialog from "../dialogs/FormDialog";
import { showUndoToast } from "../feedback/toasts";
import WholeNumberField from "../forms/WholeNumberField";

function StepButton({ icon: Icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={surfaces.iconTarget}>
      <Icon color={colors.accent} size={20} />
    </Touchable>
  );
}

// Corrects the count of the tallies that share a type and a day with `tally`.
export default function RecountDialog({ tally, onClose }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const loggedCount = useSelector((state) => selectTalliesLike(state, tally).length);

  const form = useEditor({
    schema: recountSchema(loggedCount),
    defaultValues: { count: loggedCount },
    onSave: ({ count }) => dispatch(recountTallies(tally, count)),
    onSaved(recount) {
      onClose();
      showUndoToast("Count corrected", () => dispatch(undoRecount(recount)));
    }
  });
  const step = (by) => form.change("count", Math.max(0, (Number(form.getValues("count")) || 0) + by));

  return (
    <FormDialog
      form={form}
      message={dotted(tally.title, nearDayText(tally.completedOn, today))}
      onClose={onClose}
      saveLabel="Save count"
      title="Correct the count"
    >
      <WholeNumberField
        form={form}
        label="How many were there?"
        name="count"
        selectTextOnFocus
        trailing={
          <>
            <StepButton icon={Minus} label="One fewer" onPress={() => step(-1)} />
            <StepButton icon={Plus} label="One more" onPress={() => step(1)} />
          </>
        }
      />
    </FormDialog>
  );
}
