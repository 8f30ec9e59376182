import { fork } from "node:child_process";
import { MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import { createTurns } from "@fieldpace/rules/turns";
import { ApiError, tooLarge } from "../errors.js";

const READER = new URL("./reading/readerProcess.js", import.meta.url);
const READER_OPTIONS = {
  execArgv: ["--max-old-space-size=384"],
  timeout: 30_000,
  killSignal: "SIGKILL",
  serialization: "advanced",
  stdio: "ignore"
};
// How a process ends when it runs out of time or memory. The exit code is for Windows, which has no signals.
const ENDINGS_AT_A_LIMIT = ["SIGKILL", "SIGABRT", "SIGTRAP", 134];
const MOST_FILES_IN_LINE = 16;

const inTurn = createTurns();
let filesInLine = 0;

function errorForEnding(ending) {
  if (!ENDINGS_AT_A_LIMIT.includes(ending)) return new Error(`The file reader ended with ${ending}`);

  const rows = numberText(MAX_IMPORT_ROWS);
  return tooLarge(`This file has too many cells to read. Copy the list alone, at most ${rows} rows, to a new file.`);
}

async function runReader(input) {
  const reader = fork(READER, READER_OPTIONS);
  const { reading, refusal, fault } = await new Promise((resolve, reject) => {
    reader.on("message", resolve).on("error", reject);
    reader.on("exit", (code, signal) => reject(errorForEnding(signal ?? code)));
    reader.send(input);
  }).finally(() => reader.kill());

  if (fault) throw fault;
  if (refusal) throw ApiError.fromData(refusal);
  return reading;
}

/**
 * Runs `readImport` in a process of its own, so that no other request waits for it. A worker thread would not do:
 * one large allocation past its memory limit ends the whole server. Files take turns, which bounds the memory.
 */
export async function readApart(input) {
  if (filesInLine >= MOST_FILES_IN_LINE) {
    throw new ApiError(429, "busy", "The server is reading other files. Try again in a moment.", { retryAfter: 10 });
  }
  filesInLine += 1;
  return inTurn(() => runReader(input)).finally(() => (filesInLine -= 1));
}
