import { actsFor, PRIVATE_TASK_FIELDS, taskAccess } from "@fieldpace/rules/access";
import { TASK_DEFAULTS, taskFields } from "@fieldpace/rules/validation/task";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useEditor } from "../../hooks/useEditor";
import { addRecord, editRecord } from "../../store/edits/editThunks";
import { selectActivityTypes, selectViewer } from "../../store/records/organizationSelectors";
import { selectOwnerOfNewRecord } from "../../store/records/ownerSelectors";
import { durationText } from "../../utils/dateText";
import { offeredOptions } from "../../utils/options";
import CalendarSwitch from "../calendar/CalendarSwitch";
import { showToast } from "../feedback/toasts";
import ChipsField from "../forms/ChipsField";
import DueField from "../forms/DueField";
import OwnerField from "../forms/OwnerField";
import SelectField from "../forms/SelectField";
import TextField from "../forms/TextField";
import FormPage from "../layout/FormPage";
import ProspectPickerRow from "../pipeline/ProspectPickerRow";
import RowGroup from "../rows/RowGroup";
import GoalPickerRow from "./GoalPickerRow";

const OPEN_FIELDS = ["title", "activityTypeId", "dueAt", "durationMin", "calendarSync", "ownerId"];
const LINK_FIELDS = ["goalId", "pipelineItemId"];
const USUAL_DURATIONS = [5, 10, 15, 30, 45, 60, 90, 120, 240];

function byName(names, valueOf) {
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}

function durationOptions(firstDuration) {
  const durations = [...new Set([...USUAL_DURATIONS, firstDuration])].sort((first, second) => first - second);
  return durations.map((minutes) => ({ value: minutes, label: durationText(minutes) }));
}

function notesPlaceholder(viewer, ownerId) {
  return ownerId === viewer.id
    ? "Private to you, your manager and admins"
    : "Private to the owner, their manager and admins";
}

// Edits `task`, or without one adds a task that starts from `defaults`.
export default function TaskForm({ task, defaults = {} }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const viewer = useSelector(selectViewer);
  const activityTypes = useSelector(selectActivityTypes);
  const defaultOwnerId = useSelector((state) => selectOwnerOfNewRecord(state, defaults.ownerId));

  // Settled once, so that a change of team cannot take the notes away while they are typed.
  const [seesPrivateFields] = useState(!task || taskAccess(viewer, task) === "full");
  const names = seesPrivateFields ? [...OPEN_FIELDS, ...PRIVATE_TASK_FIELDS] : OPEN_FIELDS;
  const source = task ?? { title: "", ...defaults, ownerId: defaultOwnerId };
  const first = byName(names, (name) => source[name] ?? TASK_DEFAULTS[name]);

  const form = useEditor({
    schema: taskFields.pick(byName(names, () => true)),
    defaultValues: first,
    onSave: (values) => dispatch(task ? editRecord("tasks", task, values) : addRecord("tasks", values)),
    onSaved() {
      navigation.goBack();
      showToast(task ? "Task saved" : "Task added");
    }
  });
  const [ownerId, dueAt, calendarSync] = form.watch(["ownerId", "dueAt", "calendarSync"]);
  const canLink = seesPrivateFields && actsFor(viewer, ownerId);
  const typeOptions = offeredOptions(activityTypes, first.activityTypeId);

  // A task links to its owner's goal and prospect, so the links do not follow it to someone else.
  function onChangeOwner(newOwnerId) {
    if (!seesPrivateFields || newOwnerId === ownerId) return;
    for (const name of LINK_FIELDS) form.change(name, newOwnerId === first.ownerId ? first[name] : null);
  }

  return (
    <FormPage form={form} saveLabel="Save task">
      <TextField
        autoFocus={!first.title}
        form={form}
        label="Title"
        name="title"
        placeholder="What needs doing?"
        returnKeyType="done"
      />
      <ChipsField form={form} isClearable label="Activity type" name="activityTypeId" options={typeOptions} />
      <DueField allowsNoDate form={form} label="Due" name="dueAt" startsAsSuggestion={!task?.dueAt}>
        <SelectField form={form} label="Duration" name="durationMin" options={durationOptions(first.durationMin)} />
      </DueField>
      {dueAt && (
        <CalendarSwitch onChange={(isOn) => form.change("calendarSync", isOn)} ownerId={ownerId} value={calendarSync} />
      )}
      <RowGroup>
        <OwnerField among="everyone" form={form} onChange={onChangeOwner} />
        {canLink && <GoalPickerRow form={form} ownerId={ownerId} />}
        {canLink && <ProspectPickerRow form={form} ownerId={ownerId} />}
      </RowGroup>
      {seesPrivateFields && (
        <TextField form={form} label="Notes" multiline name="notes" placeholder={notesPlaceholder(viewer, ownerId)} />
      )}
    </FormPage>
  );
}
