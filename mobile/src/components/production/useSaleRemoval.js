import { useDispatch } from "react-redux";
import { removeRecord, restoreRecord } from "../../store/edits/editThunks";
import { showUndoToast } from "../feedback/toasts";

// Gives a function that deletes sales, with one Undo for all. It resolves with whether any was deleted.
export function useSaleRemoval() {
  const dispatch = useDispatch();

  return async (sales) => {
    const results = await Promise.all(sales.map((sale) => dispatch(removeRecord("production", sale))));
    const removed = results.filter(Boolean);
    if (removed.length === 0) return false;

    const onUndo = () => removed.forEach((sale) => dispatch(restoreRecord("production", sale)));
    showUndoToast(removed.length === 1 ? "Sale deleted" : `${removed.length} sales deleted`, onUndo);
    return true;
  };
}
