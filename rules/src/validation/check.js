// Gives { value }, or { fields } with the first message for each field at fault.
export function check(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };

  const fields = {};
  for (const issue of result.error.issues) fields[issue.path[0] ?? "body"] ??= issue.message;
  return { fields };
}
