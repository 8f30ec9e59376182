import { activityTypeSchema } from "@fieldpace/rules/validation/organization";
import { useSelector } from "react-redux";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import SwitchField from "../../components/forms/SwitchField";
import TextField from "../../components/forms/TextField";
import FormPage from "../../components/layout/FormPage";
import RowGroup from "../../components/rows/RowGroup";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveActivityType } from "../../store/accounts/adminThunks";
import { selectActivityTypesById } from "../../store/records/organizationSelectors";

const NEW_TYPE = { name: "", countsAsActivity: true, archived: false };

export default function ActivityTypeEditorScreen({ route }) {
  const { id } = route.params;
  const { name, countsAsActivity, archived } = useSelector(selectActivityTypesById)[id] ?? NEW_TYPE;
  const form = useServerEditor({
    schema: activityTypeSchema,
    defaultValues: { name, countsAsActivity, archived },
    isNew: !id,
    save: (fields) => saveActivityType(id, fields),
    savedMessage: "Activity type saved"
  });

  return (
    <FormPage form={form} saveLabel="Save activity type">
      <ConnectionNotice />
      <TextField autoFocus={!id} form={form} hint="In the singular, such as Seminar" label="Name" name="name" />
      <RowGroup>
        <SwitchField
          detail="In reports and in goals for any activity, past periods included"
          form={form}
          label="Counts as activity"
          name="countsAsActivity"
        />
        {id && (
          <SwitchField
            detail="No longer offered. Tasks and goals that have it keep it."
            form={form}
            label="Archived"
            name="archived"
          />
        )}
      </RowGroup>
    </FormPage>
  );
}
