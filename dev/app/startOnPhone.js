import { createApp } from "@fieldpace/mobile/src/createApp";
import phoneDevice from "@fieldpace/mobile/src/device/phoneDevice";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

// The dev API runs on the computer that served this bundle.
const [host] = Constants.expoConfig.hostUri.split(":");
const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;

registerRootComponent(createApp({ apiUrl, device: phoneDevice }).App);
