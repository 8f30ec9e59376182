import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import PickerBox from "./parts/PickerBox";
import { useField } from "./parts/useField";

export default function SelectField({ form, name, label, options, ...boxProps }) {
  const field = useField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);

  return (
    <>
      <PickerBox
        error={field.error}
        icon={ChevronDown}
        label={label}
        onPress={() => setIsOpen(true)}
        text={chosen?.label}
        {...boxProps}
      />
      {isOpen && (
        <ChoiceDialog
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
          options={options}
          title={label}
          value={field.value}
        />
      )}
    </>
  );
}
