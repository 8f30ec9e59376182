import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { showErrorToast } from "../components/feedback/toasts";

// For a button with no form: runs one thunk at a time, and shows a failure in a toast.
export function useAction() {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the button has been drawn as busy.
  const isRunning = useRef(false);

  async function run(thunk, onDone) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      const result = await dispatch(thunk);
      onDone?.(result);
    } catch (error) {
      showErrorToast(error.message);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
