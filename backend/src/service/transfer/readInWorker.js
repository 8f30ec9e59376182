import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import { ApiError } from "../errors.js";
import { tooLarge } from "./refusals.js";

const WORKER_FILE = new URL("./reading/worker.js", import.meta.url);
const MEMORY_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 };
const TIME_LIMIT_MS = 30_000;
const MOST_FILES_IN_LINE = 16;

let lastInLine = Promise.resolve();
let filesInLine = 0;

async function runWorker(workerData) {
  const worker = new Worker(WORKER_FILE, { workerData, resourceLimits: MEMORY_LIMITS });
  try {
    const [{ reading, refusal }] = await once(worker, "message", { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.extra);
    return reading;
  } catch (error) {
    if (error.code !== "ERR_WORKER_OUT_OF_MEMORY" && error.name !== "AbortError") throw error;
    throw tooLarge(
      `This file has too many cells to read. Copy the list alone, at most ${numberText(MAX_IMPORT_ROWS)} rows, to a new file.`
    );
  } finally {
    await worker.terminate();
  }
}

// Runs `readImport` on a thread of its own, so that no other request waits for it. Files take turns, to bound memory.
export async function readInWorker(input) {
  if (filesInLine >= MOST_FILES_IN_LINE) {
    throw new ApiError(429, "busy", "The server is reading other files. Try again in a moment.", { retryAfter: 10 });
  }
  filesInLine += 1;
  const reading = lastInLine.then(() => runWorker(input)).finally(() => (filesInLine -= 1));
  lastInLine = Promise.allSettled([reading]).then(() => undefined);
  return reading;
}
