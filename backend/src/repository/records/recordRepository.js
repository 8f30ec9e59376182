import { columnList, TABLES } from "./tables.js";

export function findRowInAnyOrganization(db, collection, id) {
  return db(TABLES[collection]).where({ id }).first();
}

// Deleted rows are found too.
export async function findRow(db, collection, orgId, id) {
  const row = await findRowInAnyOrganization(db, collection, id);
  return row?.orgId === orgId ? row : undefined;
}

// Rows travel as one JSON value, so that one statement serves a single edit and an import of thousands.
export function insertRows(db, table, rows) {
  const columns = columnList(Object.keys(rows[0]));
  return db.raw(`insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, ?)`, [
    JSON.stringify(rows)
  ]);
}

export function updateRows(db, table, columns, rows) {
  return db.raw(
    `update ${table} set (${columnList(columns)}) = row(${columnList(columns, "changed.")})
     from json_populate_recordset(null::${table}, ?) changed
     where ${table}.id = any(?) and ${table}.id = changed.id`,
    [JSON.stringify(rows), rows.map((row) => row.id)]
  );
}

// Runs two statements in one round trip. Neither has been awaited yet, and neither reads what the other writes.
export function runTogether(db, first, second) {
  return db.raw("with first as (?) ?", [first, second]);
}
