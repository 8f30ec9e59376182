import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import EmptyState from "../feedback/EmptyState";

// An admin can change a role or a team while one of the manager's screens is open.
export default function NoLongerOverseen({ title = "This person is no longer on your team" }) {
  const navigation = useNavigation();

  return (
    <EmptyState
      actionLabel="Go back"
      icon={Lock}
      message="Ask an admin if that is a mistake."
      onAction={navigation.goBack}
      title={title}
      tone="neutral"
    />
  );
}
