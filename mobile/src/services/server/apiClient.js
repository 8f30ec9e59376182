import axios from "axios";
import ServerError from "./ServerError";

const TIME_OUT_MS = 15_000;
const SLOW_AFTER_MS = 1000;
// Our server stamps every answer. One without the stamp comes from a proxy or a hotel's login page.
const TIME_HEADER = "fieldpace-time";

// The one way to the server. `listener` hears of slow calls, the server's clock and the sign-in.
export function createApiClient({ apiUrl, device, listener }) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIME_OUT_MS,
    adapter: device.httpAdapter,
    responseType: "json",
    transitional: { silentJSONParsing: false },
    validateStatus: null
  });
  let signIn = null;

  async function fetchResponse(config) {
    let isSlow = false;
    const timer = setTimeout(() => {
      isSlow = true;
      listener.onSlowCalls(+1);
    }, SLOW_AFTER_MS);

    const response = await http.request(config).catch(() => null);
    clearTimeout(timer);
    if (isSlow) listener.onSlowCalls(-1);
    return response?.headers[TIME_HEADER] ? response : null;
  }

  async function callSignedOut(config) {
    const sentAt = device.now();
    const response = await fetchResponse(config);
    if (config.signal?.aborted) throw new ServerError();

    if (response) listener.onServerTime({ sentAt, serverTime: Date.parse(response.headers[TIME_HEADER]) });
    if (!response || response.status >= 400) throw new ServerError(response);
    return response.data;
  }

  async function refreshTokens(current) {
    const { accessToken, refreshToken } = await callSignedOut({
      method: "post",
      url: "/auth/refresh",
      data: { refreshToken: current.tokens.refreshToken },
      signal: current.calls.signal
    });
    // The new tokens are stored before they are used, because using them retires the old ones.
    await listener.onTokens({ accessToken, refreshToken });
    current.tokens = { accessToken, refreshToken };
  }

  async function callWithTokens(current, config) {
    const send = ({ accessToken }) =>
      callSignedOut({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
        signal: current.calls.signal
      });

    const tried = current.tokens;
    try {
      return await send(tried);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    if (current.tokens === tried) {
      current.refreshing ??= refreshTokens(current).finally(() => (current.refreshing = null));
      await current.refreshing;
    }
    return send(current.tokens);
  }

  async function call(config) {
    if (!signIn) throw new ServerError();
    try {
      return await callWithTokens(signIn, config);
    } catch (error) {
      if (error.code === "deactivated") listener.onSignInEnded("deactivated");
      if (error.code === "signInEnded") listener.onSignInEnded("expired");
      throw error;
    }
  }

  function open(tokens) {
    signIn = { tokens, calls: new AbortController(), refreshing: null };
  }

  // Cuts off the calls under way, so that no answer for this user reaches the next one. Gives the last tokens.
  function close() {
    const ended = signIn;
    signIn = null;
    ended?.calls.abort();
    return ended?.tokens;
  }

  return { call, callSignedOut, open, close };
}
