import { randomUUID } from "node:crypto";
import { AFTER_MESSAGE, idParams, pageQuery } from "@fieldpace/rules/validation/records";
import { invalid, parseInput } from "../../service/errors.js";

// Adding an id that exists changes nothing, so a request that names one is safe to send twice even without a key.
export function parseNewEntry(schema, req) {
  const input = parseInput(schema, req.body);
  const id = req.body.id ?? randomUUID();
  return { ...parseInput(idParams, { id }), ...input };
}

// The page that the request asks for, of a list that is short enough to read whole.
export function pageOfList(req, rows) {
  const { limit, after } = parseInput(pageQuery, req.query);
  const start = rows.findIndex((row) => row.id === after) + 1;
  if (after && start === 0) throw invalid({ after: AFTER_MESSAGE });

  const items = rows.slice(start, start + limit);
  return { items, next: start + limit < rows.length ? items.at(-1).id : null };
}
