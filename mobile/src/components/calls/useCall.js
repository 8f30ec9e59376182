import { useDispatch } from "react-redux";
import { callProspect } from "../../store/pipeline/callThunks";
import { showToast } from "../feedback/toasts";

// Gives a function that dials a prospect. CallOutcomePrompt then asks how it went.
export function useCall() {
  const dispatch = useDispatch();

  return async (prospect) => {
    if (!(await dispatch(callProspect(prospect)))) showToast(`The call to ${prospect.phone} was not started`);
  };
}
