// PostgreSQL's class of errors for a value that does not fit its type.
const DATA_EXCEPTION = /^22/;

function readCursor(cursor, keyCount) {
  try {
    const values = JSON.parse(Buffer.from(cursor, "base64url"));
    return Array.isArray(values) && values.length === keyCount ? values.map(String) : null;
  } catch {
    return null;
  }
}

async function readFirstRows(query, { keys, direction = "asc" }, limit) {
  const rows = await query
    .select(query.client.raw(`json_build_array(${keys.join(", ")})::text as "pageKey"`))
    .orderByRaw(keys.map((key) => `${key} ${direction}`).join(", "))
    .limit(limit + 1);
  const next = rows.length > limit ? Buffer.from(rows[limit - 1].pageKey).toString("base64url") : null;
  return { rows: rows.slice(0, limit), next };
}

/**
 * One page of a knex query that has its own `select`: `{ rows, next }`, or null when `after` is no cursor of this list.
 * `order.keys` are SQL expressions that are never null and that together are unique. A page starts after the last
 * row's keys rather than at an offset, so rows that come and go meanwhile make it neither skip nor repeat.
 */
export async function readPage(query, order, { limit, after }) {
  if (!after) return readFirstRows(query, order, limit);

  const values = readCursor(after, order.keys.length);
  if (!values) return null;

  const beyond = order.direction === "desc" ? "<" : ">";
  query.whereRaw(`(${order.keys.join(", ")}) ${beyond} (${values.map(() => "?").join(", ")})`, values);
  try {
    return await readFirstRows(query, order, limit);
  } catch (error) {
    if (DATA_EXCEPTION.test(error.code)) return null;
    throw error;
  }
}
