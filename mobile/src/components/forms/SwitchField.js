import { useController } from "react-hook-form";
import SwitchRow from "../rows/SwitchRow";

export default function SwitchField({ form, name, ...rowProps }) {
  const { field } = useController({ control: form.control, name });

  return <SwitchRow onChange={field.onChange} value={field.value} {...rowProps} />;
}
