import { localTimeOn } from "@fieldpace/rules/days";
import { usualCommitmentDay } from "@fieldpace/rules/reports/commitments";
import { taskFields } from "@fieldpace/rules/validation/task";
import { useDispatch, useSelector } from "react-redux";
import { useEditor } from "../../hooks/useEditor";
import { selectToday } from "../../store/clock/clockSlice";
import { addRecord } from "../../store/edits/editThunks";
import { selectOrganization } from "../../store/records/organizationSelectors";
import FormDialog from "../dialogs/FormDialog";
import DueField from "../forms/DueField";
import TextField from "../forms/TextField";

const CLOSING_HOUR = 17;
const commitmentSchema = taskFields.pick({ title: true, dueAt: true });

export default function CommitmentDialog({ agent, onClose }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { weekStart } = useSelector(selectOrganization);
  const form = useEditor({
    schema: commitmentSchema,
    defaultValues: {
      title: "",
      dueAt: localTimeOn(usualCommitmentDay(today, weekStart, agent.workdays), CLOSING_HOUR)
    },
    onSave: (values) => dispatch(addRecord("tasks", { ...values, ownerId: agent.id })),
    onSaved: onClose
  });

  return (
    <FormDialog
      form={form}
      message={`It becomes a task for ${agent.name}. Colleagues can read its title.`}
      onClose={onClose}
      saveLabel="Save commitment"
      title="New commitment"
    >
      <TextField autoFocus form={form} label="Commitment" name="title" placeholder="Ask three clients for referrals" />
      <DueField form={form} label="Due" name="dueAt" />
    </FormDialog>
  );
}
