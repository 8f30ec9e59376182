import { activityNoun } from "@fieldpace/rules/goals/activityNoun";
import { useDispatch } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { removeRecords } from "../../store/edits/editThunks";
import { logTallies } from "../../store/goals/tallyThunks";
import { showUndoToast } from "../feedback/toasts";

// Gives a function that logs tallies, with a tick to feel and an Undo.
export function useTally() {
  const dispatch = useDispatch();
  const { haptics } = useDevice();

  return async function tally(activityType, count, day) {
    const tallies = await dispatch(logTallies(activityType, count, day));
    if (!tallies) return null;

    haptics.tick();
    showUndoToast(`Logged ${count} ${activityNoun(activityType.name, count)}`, () =>
      dispatch(removeRecords("tasks", tallies))
    );
    return tallies;
  };
}
