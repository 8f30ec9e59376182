import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { useSelector } from "react-redux";
import { selectRecord } from "../store/records/recordSelectors";
import { selectAnsweredRecord } from "../store/server/answerSelectors";
import { useServerAnswer } from "./useServerAnswer";

// One record: the user's own from the phone, and anyone else's from the list that led here until the server answers.
// `record` is null when it is gone or not yet known.
export function useRecord(collection, id) {
  const held = useSelector((state) => selectRecord(state, collection, id));
  const isRemote = Boolean(id) && held === undefined;
  const answered = useSelector((state) => (isRemote ? selectAnsweredRecord(state, collection, id) : undefined));
  const { isLoading, error, fetchedAt, refresh } = useServerAnswer(
    isRemote ? `${COLLECTION_PATHS[collection]}/${id}` : null
  );

  const record = held ?? answered ?? null;
  return { record, isLoading: isLoading && answered === undefined, error, fetchedAt, refresh };
}
