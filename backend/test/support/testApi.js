import { randomBytes } from "node:crypto";
import { openDatabase } from "../../src/config/database.js";
import { createLogger } from "../../src/config/logger.js";
import { readSettings } from "../../src/config/settings.js";
import { startServer } from "../../src/server.js";
import { createInboxGateway } from "../../src/service/notifications/inboxGateway.js";
import { createScratchDatabase } from "./scratchDatabase.js";
import { sendRequest } from "./sendRequest.js";

export const TEST_ENV = {
  TOKEN_SECRET: randomBytes(32).toString("hex"),
  HOST: "127.0.0.1",
  PORT: "0",
  DATABASE_POOL_SIZE: "4",
  BCRYPT_COST: "4"
};

// The real API on a database of its own. It logs only errors, so that a test's unexpected 500 shows its cause.
export async function startTestApi(options = {}) {
  const { now = () => new Date(), push, logger = createLogger("error"), env } = options;
  const database = options.database ?? (await createScratchDatabase());
  const settings = readSettings({ ...TEST_ENV, DATABASE_URL: database.url, ...env });
  const db = openDatabase(settings, logger);
  const context = { db, now, settings, logger, push: push ?? createInboxGateway({ db, now }) };
  const server = await startServer(context);
  const url = `http://${settings.host}:${server.port}`;

  return {
    url,
    db,
    database,
    context,
    request: (method, path, options) => sendRequest(url, method, path, options),
    async stop() {
      await server.stop();
      await db.destroy();
      await database.drop();
    }
  };
}
