import TextField from "../forms/TextField";

export default function AccountEmailField({ form, next }) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      form={form}
      isDark
      keyboardType="email-address"
      label="Email"
      name="email"
      next={next}
      // iOS pairs a saved password with the field that is marked as the username.
      textContentType="username"
    />
  );
}
