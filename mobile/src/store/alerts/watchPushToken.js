import { followStore } from "../phone/followStore";
import { savePhoneSetting, selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectIsOffline } from "../sync/connectionSlice";
import { selectNotificationAccess } from "./alertsSlice";

const TOKEN_SETTING = "pushToken";
const SIGN_OUT_TIME_OUT_MS = 2000;

const selectCanRegister = (state) => selectNotificationAccess(state) === "granted" && !selectIsOffline(state);

// Registers this phone with the server's push gateway. A phone that has no token still gets everything by sync.
export default function watchPushToken(store, { device, api }) {
  const registeredToken = () => selectPhoneSetting(store.getState(), TOKEN_SETTING);
  const saveToken = (value) => store.dispatch(savePhoneSetting(TOKEN_SETTING, value));

  function unregister(pushToken, options) {
    return api.call({ method: "delete", url: `/devices/${encodeURIComponent(pushToken)}`, ...options });
  }

  const follower = followStore(store, device, {
    selectInputs: (state) => [selectCanRegister(state)],

    async catchUp({ isStopped }) {
      if (!selectCanRegister(store.getState())) return;
      const phone = await device.notifications.getPushToken();
      if (isStopped() || phone.pushToken === registeredToken()) return;

      if (registeredToken()) await unregister(registeredToken());
      await api.call({ method: "post", url: "/devices", data: phone });
      if (!isStopped()) await saveToken(phone.pushToken);
    }
  });

  // After a deactivation the server has removed the device itself, and after an expiry it would refuse the call.
  async function clear(reason) {
    // Not awaited: without a connection, iOS never answers a request for its token.
    follower.pause();
    const pushToken = registeredToken();
    if (!pushToken) return;

    await saveToken(null);
    if (reason === "signedOut") await unregister(pushToken, { timeout: SIGN_OUT_TIME_OUT_MS });
  }

  return { stop: follower.stop, clear };
}
