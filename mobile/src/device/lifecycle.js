import { AppState } from "react-native";

// iOS is only "inactive" under a phone call or a permission prompt. That counts as away, so that the app hears of the
// return from either.
export default {
  isForeground: () => AppState.currentState === "active",

  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
    return () => subscription.remove();
  }
};
