import { CODE_LENGTH } from "@fieldpace/rules/codes";
import { foundingSchema, joiningSchema } from "@fieldpace/rules/validation/account";
import { useState } from "react";
import { useDispatch } from "react-redux";
import Button from "../../components/basics/Button";
import DiscardGuard from "../../components/forms/DiscardGuard";
import FormError from "../../components/forms/FormError";
import TextField from "../../components/forms/TextField";
import CurrencyField from "../../components/settings/CurrencyField";
import NewPasswordField from "../../components/settings/NewPasswordField";
import AccountEmailField from "../../components/signedOut/AccountEmailField";
import CodeField from "../../components/signedOut/CodeField";
import NightPage from "../../components/signedOut/NightPage";
import NightSwitch from "../../components/signedOut/NightSwitch";
import { useEditor } from "../../hooks/useEditor";
import { signUp } from "../../store/session/sessionThunks";

const WAYS_IN = [
  { value: "join", label: "Join with a code" },
  { value: "found", label: "New organization" }
];
const BLANK_FORM = { inviteCode: "", organizationName: "", currency: "USD", name: "", email: "", password: "" };

export default function NewAccountScreen({ navigation }) {
  const dispatch = useDispatch();
  const [wayIn, setWayIn] = useState("join");
  const isJoining = wayIn === "join";
  const form = useEditor({
    schema: isJoining ? joiningSchema : foundingSchema,
    defaultValues: BLANK_FORM,
    onSave: (values) => dispatch(signUp(values))
  });

  function onChangeWayIn(value) {
    form.clearErrors();
    setWayIn(value);
  }

  return (
    <NightPage
      message={isJoining ? "Join the firm that invited you." : "Set up your firm. You will be its admin."}
      onBack={navigation.goBack}
      title="Create your account"
    >
      <NightSwitch onChange={onChangeWayIn} options={WAYS_IN} value={wayIn} />
      {isJoining ? (
        <CodeField
          form={form}
          hint={`${CODE_LENGTH} characters, from your manager or admin`}
          label="Invite code"
          name="inviteCode"
          next="name"
        />
      ) : (
        <>
          <TextField
            autoCapitalize="words"
            form={form}
            isDark
            label="Organization name"
            name="organizationName"
            next="name"
          />
          <CurrencyField form={form} isDark />
        </>
      )}
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        form={form}
        isDark
        label="Your name"
        name="name"
        next="email"
      />
      <AccountEmailField form={form} next="password" />
      <NewPasswordField form={form} isDark label="Password" name="password" />
      <FormError form={form} isDark mentionsFields />
      <Button
        isBusy={form.isSaving}
        label={isJoining ? "Join organization" : "Create organization"}
        onPress={form.save}
        variant="night"
      />
      <DiscardGuard form={form} />
    </NightPage>
  );
}
