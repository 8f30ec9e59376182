import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run } from "graphile-worker";
import { deliverNotification } from "../service/notifications/deliverNotification.js";
import { SCHEDULED_JOBS } from "./schedule.js";

const RESTART_AFTER_MS = 1000;
// The queue reports every finished job as "info", which would be several lines a minute.
const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "trace" };

// A scheduled job that fails is not retried, because its next run does the same work.
async function runScheduledJob(context, job) {
  try {
    await job(context);
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, "A scheduled job failed");
  }
}

export function workerOptions(context) {
  return {
    connectionString: context.settings.databaseUrl,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    // Only the message is logged: the details beside it hold the job's payload, which is users' text.
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    // Unbatched, a connection that is cut while a job is being marked finished is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(SCHEDULED_JOBS.map(({ job, cron }) => ({ task: job.name, match: cron }))),
    taskList: {
      deliverNotification: (message, { job }) =>
        deliverNotification(context, message, { isLastTry: job.attempts >= job.max_attempts }),
      ...Object.fromEntries(SCHEDULED_JOBS.map(({ job }) => [job.name, () => runScheduledJob(context, job)]))
    }
  };
}

async function runWorkerUntil(stopRequested, context) {
  const worker = await run(workerOptions(context));
  let isRunning = true;
  worker.events.once("stop", () => (isRunning = false));

  await Promise.race([stopRequested, worker.promise]);
  if (isRunning) await worker.stop();
  await worker.promise;
}

// A worker that could not mark a job finished shuts itself down, so a new one is started whenever one ends.
export async function startJobs(context) {
  const stopping = new AbortController();
  const stopRequested = once(stopping.signal, "abort");

  async function keepWorking() {
    while (!stopping.signal.aborted) {
      await runWorkerUntil(stopRequested, context).catch((err) => context.logger.error({ err }, "Jobs have stopped"));
      if (!stopping.signal.aborted) await sleep(RESTART_AFTER_MS);
    }
  }

  const working = keepWorking();
  return {
    async stop() {
      stopping.abort();
      await working;
    }
  };
}
