import { askServer } from "./scratchDatabase.js";

// Each of these touches only the scratch database that it is given.

export function cutConnections({ name }) {
  return askServer("select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ?", [name]);
}

export async function duringOutage(database, work) {
  await askServer("alter database ?? allow_connections false", [database.name]);
  await cutConnections(database);
  try {
    return await work();
  } finally {
    await askServer("alter database ?? allow_connections true", [database.name]);
  }
}
