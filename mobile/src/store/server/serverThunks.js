import { selectWaitingCount } from "../edits/queueSlice";
import { syncNow } from "../sync/syncThunks";
import {
  answerFailed,
  answerKey,
  answerReceived,
  answerRestored,
  answersOutdated,
  selectAnswer,
  selectIsOvertaken,
  selectRevision
} from "./answersSlice";

// For changes that need a connection, such as an admin's. Gives the answer's body, or throws a ServerError.
export function callServer(config) {
  return async (dispatch, getState, { api }) => {
    if (selectWaitingCount(getState()) > 0) await dispatch(syncNow());
    const body = await api.call(config);

    if ((config.method ?? "get").toLowerCase() !== "get") {
      await dispatch(syncNow());
      dispatch(answersOutdated());
    }
    return body;
  };
}

function updateAnswer(key, revision, fetchData) {
  return async (dispatch, getState, { device, session }) => {
    const isWanted = () => !session.ending && !selectIsOvertaken(getState(), key, revision);
    try {
      const answer = { data: await fetchData(), fetchedAt: new Date(device.now()).toISOString() };
      if (!isWanted()) return;
      dispatch(answerReceived({ key, answer, revision }));
      await session.storage.saveAnswer(key, answer);
    } catch ({ message, status, isUnreachable }) {
      if (!isWanted()) return;
      dispatch(answerFailed({ key, error: { message, status, isUnreachable } }));
      if (isUnreachable) dispatch(syncNow());
      else await session.storage.saveAnswer(key, null);
    }
  };
}

function restoreAnswer(key) {
  return async (dispatch, getState, { session }) => {
    const revision = selectRevision(getState());
    const answer = await session.storage.readAnswer(key);
    if (answer && !session.ending && !selectIsOvertaken(getState(), key, revision)) {
      dispatch(answerRestored({ key, answer }));
    }
  };
}

async function withNextPage(api, url, params, list) {
  const page = await api.call({ url, params: { ...params, after: list.next } });
  // A row that was changed between two pages can come twice.
  const ids = new Set(page.items.map((item) => item.id));
  const items = [...list.items.filter((item) => !item.id || !ids.has(item.id)), ...page.items];
  return { ...list, items, next: page.next };
}

// Shows the stored copy at once, sends the queue so that the answer includes it, and then asks the server.
// A list is read as far as it had been before, so that it does not shrink under the user's thumb.
export function loadAnswer(url, params) {
  return async (dispatch, getState, { api }) => {
    const key = answerKey(url, params);
    if (!selectAnswer(getState(), key)) await dispatch(restoreAnswer(key));
    if (selectWaitingCount(getState()) > 0) await dispatch(syncNow());

    const lengthBefore = selectAnswer(getState(), key)?.data?.items?.length ?? 0;
    await dispatch(
      updateAnswer(key, selectRevision(getState()), async () => {
        let data = await api.call({ url, params });
        while (data.next && data.items?.length < lengthBefore) data = await withNextPage(api, url, params, data);
        return data;
      })
    );
  };
}

// The longer list keeps the revision of its first page, so that the edits made since are still laid over it.
export function loadNextPage(url, params) {
  return async (dispatch, getState, { api }) => {
    const key = answerKey(url, params);
    const { data: list, revision } = selectAnswer(getState(), key) ?? {};
    if (!list?.next) return;

    await dispatch(updateAnswer(key, revision, () => withNextPage(api, url, params, list)));
    const wasReloadedMeanwhile = selectAnswer(getState(), key)?.revision > revision;
    if (wasReloadedMeanwhile) await dispatch(loadNextPage(url, params));
  };
}
