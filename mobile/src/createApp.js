import { Provider } from "react-redux";
import { DeviceContext } from "./hooks/useDevice";
import RootNavigator from "./navigation/RootNavigator";
import { createAppStore } from "./store/createAppStore";

// Builds the app around the outside world that an entry point hands in.
export function createApp({ apiUrl, device }) {
  const { store, ready, settled, stop } = createAppStore({ apiUrl, device });

  function App() {
    return (
      <Provider store={store}>
        <DeviceContext value={device}>
          <RootNavigator />
        </DeviceContext>
      </Provider>
    );
  }

  return { App, store, ready, settled, stop };
}
