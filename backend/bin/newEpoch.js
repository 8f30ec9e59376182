import { withDatabase } from "../src/config/database.js";
import { readDatabaseUrl } from "../src/config/settings.js";
import { startNewEpoch } from "../src/service/records/syncService.js";
import { runCommand } from "./runCommand.js";

// For after a backup is restored, when phones may hold records that the database no longer has.
await runCommand(async () => {
  const count = await withDatabase(readDatabaseUrl(process.env), startNewEpoch);
  console.log(`Started a new sync epoch for ${count} ${count === 1 ? "organization" : "organizations"}.`);
  console.log("Each phone will reload at its next sync, and keep the edits that it has not sent yet.");
});
