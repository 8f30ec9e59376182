import { insertSyncCounter } from "@fieldpace/backend/src/repository/organization/organizationRepository.js";
import { insertRows } from "@fieldpace/backend/src/repository/records/recordRepository.js";
import { hashPassword } from "@fieldpace/backend/src/security/passwords.js";
import { DEMO_PASSWORD } from "./logins.js";
import { makeFirmRows } from "./makeFirmRows.js";

// Totals for the whole firm. `days` is how far back its history goes.
const DEMO_SIZE = { agents: 9, days: 183, tasks: 30_000, prospects: 540, sales: 260, goals: 630 };

const ROWS_AN_INSERT = 5000;
const UNSYNCED_TABLES = ["goal_series", "activity_log"];

async function insertInBatches(trx, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_AN_INSERT) {
    await insertRows(trx, table, rows.slice(start, start + ROWS_AN_INSERT));
  }
}

// Adds a generated firm whose history ends at `now`.
// Gives { organization, admin, managers, agents, teams, types (by kind), stages (by name) }.
export async function seedFirm(db, options = {}) {
  const { tables, ...firm } = makeFirmRows({
    seed: 1,
    size: DEMO_SIZE,
    now: new Date(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    passwordHash: await hashPassword({ bcryptCost: 4 }, DEMO_PASSWORD),
    ...options
  });

  await db.transaction(async (trx) => {
    let seq = 0;
    for (const [table, rows] of Object.entries(tables)) {
      if (!UNSYNCED_TABLES.includes(table)) rows.forEach((row) => (row.seq = ++seq));
      await insertInBatches(trx, table, rows);
    }
    await insertSyncCounter(trx, firm.organization.id, seq);
  });
  // Until PostgreSQL has looked at the new rows, it plans every query for empty tables.
  await db.raw("vacuum analyze");
  return firm;
}
