import { passwordChangeSchema } from "@fieldpace/rules/validation/account";
import { Text } from "react-native";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import PasswordField from "../../components/forms/PasswordField";
import FormPage from "../../components/layout/FormPage";
import NewPasswordField from "../../components/settings/NewPasswordField";
import { textStyles } from "../../constants/theme";
import { useServerEditor } from "../../hooks/useServerEditor";
import { changePassword } from "../../store/accounts/profileThunks";

export default function ChangePasswordScreen() {
  const form = useServerEditor({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    save: changePassword,
    savedMessage: "Password changed"
  });

  return (
    <FormPage form={form} saveLabel="Save password">
      <ConnectionNotice />
      <Text style={textStyles.secondary}>You stay signed in on this phone, and are signed out of any others.</Text>
      <PasswordField form={form} label="Current password" name="currentPassword" next="newPassword" />
      <NewPasswordField form={form} label="New password" name="newPassword" />
    </FormPage>
  );
}
