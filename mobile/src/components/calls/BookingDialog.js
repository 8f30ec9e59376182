import { addDays, localTimeOn } from "@fieldpace/rules/days";
import { taskFields } from "@fieldpace/rules/validation/task";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { useEditor } from "../../hooks/useEditor";
import { requestCalendarAccess } from "../../store/calendar/calendarThunks";
import { selectToday } from "../../store/clock/clockSlice";
import { addProspectTask } from "../../store/pipeline/callThunks";
import { selectMe } from "../../store/records/organizationSelectors";
import { firstWorkdayFrom } from "../../store/tasks/dueTimes";
import { momentText } from "../../utils/dateText";
import FormDialog from "../dialogs/FormDialog";
import { showToast } from "../feedback/toasts";
import DueField from "../forms/DueField";

const MEETING = { durationMin: 60, calendarSync: true };
const USUAL_HOUR = 10;
const SCHEMA = taskFields.pick({ dueAt: true });

export default function BookingDialog({ prospect, onClose }) {
  const dispatch = useDispatch();
  const { haptics, links } = useDevice();
  const today = useSelector(selectToday);
  const { workdays } = useSelector(selectMe);

  async function onSaved(meeting) {
    onClose();
    haptics.success();
    if (await dispatch(requestCalendarAccess())) showToast(`Meeting booked: ${momentText(meeting.dueAt, today)}`);
    else
      showToast("Meeting booked. Calendar access needed.", {
        actionLabel: "Open settings",
        onAction: links.openSettings
      });
  }

  const form = useEditor({
    schema: SCHEMA,
    defaultValues: { dueAt: localTimeOn(firstWorkdayFrom(addDays(today, 1), workdays), USUAL_HOUR) },
    onSave: ({ dueAt }) => dispatch(addProspectTask(prospect, "meeting", { ...MEETING, dueAt })),
    onSaved
  });

  return (
    <FormDialog
      closeLabel="Set the time later"
      form={form}
      message={prospect.prospectName}
      onClose={onClose}
      saveLabel="Book meeting"
      title="When is the meeting?"
    >
      <DueField form={form} label="Day" name="dueAt" />
    </FormDialog>
  );
}
