import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, EXPO_ENV } from "../server/expo.js";

export const ROOT_FOLDER = path.join(import.meta.dirname, "../..");
export const MOBILE_FOLDER = path.join(ROOT_FOLDER, "mobile");
export const RELEASE_API_URL = "https://release-check.example.com";

export function runExpo(folder, args, apiUrl = RELEASE_API_URL) {
  const env = { ...process.env, ...EXPO_ENV, CI: "1", EXPO_PUBLIC_FIELDPACE_URL: apiUrl };
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd: folder, env });
}
