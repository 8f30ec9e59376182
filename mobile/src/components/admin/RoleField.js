import { ROLES } from "@fieldpace/rules/validation/organization";
import ChipsField from "../forms/ChipsField";
import { ROLE_TEXTS } from "../settings/roles";

const OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_TEXTS[role].label }));

export default function RoleField({ form }) {
  const { powers } = ROLE_TEXTS[form.watch("role")];
  return <ChipsField form={form} hint={powers} label="Role" name="role" options={OPTIONS} />;
}
