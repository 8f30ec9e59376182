import network from "../../src/device/network";

// As on iOS, the native side says nothing of whether the internet is in reach, which is when NetInfo would poll.
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeModule", () => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: "wifi", isConnected: true })
}));

test("watching the connection calls no outside address", async () => {
  globalThis.fetch = jest.fn();

  const isConnected = await new Promise((resolve) => network.subscribe(resolve));

  expect(isConnected).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
