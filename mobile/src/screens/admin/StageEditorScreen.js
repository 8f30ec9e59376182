import { stageSchema } from "@fieldpace/rules/validation/organization";
import { useSelector } from "react-redux";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import ChipsField from "../../components/forms/ChipsField";
import SwitchField from "../../components/forms/SwitchField";
import TextField from "../../components/forms/TextField";
import FormPage from "../../components/layout/FormPage";
import RowGroup from "../../components/rows/RowGroup";
import { STAGE_KIND_OPTIONS } from "../../constants/stageKinds";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveStage } from "../../store/accounts/adminThunks";
import { selectStagesById } from "../../store/records/organizationSelectors";

const NEW_STAGE = { name: "", kind: "open", archived: false };

export default function StageEditorScreen({ route }) {
  const { id } = route.params;
  const { name, kind, archived } = useSelector(selectStagesById)[id] ?? NEW_STAGE;
  const form = useServerEditor({
    schema: stageSchema,
    defaultValues: { name, kind, archived },
    isNew: !id,
    save: (fields) => saveStage(id, fields),
    savedMessage: "Stage saved"
  });
  const { meaning } = STAGE_KIND_OPTIONS.find(({ value }) => value === form.watch("kind"));

  return (
    <FormPage form={form} saveLabel="Save stage">
      <ConnectionNotice />
      <TextField autoFocus={!id} form={form} label="Name" name="name" />
      <ChipsField form={form} hint={meaning} label="Kind" name="kind" options={STAGE_KIND_OPTIONS} />
      {id && (
        <RowGroup>
          <SwitchField
            detail="No longer offered. Prospects that are in it stay until they are moved."
            form={form}
            label="Archived"
            name="archived"
          />
        </RowGroup>
      )}
    </FormPage>
  );
}
