import { spawn } from "node:child_process";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const { resolve } = createRequire(import.meta.url);
const DEV_FOLDER = path.join(import.meta.dirname, "..");

export const EXPO_CLI = resolve("expo/bin/cli");
// Expo needs no account, and makes no calls to its own servers.
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

// Expo serves public/ as it is, and the preview loads Skia's browser build from there.
function publishCanvasKit() {
  const folder = path.dirname(resolve("canvaskit-wasm/bin/full/canvaskit.js"));
  for (const file of ["canvaskit.js", "canvaskit.wasm"]) {
    cpSync(path.join(folder, file), path.join(DEV_FOLDER, "public", file));
  }
}

// Runs Expo's command line on the dev entry.
export function spawnExpo(args, { env, stdio = "inherit" } = {}) {
  publishCanvasKit();
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_FOLDER,
    stdio,
    env: { ...process.env, ...EXPO_ENV, ...env }
  });
}
