import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { showErrorToast } from "../components/feedback/toasts";

// Runs a thunk that makes a file and opens the share sheet. Android refuses a second sheet, so a second tap is ignored.
export function useSharing() {
  const dispatch = useDispatch();
  const [isSharing, setIsSharing] = useState(false);
  const isUnderWay = useRef(false);

  async function share(thunk) {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setIsSharing(true);
    try {
      await dispatch(thunk);
    } catch {
      showErrorToast("The file could not be shared. Check the phone's free space, then try again.");
    }
    isUnderWay.current = false;
    setIsSharing(false);
  }

  return { isSharing, share };
}
