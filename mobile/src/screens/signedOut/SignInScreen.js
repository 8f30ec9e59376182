import { signInSchema } from "@fieldpace/rules/validation/account";
import { StyleSheet, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/basics/Button";
import Notice from "../../components/feedback/Notice";
import FormError from "../../components/forms/FormError";
import PasswordField from "../../components/forms/PasswordField";
import AccountEmailField from "../../components/signedOut/AccountEmailField";
import NightPage from "../../components/signedOut/NightPage";
import { colors, textStyles } from "../../constants/theme";
import { useEditor } from "../../hooks/useEditor";
import { selectEndReason } from "../../store/session/sessionSlice";
import { signIn } from "../../store/session/sessionThunks";

const END_NOTICES = {
  expired: { tone: "info", message: "Your sign-in has ended. Sign in again, and any unsent changes will go out." },
  deactivated: { tone: "warning", message: "Your account has been deactivated. Ask your admin if that is a mistake." }
};

export default function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const notice = END_NOTICES[useSelector(selectEndReason)];
  const form = useEditor({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSave: (values) => dispatch(signIn(values))
  });

  return (
    <NightPage message="Your goals, tasks and pipeline are waiting." title="Welcome back">
      {notice && <Notice {...notice} />}
      <AccountEmailField form={form} next="password" />
      <PasswordField
        form={form}
        isDark
        label="Password"
        name="password"
        onSubmitEditing={form.save}
        returnKeyType="go"
      />
      <FormError form={form} isDark />
      <Button
        label="Forgot your password?"
        onPress={() => navigation.navigate("ResetCode", { email: form.getValues("email") })}
        style={styles.forgot}
        variant="nightLink"
      />
      <Button isBusy={form.isSaving} label="Sign in" onPress={form.save} variant="night" />
      <View style={styles.newcomer}>
        <Text style={[textStyles.body, styles.question]}>New here?</Text>
        <Button
          label="Create or join an organization"
          onPress={() => navigation.navigate("NewAccount")}
          variant="nightLink"
        />
      </View>
    </NightPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: "flex-end", marginVertical: -8 },
  newcomer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 5,
    marginBottom: -6
  },
  question: { color: colors.onNightMuted }
});
