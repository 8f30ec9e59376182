import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { selectProspectSharing } from "../../store/pipeline/prospectSelectors";
import Notice from "../feedback/Notice";

// `name` is "phone" or "email". It only points the match out, since a couple or a firm's staff may share either.
export default function DuplicateNotice({ form, name, prospectId }) {
  const navigation = useNavigation();
  const typed = useWatch({ control: form.control, name });
  const twin = useSelector((state) => selectProspectSharing(state, { [name]: typed }, prospectId));
  if (!twin) return null;

  return (
    <Notice
      actionLabel="View"
      icon={Copy}
      message={`${twin.prospectName} is already in your pipeline with this ${name}`}
      onAction={() => navigation.navigate("ProspectDetail", { id: twin.id })}
      tone="warning"
    />
  );
}
