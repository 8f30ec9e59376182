import { namedOption } from "../../utils/options";
import SelectField from "../forms/SelectField";

const NO_TEAM = { value: null, label: "No team" };

export default function TeamField({ form, teams, isRequired, hint }) {
  const options = teams.map(namedOption);
  return (
    <SelectField
      form={form}
      hint={hint}
      label="Team"
      name="teamId"
      options={isRequired ? options : [...options, NO_TEAM]}
    />
  );
}
