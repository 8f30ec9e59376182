import { profileSchema } from "@fieldpace/rules/validation/account";
import { useSelector } from "react-redux";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import ChipsField from "../../components/forms/ChipsField";
import TextField from "../../components/forms/TextField";
import FormPage from "../../components/layout/FormPage";
import { shortWeekdayOptions } from "../../components/settings/weekdays";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveProfile } from "../../store/accounts/profileThunks";
import { selectMe, selectOrganization } from "../../store/records/organizationSelectors";

export default function MyProfileEditorScreen() {
  const { name, workdays } = useSelector(selectMe);
  const { weekStart } = useSelector(selectOrganization);
  const form = useServerEditor({
    schema: profileSchema,
    defaultValues: { name, workdays },
    save: saveProfile,
    savedMessage: "Profile saved"
  });

  return (
    <FormPage form={form} saveLabel="Save profile">
      <ConnectionNotice />
      <TextField autoCapitalize="words" autoComplete="name" form={form} label="Name" name="name" />
      <ChipsField
        form={form}
        hint="A day off never breaks your streak, and what is left of a goal is spread over your workdays."
        isMultiple
        label="Workdays"
        name="workdays"
        options={shortWeekdayOptions(weekStart)}
      />
    </FormPage>
  );
}
