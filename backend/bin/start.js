import { openDatabase } from "../src/config/database.js";
import { createLogger } from "../src/config/logger.js";
import { requireMigrated } from "../src/config/migrations.js";
import { readSettings } from "../src/config/settings.js";
import { startJobs } from "../src/job/startJobs.js";
import { startServer } from "../src/server.js";
import { createInboxGateway } from "../src/service/notifications/inboxGateway.js";
import { runCommand } from "./runCommand.js";

const STOP_DEADLINE_MS = 20_000;

// The listeners stay, because npm passes on a signal that has often reached this process already.
function nextStopSignal() {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  await requireMigrated(settings.databaseUrl);

  const logger = createLogger(settings.logLevel);
  const db = openDatabase(settings, logger);
  const now = () => new Date();
  const context = { db, now, settings, logger, push: createInboxGateway({ db, now }) };

  const stopSignal = nextStopSignal();
  const server = await startServer(context);
  const jobs = await startJobs(context);
  logger.info({ port: server.port }, "Listening");

  logger.info({ signal: await stopSignal }, "Stopping");
  // Work that is still waiting for the database by then is rolled back, and done again by a phone or another server.
  setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
  await Promise.all([server.stop(), jobs.stop()]);
  await db.destroy();
  logger.info("Stopped");
});
