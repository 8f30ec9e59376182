import { registerRootComponent } from "expo";
import browserDevice from "./browserDevice";

// Screenshots name an API of their own in the address.
const apiPort = new URLSearchParams(location.search).get("apiPort") ?? process.env.EXPO_PUBLIC_DEV_API_PORT;
const apiUrl = `http://${location.hostname}:${Number(apiPort)}`;

// Skia looks for CanvasKit as it loads, so the app can be required only once that is there.
async function start() {
  globalThis.CanvasKit = await globalThis.CanvasKitInit();
  const { createApp } = require("@fieldpace/mobile/src/createApp");
  registerRootComponent(createApp({ apiUrl, device: browserDevice }).App);
}

// A phone draws no focus ring over a field's own border, and never squeezes an icon.
const AS_ON_A_PHONE = "input:focus, textarea:focus { outline: none } svg { flex-shrink: 0 }";
document.head.insertAdjacentHTML("beforeend", `<style>${AS_ON_A_PHONE}</style>`);

// Imported, CanvasKit would break the phone's bundles, which hold this file too. ../server/expo.js puts it in public/.
const script = document.createElement("script");
script.src = "/canvaskit.js";
script.onload = start;
document.head.append(script);
