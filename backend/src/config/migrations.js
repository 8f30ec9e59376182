import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { withDatabase } from "./database.js";

const MIGRATIONS = { directory: fileURLToPath(new URL("../../migrations", import.meta.url)) };

// Brings the job queue's tables and ours up to date, and gives the names of our migrations that it ran.
export function migrateDatabase(databaseUrl) {
  return withDatabase(databaseUrl, async (db) => {
    const [, names] = await db.migrate.latest(MIGRATIONS);
    await runMigrations({ connectionString: databaseUrl });
    return names;
  });
}

export async function requireMigrated(databaseUrl) {
  const [, pending] = await withDatabase(databaseUrl, (db) => db.migrate.list(MIGRATIONS));
  if (pending.length > 0) throw new Error("The database is not up to date. Run: npm run migrate");
}
