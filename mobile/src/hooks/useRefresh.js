import { useState } from "react";
import { useDispatch } from "react-redux";
import { syncNow } from "../store/sync/syncThunks";

// Pull to refresh: syncs, and reloads whatever else the screen read from the server.
export function useRefresh(...refreshers) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all([dispatch(syncNow()), ...refreshers.map((refresh) => refresh?.())]);
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
