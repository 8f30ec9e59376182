import { createTurns } from "@fieldpace/rules/turns";
import { shallowEqual } from "react-redux";
import { selectAccount } from "../session/sessionSlice";

/**
 * Calls `catchUp({ isResuming, isStopped })` while a user is signed in: whenever one of the values that `selectInputs`
 * lists changes, and on each return to the app. Two calls never overlap, and changes made meanwhile share one call.
 * `isResuming` marks the first call after a start, a sign-in or a return, when the phone itself may have changed.
 */
export function followStore(store, device, { selectInputs, catchUp }) {
  const inTurn = createTurns();
  let inputs = null;
  let nextCall = null;
  let isResuming = true;
  let isListening = true;
  let leavingAccount = null;

  function isStopped() {
    const account = selectAccount(store.getState());
    return !isListening || !account || account === leavingAccount;
  }

  function call() {
    nextCall = null;
    if (isStopped()) return null;

    const options = { isResuming, isStopped };
    isResuming = false;
    return catchUp(options);
  }

  // Each call works from the whole state, so the next one makes up for one that failed.
  function request() {
    nextCall ??= inTurn(call).catch(() => {});
    return nextCall;
  }

  const leaveStore = store.subscribe(() => {
    const latest = isStopped() ? null : selectInputs(store.getState());
    if (!shallowEqual(latest, inputs)) request();
    inputs = latest;
  });

  const leaveLifecycle = device.lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    isResuming = true;
    request();
  });

  return {
    // Resolves after a call that has seen the state and the time as they are now.
    settled: request,

    // Waits for the call under way, and makes no more until the next sign-in.
    pause() {
      leavingAccount = selectAccount(store.getState());
      isResuming = true;
      return request();
    },

    stop() {
      isListening = false;
      leaveStore();
      leaveLifecycle();
    }
  };
}
