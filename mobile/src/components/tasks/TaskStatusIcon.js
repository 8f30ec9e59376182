import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import { colors, tones } from "../../constants/theme";

// An open task that the user may not complete gets a dashed ring, so that it does not look like a checkbox.
export default function TaskStatusIcon({ status, canEdit }) {
  if (status === "done") return <CircleCheck color={tones.success.text} size={27} />;

  const OpenIcon = canEdit ? Circle : CircleDashed;
  const Icon = status === "cancelled" ? CircleSlash : OpenIcon;
  return <Icon color={colors.inputBorder} size={27} strokeWidth={1.6} />;
}
