import { resetCodeSchema } from "@fieldpace/rules/validation/account";
import { useDispatch } from "react-redux";
import Button from "../../components/basics/Button";
import DiscardGuard from "../../components/forms/DiscardGuard";
import FormError from "../../components/forms/FormError";
import NewPasswordField from "../../components/settings/NewPasswordField";
import AccountEmailField from "../../components/signedOut/AccountEmailField";
import CodeField from "../../components/signedOut/CodeField";
import NightPage from "../../components/signedOut/NightPage";
import { useEditor } from "../../hooks/useEditor";
import { signInWithResetCode } from "../../store/session/sessionThunks";

export default function ResetCodeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const form = useEditor({
    schema: resetCodeSchema,
    defaultValues: { email: route.params.email, code: "", password: "" },
    onSave: (values) => dispatch(signInWithResetCode(values))
  });

  return (
    <NightPage
      message="Ask your admin for a reset code. If you are the only admin, ask whoever runs your Fieldpace server."
      onBack={navigation.goBack}
      title="Choose a new password"
    >
      <AccountEmailField form={form} next="code" />
      <CodeField form={form} label="Reset code" name="code" next="password" />
      <NewPasswordField form={form} isDark label="New password" name="password" />
      <FormError form={form} isDark />
      <Button isBusy={form.isSaving} label="Save and sign in" onPress={form.save} variant="night" />
      <DiscardGuard form={form} />
    </NightPage>
  );
}
