import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import EmptyState from "./EmptyState";

const UNREACHABLE = {
  icon: CloudOff,
  title: "This needs a connection",
  message: "There is no copy of it on this phone yet. Try again when you have a signal."
};

export default function ErrorState({ error, onRetry }) {
  const wording =
    error.status === undefined
      ? UNREACHABLE
      : { icon: TriangleAlert, title: "This did not load", message: error.message };

  return <EmptyState actionLabel="Try again" onAction={onRetry} tone="warning" {...wording} />;
}
