import { useFormState } from "react-hook-form";
import ErrorText from "./parts/ErrorText";

// What went wrong with the form as a whole. `mentionsFields` is for a Save that stays in view while a field with an
// error is scrolled out of it.
export default function FormError({ form, isDark, mentionsFields }) {
  const { errors } = useFormState({ control: form.control });
  const names = Object.keys(errors);
  const withoutField = names.find((name) => !form.shownFields.has(name));

  if (withoutField) return <ErrorText isDark={isDark} message={errors[withoutField].message} />;
  return mentionsFields && names.length > 0 && <ErrorText isDark={isDark} message="Check the fields marked in red" />;
}
