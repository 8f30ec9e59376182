import TextField from "../forms/TextField";

export default function CodeField(fieldProps) {
  return <TextField autoCapitalize="characters" autoComplete="off" autoCorrect={false} isDark {...fieldProps} />;
}
