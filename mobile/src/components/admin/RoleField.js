import { ROLES } from "@fieldpace/rules/validation/organization";
import { ROLE_TEXTS } from "../../constants/roles";
import ChipsField from "../forms/ChipsField";

const OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_TEXTS[role].label }));

export default function RoleField({ form }) {
  const { powers } = ROLE_TEXTS[form.watch("role")];
  return <ChipsField form={form} hint={powers} label="Role" name="role" options={OPTIONS} />;
}
