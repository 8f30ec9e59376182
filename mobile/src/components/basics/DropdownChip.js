import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import Chip from "./Chip";

export default function DropdownChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        aria-label={`${title}: ${label}`}
        label={label}
        onPress={() => setIsOpen(true)}
        trailingIcon={ChevronDown}
      />
      {isOpen && (
        <ChoiceDialog
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          options={options}
          title={title}
          value={value}
        />
      )}
    </>
  );
}
