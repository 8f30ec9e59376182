import { MIN_PASSWORD_LENGTH } from "@fieldpace/rules/limits";
import PasswordField from "../forms/PasswordField";

// Always its form's last field, so the return key saves.
export default function NewPasswordField({ form, ...fieldProps }) {
  return (
    <PasswordField
      form={form}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      isNew
      onSubmitEditing={form.save}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
