import { once } from "node:events";
import { openDatabase } from "../src/config/database.js";
import { createLogger } from "../src/config/logger.js";
import { requireMigrated } from "../src/config/migrations.js";
import { readSettings } from "../src/config/settings.js";
import { startJobs } from "../src/job/startJobs.js";
import { startServer } from "../src/server.js";
import { createInboxGateway } from "../src/service/notifications/inboxGateway.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const settings = readSettings(process.env);
  await requireMigrated(settings.databaseUrl);

  const logger = createLogger(settings.logLevel);
  const db = openDatabase(settings, logger);
  const now = () => new Date();
  const context = { db, now, settings, logger, push: createInboxGateway({ db, now }) };

  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const server = await startServer(context);
  const jobs = await startJobs(context);
  logger.info({ port: server.port }, "Listening");

  const [signal] = await stopSignal;
  logger.info({ signal }, "Stopping");
  await Promise.all([server.stop(), jobs.stop()]);
  await db.destroy();
  logger.info("Stopped");
});
