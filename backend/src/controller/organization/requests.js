import { randomUUID } from "node:crypto";
import { z } from "zod";
import { idField } from "@fieldpace/rules/validation/fields";
import { pageQuery } from "@fieldpace/rules/validation/records";
import { invalid, parseInput } from "../../service/errors.js";

const idSchema = z.object({ id: idField() });

export function pathId(req) {
  return parseInput(idSchema, req.params).id;
}

// Adding an id that exists changes nothing, so a request that names one is safe to send twice even without a key.
export function parseNewEntry(schema, req) {
  const input = parseInput(schema, req.body);
  const id = req.body.id ?? randomUUID();
  return { ...parseInput(idSchema, { id }), ...input };
}

// The page that the request asks for, of a list that is short enough to read whole.
export function pageOfList(req, rows) {
  const { limit, after } = parseInput(pageQuery, req.query);
  const start = rows.findIndex((row) => row.id === after) + 1;
  if (after && start === 0) throw invalid({ after: "Give the `next` of the page before" });

  const items = rows.slice(start, start + limit);
  return { items, next: start + limit < rows.length ? items.at(-1).id : null };
}
