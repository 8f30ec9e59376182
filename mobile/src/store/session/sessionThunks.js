import { startSyncLoop } from "../../services/server/syncLoop";
import { openUserStorage } from "../../storage/userStorage";
import { noteReachable } from "../sync/connectionSlice";
import { syncOnce } from "../sync/syncThunks";
import { sessionEnded, sessionOpened } from "./sessionSlice";

function openSession({ tokens, account }) {
  return async (dispatch, getState, services) => {
    const { api, device } = services;
    const storage = openUserStorage(device.keyValue, account.user.id);
    const stored = await storage.load();

    api.open(tokens);
    const syncLoop = startSyncLoop({
      syncOnce: () => dispatch(syncOnce()),
      isForeground: device.lifecycle.isForeground
    });
    services.session = { storage, syncLoop, reportedZone: null, ending: null };
    dispatch(sessionOpened({ account, ...stored }));
    syncLoop.request();
  };
}

// Resolves once the stored sign-in, cache and queue are in the store. It asks nothing of the network.
export function resumeSession() {
  return async (dispatch, getState, { signInStorage }) => {
    // Android cannot decrypt the secure store once its key is lost. Signing in again finds the queue as it was.
    const signIn = await signInStorage.load().catch(() => null);
    const startSignedOut = () => dispatch(sessionEnded(null));
    await (signIn ? dispatch(openSession(signIn)).catch(startSignedOut) : startSignedOut());
  };
}

function enter(url, data) {
  return async (dispatch, getState, { api, signInStorage }) => {
    const { accessToken, refreshToken, user, organization } = await api.callSignedOut({ method: "post", url, data });
    const signIn = { tokens: { accessToken, refreshToken }, account: { user, organization } };
    await signInStorage.save(signIn);
    dispatch(noteReachable(true));
    await dispatch(openSession(signIn));
  };
}

export function signIn(values) {
  return enter("/auth/login", values);
}

export function signInWithResetCode(values) {
  return enter("/auth/reset-password", values);
}

export function signUp(values) {
  return (dispatch, getState, { device }) =>
    dispatch(enter("/auth/signup", { ...values, timeZone: device.timeZone() }));
}

// Unsent edits stay on the phone, under their user's keys, and go out when that user signs in again.
async function closeSession(reason, { api, session, signInStorage, watchers }) {
  const stopping = session.syncLoop.stop();
  await Promise.allSettled(watchers.map((watcher) => watcher.clear?.(reason)));
  const { refreshToken } = api.close();
  await stopping;

  await Promise.allSettled([session.storage.clearCopies()]);
  await signInStorage.clear();
  if (reason === "signedOut") {
    // Offline, the token is simply forgotten here, and runs out on the server.
    api.callSignedOut({ method: "post", url: "/auth/logout", data: { refreshToken } }).catch(() => {});
  }
}

export function endSession(reason) {
  return (dispatch, getState, services) => {
    services.session.ending ??= closeSession(reason, services).finally(() => dispatch(sessionEnded(reason)));
    return services.session.ending;
  };
}

export function signOut() {
  return endSession("signedOut");
}
