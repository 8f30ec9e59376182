import { selectOwnGoalActual, selectOwnRunningGoals } from "./goalSelectors";

// Calls `listener(goal)` when an edit on this phone takes one of the user's running goals to its target, once for each
// goal. A goal that was reached elsewhere arrives marked as achieved, with a notification. Gives an unsubscribe.
export function onGoalReached(store, listener) {
  const seenShort = new Set();
  const seenReached = new Set();

  function look() {
    const state = store.getState();
    for (const goal of selectOwnRunningGoals(state)) {
      if (goal.status === "achieved") seenReached.add(goal.id);
      if (seenReached.has(goal.id)) continue;

      if (selectOwnGoalActual(state, goal) < goal.target) {
        seenShort.add(goal.id);
      } else {
        seenReached.add(goal.id);
        if (seenShort.has(goal.id)) listener(goal);
      }
    }
  }

  look();
  return store.subscribe(look);
}
