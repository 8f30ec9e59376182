import { createTurns } from "@fieldpace/rules/turns";

const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;

// Runs `syncOnce` when asked and every 30 s while the app is open, never twice at once. After a failure it backs off.
export function startSyncLoop({ syncOnce, isForeground }) {
  const inTurn = createTurns();
  let nextRun = null;
  let timer = null;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  async function run() {
    nextRun = null;
    clearTimeout(timer);
    if (isStopped) return false;

    const isSynced = await syncOnce();
    if (!isStopped && isForeground()) timer = setTimeout(queueRun, isSynced ? POLL_MS : retryMs);
    retryMs = isSynced ? FIRST_RETRY_MS : Math.min(retryMs * 2, POLL_MS);
    return isSynced;
  }

  function queueRun() {
    nextRun ??= inTurn(run);
    return nextRun;
  }

  // Resolves, with whether it worked, after a run that began later than this call.
  // It starts the backing off afresh: the first try after a reconnect often fails, and the second should not be late.
  function request() {
    retryMs = FIRST_RETRY_MS;
    return queueRun();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    return request();
  }

  return { request, stop };
}
