import { editEnvelope } from "@fieldpace/rules/validation/records";
import { parseInput } from "../service/errors.js";

// What tells a write that is sent again from a new one: its Idempotency-Key, if any, and what the key was used for.
export function keyOf(req) {
  const { editKey } = parseInput(editEnvelope, { editKey: req.get("Idempotency-Key") });
  return { editKey, subject: `${req.method} ${req.path}` };
}
