import { organizationSchema } from "@fieldpace/rules/validation/organization";
import { useSelector } from "react-redux";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import FormPage from "../../components/layout/FormPage";
import CurrencyField from "../../components/settings/CurrencyField";
import { weekdayOptions } from "../../components/settings/weekdays";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveOrganization } from "../../store/accounts/adminThunks";
import { selectOrganization } from "../../store/records/organizationSelectors";

const MONDAY = 1;
const WEEKDAYS = weekdayOptions(MONDAY);

export default function OrganizationEditorScreen() {
  const { name, weekStart, currency } = useSelector(selectOrganization);
  const form = useServerEditor({
    schema: organizationSchema,
    defaultValues: { name, weekStart, currency },
    save: saveOrganization,
    savedMessage: "Organization saved"
  });

  return (
    <FormPage form={form} saveLabel="Save organization">
      <ConnectionNotice />
      <TextField autoCapitalize="words" form={form} hint="Shown on reports and invites" label="Name" name="name" />
      <SelectField
        form={form}
        hint="For reports and new weekly goals"
        label="First day of the week"
        name="weekStart"
        options={WEEKDAYS}
      />
      <CurrencyField form={form} />
    </FormPage>
  );
}
