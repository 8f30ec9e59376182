import { BackHandler } from "react-native";

// Android's back button or gesture. The latest listener hears it first, and keeps it by returning true.
export default {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
    return () => subscription.remove();
  }
};
