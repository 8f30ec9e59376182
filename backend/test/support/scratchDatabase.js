import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { isDatabaseOutage, withDatabase } from "../../src/config/database.js";
import { migrateDatabase } from "../../src/config/migrations.js";

// Node's --env-file-if-exists would print a notice for every test file.
const ENV_FILE = new URL("../../../.env", import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const SERVER_URL = process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432";

export function urlOfDatabase(name) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

// Runs a statement outside our own databases, such as one that creates or drops them.
export async function askServer(sql, bindings) {
  try {
    return await withDatabase(urlOfDatabase("postgres"), (db) => db.raw(sql, bindings));
  } catch (error) {
    if (!isDatabaseOutage(error)) throw error;
    const { host } = new URL(SERVER_URL);
    throw new Error(
      `Can't use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to its address.`
    );
  }
}

export function createDatabase(name) {
  return askServer("create database ?? template template0 encoding 'UTF8'", [name]);
}

export async function createEmptyDatabase() {
  const name = `fieldpace_scratch_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return { name, url: urlOfDatabase(name), drop: () => askServer("drop database if exists ?? with (force)", [name]) };
}

export async function createScratchDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
