import Share2 from "lucide-react-native/icons/share-2";
import { useDevice } from "../../hooks/useDevice";
import Button from "../basics/Button";
import { showErrorToast } from "../feedback/toasts";

export default function ShareButton({ text, ...buttonProps }) {
  const { links } = useDevice();

  function onShare() {
    links.shareText(text).catch(() => showErrorToast("The share sheet could not open. Try again."));
  }

  return <Button icon={Share2} onPress={onShare} {...buttonProps} />;
}
