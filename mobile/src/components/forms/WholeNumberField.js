import { useController } from "react-hook-form";
import TextField from "./TextField";

// Anything that is no whole number stays as typed, for the schema to refuse.
function readWholeNumber(text) {
  if (text === "") return null;
  return /^\d{1,15}$/.test(text) ? Number(text) : text;
}

export default function WholeNumberField({ form, name, ...fieldProps }) {
  const { field } = useController({ control: form.control, name });

  return (
    <TextField
      form={form}
      inputMode="numeric"
      name={name}
      onChangeText={(text) => field.onChange(readWholeNumber(text))}
      value={String(field.value ?? "")}
      {...fieldProps}
    />
  );
}
