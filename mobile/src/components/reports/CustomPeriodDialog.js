import { reportPeriodSchema } from "@fieldpace/rules/validation/report";
import { useEditor } from "../../hooks/useEditor";
import FormDialog from "../dialogs/FormDialog";
import DateField from "../forms/DateField";

export default function CustomPeriodDialog({ period, onChoose, onClose }) {
  const form = useEditor({ schema: reportPeriodSchema, defaultValues: period, onSave: onChoose, onSaved: onClose });

  return (
    <FormDialog form={form} onClose={onClose} saveLabel="Show report" title="Custom period">
      <DateField form={form} label="From" name="from" />
      <DateField form={form} label="To" name="to" />
    </FormDialog>
  );
}
