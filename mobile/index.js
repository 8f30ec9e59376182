import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import phoneDevice from "./src/device/phoneDevice";

// app.config.js refuses to build without an HTTPS address here.
const apiUrl = process.env.EXPO_PUBLIC_FIELDPACE_URL;

// Made at load, not in a component: the system runs a background sync without showing any screen.
const { App } = createApp({ apiUrl, device: phoneDevice });

registerRootComponent(App);
