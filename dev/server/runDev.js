import { once } from "node:events";
import { runCommand } from "@fieldpace/backend/bin/runCommand.js";
import { withDatabase } from "@fieldpace/backend/src/config/database.js";
import { migrateDatabase } from "@fieldpace/backend/src/config/migrations.js";
import { askServer, createDatabase, urlOfDatabase } from "@fieldpace/backend/test/support/scratchDatabase.js";
import { DEMO_EMAILS, DEMO_PASSWORD } from "../demo/logins.js";
import { seedFirm } from "../demo/seedFirm.js";
import { startDevApi } from "./devApi.js";
import { spawnExpo } from "./expo.js";

// DATABASE_URL only names the server, so that the test logins can never land in a database that is in real use.
const DATABASE_NAME = "fieldpace_dev";
const PREVIEW_PORT = process.env.PREVIEW_PORT || "8081";

async function prepareDatabase() {
  const { rowCount } = await askServer("select from pg_database where datname = ?", [DATABASE_NAME]);
  if (rowCount === 0) await createDatabase(DATABASE_NAME);

  const databaseUrl = urlOfDatabase(DATABASE_NAME);
  await migrateDatabase(databaseUrl);
  await withDatabase(databaseUrl, async (db) => {
    if (await db("organizations").first("id")) return;
    console.log("Creating the demo firm...");
    await seedFirm(db);
  });
  return databaseUrl;
}

async function startApi(databaseUrl) {
  try {
    return await startDevApi({ ...process.env, DATABASE_URL: databaseUrl });
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${error.port} is taken: stop what is using it, or set PORT to another.`);
  }
}

function welcome(apiPort) {
  return `
Fieldpace's API is on port ${apiPort}, with the database ${DATABASE_NAME}.

Sign in with the password ${DEMO_PASSWORD}
  Agent    ${DEMO_EMAILS.agent}
  Manager  ${DEMO_EMAILS.manager}
  Admin    ${DEMO_EMAILS.admin}

On a phone      Install the development build once: in dev/, run "npx expo run:android --device --no-bundler"
                or "npx expo run:ios --device --no-bundler". Open Fieldpace Dev on this computer's network,
                and choose this computer, port ${PREVIEW_PORT}.
In the preview  Open http://localhost:${PREVIEW_PORT} in Chromium, at a phone's size.
`;
}

await runCommand(async () => {
  const api = await startApi(await prepareDatabase());
  console.log(welcome(api.port));

  const env = { EXPO_PUBLIC_DEV_API_PORT: api.port };
  const expo = spawnExpo(["start", "--dev-client", "--port", PREVIEW_PORT], { env });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
  [process.exitCode] = await once(expo, "exit");
  await api.stop();
});
