import { AxiosError } from "axios";

export function unreachable(request) {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
}

// Carries real requests to the backend, unless a test cuts the connection or steps in between.
export default function fakeNetwork() {
  const listeners = new Set();
  const requests = [];
  let isConnected = true;
  let interceptor = null;

  async function httpAdapter(request) {
    if (!isConnected) throw unreachable(request);
    requests.push(request);
    const send = () => globalThis.nodeHttpAdapter({ ...request, proxy: false });
    const response = await (interceptor ? interceptor(request, send) : send());
    if (!isConnected) throw unreachable(request);
    return response;
  }

  return {
    httpAdapter,
    requests,

    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },

    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },

    // `handler(request, send)` answers in the server's place, and may call `send()` to reach it. Null ends that.
    intercept(handler) {
      interceptor = handler;
    },
    // Holds up every request, and gives the function that lets them through.
    hold() {
      let letThrough;
      const held = new Promise((resolve) => (letThrough = resolve));
      interceptor = (request, send) => held.then(send);
      return letThrough;
    }
  };
}
