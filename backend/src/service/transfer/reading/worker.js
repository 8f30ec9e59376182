import { parentPort, workerData } from "node:worker_threads";
import { ApiError } from "../../errors.js";
import { readImport } from "./readImport.js";

try {
  parentPort.postMessage({ reading: await readImport({ ...workerData, bytes: Buffer.from(workerData.bytes) }) });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  // An error loses its class on the way to another thread.
  parentPort.postMessage({ refusal: { ...error, message: error.message } });
}
