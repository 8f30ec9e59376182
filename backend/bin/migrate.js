import { migrateDatabase } from "../src/config/migrations.js";
import { readDatabaseUrl } from "../src/config/settings.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl(process.env));
  for (const name of names) console.log(`Applied ${name}`);
  console.log("The database is up to date.");
});
