import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { importFile } from "../../store/transfer/importThunks";

const NO_ANSWER = "The server did not answer. It is safe to try again: nothing is imported twice.";

// `sentShare` is null until the import starts, and then how much of the file has been sent.
export function useImportSending(file, choices, onImported) {
  const dispatch = useDispatch();
  const { newId } = useDevice();
  const [sentShare, setSentShare] = useState(null);
  const [failure, setFailure] = useState(null);
  const isUnderWay = useRef(false);
  // An import that got no answer may have been saved, so it is sent again under the same key.
  const unanswered = useRef(null);

  async function send() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setFailure(null);
    setSentShare(0);

    const key = unanswered.current?.choices === choices ? unanswered.current.key : newId();
    const onSent = (share) => isUnderWay.current && setSentShare(share);
    try {
      onImported(await dispatch(importFile(file, choices, { key, onSent })));
    } catch (error) {
      unanswered.current = error.isUnreachable ? { choices, key } : null;
      setFailure(error.isUnreachable ? NO_ANSWER : error.message);
    }
    isUnderWay.current = false;
    setSentShare(null);
  }

  return { send, sentShare, failure };
}
