import { once } from "node:events";
import { runCommand } from "../../../../backend/bin/runCommand.js";
import { startJobs } from "../../../../backend/src/job/startJobs.js";
import { startTestApi } from "../../../../backend/test/support/testApi.js";

// Ctrl-C reaches Jest too. Waiting for Jest to go lets this process drop its database first.
process.on("SIGINT", () => {});
const jestIsGone = once(process, "disconnect");

await runCommand(async () => {
  const api = await startTestApi({ now: () => new Date(Date.now() + Number(process.env.TEST_CLOCK_SHIFT_MS)) });
  const jobs = await startJobs(api.context);
  if (process.connected) process.send(api.url);

  await jestIsGone;
  await jobs.stop();
  await api.stop();
});
