import { answersOutdated } from "../server/answersSlice";
import { noteReachable } from "./connectionSlice";
import { syncNow } from "./syncThunks";

// Syncs on reconnect and on foreground. Only an answer from our own server takes the offline banner away.
export default function watchConnection(store, { device }) {
  const stopNetwork = device.network.subscribe((isConnected) => {
    store.dispatch(isConnected ? syncNow() : noteReachable(false));
  });

  const stopLifecycle = device.lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    store.dispatch(syncNow());
    store.dispatch(answersOutdated());
  });

  return {
    stop() {
      stopNetwork();
      stopLifecycle();
    }
  };
}
