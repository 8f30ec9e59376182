import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { answerKey, selectAnswer, selectRevision } from "../store/server/answersSlice";
import { loadAnswer, loadNextPage } from "../store/server/serverThunks";
import { useSteadyValue } from "./useSteadyValue";

// Loads now, and again whenever the revision rises. A rise during a load leads to one more load, not one each.
function keepLoaded(store, load) {
  let loadedRevision = null;
  let isBusy = false;
  let isStopped = false;

  async function loadIfOutdated() {
    const revision = selectRevision(store.getState());
    if (isStopped || isBusy || revision === loadedRevision) return;
    loadedRevision = revision;
    isBusy = true;
    await load();
    isBusy = false;
    loadIfOutdated();
  }

  loadIfOutdated();
  const unsubscribe = store.subscribe(loadIfOutdated);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

// The server's answer for a screen in view; a null url asks nothing. Offline, `data` is the last copy, from
// `fetchedAt`, and `error` is set beside it.
export function useServerAnswer(url, inlineParams) {
  const store = useStore();
  const dispatch = useDispatch();
  const params = useSteadyValue(inlineParams);
  const key = url && answerKey(url, params);
  const answer = useSelector((state) => (key ? selectAnswer(state, key) : undefined));
  const isPaging = useRef(false);

  const refresh = useCallback(async () => url && dispatch(loadAnswer(url, params)), [dispatch, url, params]);

  const loadMore = useCallback(async () => {
    if (!url || isPaging.current) return;
    isPaging.current = true;
    await dispatch(loadNextPage(url, params));
    isPaging.current = false;
  }, [dispatch, url, params]);

  useFocusEffect(useCallback(() => (url ? keepLoaded(store, refresh) : undefined), [store, url, refresh]));

  return {
    data: answer?.data,
    fetchedAt: answer?.fetchedAt,
    revision: answer?.revision,
    error: answer?.error ?? null,
    isLoading: Boolean(url) && !answer,
    hasMore: Boolean(answer?.data?.next),
    loadMore,
    refresh
  };
}
