import { useDispatch } from "react-redux";
import { showUndoToast } from "../components/feedback/toasts";
import { removeRecords, restoreRecord } from "../store/edits/editThunks";

// Gives a function that deletes records, with one Undo for all. It resolves with whether they were deleted.
export function useDeleteWithUndo(collection) {
  const dispatch = useDispatch();

  return async function deleteWithUndo(records, message) {
    const removed = await dispatch(removeRecords(collection, records));
    if (!removed?.length) return false;
    showUndoToast(message, () => removed.forEach((record) => dispatch(restoreRecord(collection, record))));
    return true;
  };
}
