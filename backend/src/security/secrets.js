import { createHash, randomBytes, randomInt } from "node:crypto";
import { CODE_LENGTH } from "@fieldpace/rules/codes";

// People read these codes aloud and type them, so 0/O, 1/I/L, 2/Z, 5/S and 8/B are left out.
const CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679";

export function makeCode() {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function makeRefreshToken() {
  return randomBytes(32).toString("base64url");
}

export function digest(text) {
  return createHash("sha256").update(text).digest("base64url");
}
