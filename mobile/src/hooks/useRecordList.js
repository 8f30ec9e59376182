import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIdsInScope } from "../store/records/ownerSelectors";
import { filterRecords, sortRecords } from "../store/records/recordFilters";
import { selectHasLoaded, selectOwnRecords } from "../store/records/recordSelectors";
import { listWithEdits, selectEditsSince } from "../store/server/answerSelectors";
import { selectMyId } from "../store/session/sessionSlice";
import { selectIsOffline } from "../store/sync/connectionSlice";
import { syncNow } from "../store/sync/syncThunks";
import { useServerAnswer } from "./useServerAnswer";
import { useSteadyValue } from "./useSteadyValue";

const NONE = [];
const NOT_PULLED = { message: "This has not reached the phone yet. Try again when you have a signal." };

// The user's own lists stand as the first pull does.
function useOwnListState() {
  const dispatch = useDispatch();
  const isRead = useSelector(selectHasLoaded);
  const error = useSelector((state) => (!selectHasLoaded(state) && selectIsOffline(state) ? NOT_PULLED : null));
  return { isRead, isLoading: !isRead && !error, error, refresh: () => dispatch(syncNow()) };
}

// The records that match a list route's filter: from the phone when they are the user's own, and otherwise from the
// server, a page at a time. The queue is laid over both. A null filter gives no records.
// Until a list `isRead`, its items may be no more than those that were edited on this phone.
export function useRecordList(collection, inlineFilter) {
  const filter = useSteadyValue(inlineFilter);
  const myId = useSelector(selectMyId);
  const isOwn = Boolean(filter) && filter.ownerId === myId;
  const isRemote = Boolean(filter) && !isOwn;

  const answer = useServerAnswer(isRemote ? COLLECTION_PATHS[collection] : null, filter);
  const edits = useSelector((state) => (isRemote ? selectEditsSince(state, collection, answer.revision) : NONE));
  const ownerIds = useSelector((state) => (filter?.scope ? selectIdsInScope(state, filter.scope) : null));
  const own = useSelector((state) => (isOwn ? selectOwnRecords(state, collection) : NONE));
  const ownState = useOwnListState();

  const items = useMemo(() => {
    if (isOwn) return sortRecords(filterRecords(own, { ...filter, ownerId: null }), collection, filter);
    return listWithEdits(answer.data?.items ?? NONE, edits, collection, { ...filter, scope: null, ownerIds });
  }, [isOwn, own, answer.data, edits, collection, filter, ownerIds]);

  return { ...answer, isRead: Boolean(answer.data), ...(isOwn && ownState), items };
}
