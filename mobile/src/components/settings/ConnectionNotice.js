import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSelector } from "react-redux";
import { selectIsOffline } from "../../store/sync/connectionSlice";
import Notice from "../feedback/Notice";

// Account and admin changes are not queued, whatever the offline banner promises for other edits.
export default function ConnectionNotice() {
  const isOffline = useSelector(selectIsOffline);
  return isOffline && <Notice icon={WifiOff} message="Changes on this screen need a connection." tone="warning" />;
}
