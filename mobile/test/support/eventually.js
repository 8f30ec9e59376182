import { setTimeout as sleep } from "node:timers/promises";

// Long enough for two busy cores. Only a failing test ever waits this long.
const PATIENCE_MS = 20_000;

// Runs `attempt` until it stops throwing, and gives its result.
export async function eventually(attempt) {
  const failure = new Error();
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const isLastTry = Date.now() > deadline;
    try {
      return await attempt();
    } catch (error) {
      // This error was made before any waiting, so its stack names the line of the test.
      if (isLastTry) throw Object.assign(failure, { message: error.message });
    }
    await sleep(25);
  }
}
