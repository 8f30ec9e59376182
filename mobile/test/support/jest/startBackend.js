const { fork } = require("node:child_process");
const path = require("node:path");

// Every run starts on this Thursday morning, so that no test depends on the real date or hour.
const START_TIME = "2027-01-07T10:00:00-05:00";
const TIME_ZONE = "America/New_York";

module.exports = async function startBackend() {
  process.env.TZ = TIME_ZONE;
  process.env.TEST_CLOCK_SHIFT_MS = String(Date.parse(START_TIME) - Date.now());

  const backend = fork(path.join(__dirname, "backendProcess.mjs"));
  globalThis.testBackend = backend;
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    backend.once("message", resolve);
    backend.once("exit", () => reject(new Error("The backend did not start: see its message above.")));
  });
};
