import ChipRow from "../basics/ChipRow";
import FieldFrame from "./parts/FieldFrame";
import { useField } from "./parts/useField";

export default function ChipsField({ form, name, label, hint, options, isMultiple, isClearable, onChange }) {
  const field = useField(form, name);

  function onChoose(choice) {
    const value = isClearable && choice === field.value ? null : choice;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame error={field.error} hint={hint} label={label}>
      <ChipRow isMultiple={isMultiple} onChange={onChoose} options={options} value={field.value} />
    </FieldFrame>
  );
}
