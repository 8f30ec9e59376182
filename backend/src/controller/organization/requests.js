import { randomUUID } from "node:crypto";
import { z } from "zod";
import { MAX_PAGE_ROWS } from "@fieldpace/rules/limits";
import { idField } from "@fieldpace/rules/validation/fields";
import { invalid, parseInput } from "../../service/errors.js";

const LIMIT_RULE = `A page has 1 to ${MAX_PAGE_ROWS} rows`;

const idSchema = z.object({ id: idField() });
const pageSchema = z.object({
  limit: z.coerce
    .number(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(MAX_PAGE_ROWS, LIMIT_RULE)
    .default(MAX_PAGE_ROWS),
  after: z.string().optional()
});

export function pathId(req) {
  return parseInput(idSchema, req.params).id;
}

// Adding an id that exists changes nothing, so a request that names one, or carries a key, is safe to send twice.
export function parseNewEntry(schema, req) {
  const input = parseInput(schema, req.body);
  const id = req.body.id ?? req.get("Idempotency-Key") ?? randomUUID();
  return { ...parseInput(idSchema, { id }), ...input };
}

// The page that the request asks for, of a list that is short enough to read whole.
export function pageOfList(req, rows) {
  const { limit, after } = parseInput(pageSchema, req.query);
  const start = rows.findIndex((row) => row.id === after) + 1;
  if (after && start === 0) throw invalid({ after: "Give the `next` of the page before" });

  const items = rows.slice(start, start + limit);
  return { items, next: start + limit < rows.length ? items.at(-1).id : null };
}
