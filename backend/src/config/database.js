import { Socket } from "node:net";
import knex from "knex";
import pg from "pg";

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

// Going through a Date gives the same text, but is slow, and a page of tasks holds hundreds of times.
function isoTimeOf(text) {
  const [, day, time, fraction] = UTC_TIMESTAMP.exec(text) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, "0")}Z` : parseTimestamp(text).toISOString();
}

// By default pg would turn a date into midnight in the server's zone, and money into a string.
const PARSERS = {
  [DATE]: (text) => text,
  [INT8]: Number,
  [NUMERIC]: Number,
  [TIMESTAMPTZ]: isoTimeOf
};

const NETWORK_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// Connection lost, transaction rolled back, out of resources, stopped by an operator, read-only after a failover.
const OUTAGE_STATES = /^(08|40|53|57|25006)/;
// pg gives these no code.
const LOST_CONNECTION = /Connection terminated|is not queryable|timeout expired/;

// A database that vanishes without closing its connections would hold up an organization's writes until TCP gave up,
// a quarter of an hour later. pg's own query_timeout would hand the dead connection back to the pool.
function socketWithTimeout(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

// A timeout of 0 is none.
export function openDatabase({ databaseUrl, poolSize, databaseTimeoutMs = 0 }, logger) {
  return knex({
    client: "pg",
    connection: {
      connectionString: databaseUrl,
      application_name: "fieldpace",
      connectionTimeoutMillis: 5000,
      stream: () => socketWithTimeout(databaseTimeoutMs),
      // A server that vanishes in the middle of a write must not keep its organization's lock.
      idle_in_transaction_session_timeout: databaseTimeoutMs,
      // Compiling a large report's plan takes longer than it saves.
      options: "-c jit=off -c timezone=UTC",
      types: { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) }
    },
    // With no minimum, idle connections are closed rather than left to go stale. knex replaces the ones that are cut.
    pool: { min: 0, max: poolSize },
    // Shorter than the phone's time-out, so that it hears of an outage.
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, such as notes and password hashes, out of error messages.
    compileSqlOnError: false,
    log: {
      warn: (message) => logger?.warn(message),
      error: (message) => logger?.error(message),
      deprecate: (message) => logger?.warn(message)
    }
  });
}

// For a command that does one thing and exits.
export async function withDatabase(databaseUrl, work) {
  const db = openDatabase({ databaseUrl, poolSize: 2 });
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export async function pingDatabase(db) {
  await db.raw("select 1");
}

// True when the same request may well succeed a little later.
export function isDatabaseOutage(error) {
  if (error instanceof pg.DatabaseError) return error.severity === "FATAL" || OUTAGE_STATES.test(error.code);
  return error.name === "KnexTimeoutError" || NETWORK_CODES.test(error.code) || LOST_CONNECTION.test(error.message);
}
