import { useEffect } from "react";
import { useController } from "react-hook-form";

// Joins a field to its form from useEditor, and tells the form that this field can show its own error.
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;

  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);

  return { ...field, error: fieldState.error?.message };
}
