import { editEnvelope, idParams } from "@fieldpace/rules/validation/records";
import { parseInput } from "../service/errors.js";

export function pathId(req) {
  return parseInput(idParams, req.params).id;
}

export function editKeyOf(req) {
  return parseInput(editEnvelope, { editKey: req.get("Idempotency-Key") }).editKey;
}

// What tells a write that is sent again from a new one: its Idempotency-Key, if any, and what the key was used for.
export function keyOf(req) {
  return { editKey: editKeyOf(req), subject: `${req.method} ${req.path}` };
}
