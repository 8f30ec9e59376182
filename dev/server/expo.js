import { spawn } from "node:child_process";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const { resolve } = createRequire(import.meta.url);
const DEV_FOLDER = path.join(import.meta.dirname, "..");

// Expo serves public/ as it is, and the preview loads Skia's browser build from there.
function publishCanvasKit() {
  const folder = path.dirname(resolve("canvaskit-wasm/bin/full/canvaskit.js"));
  for (const file of ["canvaskit.js", "canvaskit.wasm"]) {
    cpSync(path.join(folder, file), path.join(DEV_FOLDER, "public", file));
  }
}

// Runs Expo's command line on the dev entry, with no account and no calls to Expo's servers.
export function spawnExpo(args, env) {
  publishCanvasKit();
  return spawn(process.execPath, [resolve("expo/bin/cli"), ...args], {
    cwd: DEV_FOLDER,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env }
  });
}
