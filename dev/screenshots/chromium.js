import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath() {
  const folders = process.env.PATH.split(path.delimiter);
  return PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) throw new Error("Chromium is not on the PATH: install it, or set CHROMIUM_PATH to its program.");
  return chromium.launch({
    executablePath,
    // Closing the browser on Ctrl-C is left to the caller, who also has a database to drop.
    handleSIGINT: false,
    args: [
      // Without a graphics card, compositing in software is far quicker than emulating one.
      "--disable-gpu-compositing",
      "--system-font-family=Roboto",
      // The preview needs nothing beyond this computer.
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1"
    ]
  });
}
