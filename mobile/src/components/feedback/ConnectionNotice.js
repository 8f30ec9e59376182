import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSelector } from "react-redux";
import { selectIsOffline } from "../../store/sync/connectionSlice";
import Notice from "./Notice";

// Account and admin changes, imports and exports are not queued, whatever the offline banner promises for other edits.
export default function ConnectionNotice({ message = "Changes on this screen need a connection." }) {
  const isOffline = useSelector(selectIsOffline);
  return isOffline && <Notice icon={WifiOff} message={message} tone="warning" />;
}
