import { hash } from "node:crypto";

// Makes each connection parse and plan a knex query once, and keep it. So it is only for SQL whose text has a few
// fixed forms, and never for `select *`, which fails once a migration has added a column.
export function prepared(query) {
  return query.options({ name: hash("sha1", query.toSQL().sql) });
}

// A bound list whose length the planner cannot see. One that it can see makes it plan again at every call.
export function opaqueList(type, binding = "?") {
  return `array(select unnest(cast(${binding} as ${type}[])))`;
}
