import { actsFor } from "@fieldpace/rules/access";
import { useSelector } from "react-redux";
import { selectUsers, selectViewer } from "../../store/records/organizationSelectors";
import PickerField from "./PickerField";

// `among` is "overseen" or "everyone". Someone who has left is listed only on a record that is still theirs.
export default function OwnerField({ form, name = "ownerId", among = "overseen", ...pickerProps }) {
  const viewer = useSelector(selectViewer);
  const users = useSelector(selectUsers);
  const firstOwnerId = form.formState.defaultValues[name];

  const canBeChosen = (user) => user.active && (among === "everyone" || actsFor(viewer, user.id));
  const others = users.filter((user) => user.id !== viewer.id && (canBeChosen(user) || user.id === firstOwnerId));
  const options = [{ value: viewer.id, label: "Me" }, ...others.map((user) => ({ value: user.id, label: user.name }))];

  return <PickerField form={form} label="Owner" name={name} options={options} {...pickerProps} />;
}
