import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import { selectNotSaved } from "../../store/edits/queueSlice";
import { showErrorToast } from "../feedback/toasts";

// Says why, at the moment that the server refuses an edit. Refusals from before this start are left to the banner.
export function useRefusalToast() {
  const notSaved = useSelector(selectNotSaved);
  const known = useRef(notSaved);

  useEffect(() => {
    const latest = notSaved.at(-1);
    if (latest && !known.current.includes(latest)) showErrorToast(`Not saved. ${latest.refusal}\n“${latest.label}”`);
    known.current = notSaved;
  }, [notSaved]);
}
