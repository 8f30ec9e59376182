import { randomBytes } from "node:crypto";
import { createApi } from "@fieldpace/backend/src/app.js";
import { openDatabase } from "@fieldpace/backend/src/config/database.js";
import { createLogger } from "@fieldpace/backend/src/config/logger.js";
import { readSettings } from "@fieldpace/backend/src/config/settings.js";
import { startJobs } from "@fieldpace/backend/src/job/startJobs.js";
import { startServer } from "@fieldpace/backend/src/server.js";
import { createInboxGateway } from "@fieldpace/backend/src/service/notifications/inboxGateway.js";
import cors from "cors";
import express from "express";
import { createRecordingGateway } from "./recordingGateway.js";

// The real API and its jobs, with the recording push gateway, and open to the preview's origin.
export async function startDevApi(env) {
  // A new secret at each start only makes the app refresh its token.
  const settings = readSettings({ LOG_LEVEL: "warn", ...env, TOKEN_SECRET: randomBytes(32).toString("hex") });
  const logger = createLogger(settings.logLevel);
  const db = openDatabase(settings, logger);
  const now = () => new Date();
  const push = createRecordingGateway(createInboxGateway({ db, now }), createLogger(env.LOG_LEVEL || "info"));
  const context = { db, now, settings, logger, push };

  const app = express().use(cors({ exposedHeaders: "*", maxAge: 3600 }), createApi(context));
  const server = await startServer(context, app);
  const jobs = await startJobs(context);

  async function stop() {
    await Promise.all([server.stop(), jobs.stop()]);
    await db.destroy();
  }

  return { port: server.port, stop };
}
