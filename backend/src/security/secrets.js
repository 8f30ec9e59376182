import { createHash, createHmac, randomBytes } from "node:crypto";
import { CODE_LENGTH } from "@fieldpace/rules/codes";

// People read these codes aloud and type them, so 0/O, 1/I/L, 2/Z, 5/S and 8/B are left out.
const CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679";

function codeOf(bytes) {
  const characterAt = (_, place) => CODE_ALPHABET[bytes.readUInt32BE(place * 4) % CODE_ALPHABET.length];
  return Array.from({ length: CODE_LENGTH }, characterAt).join("");
}

export function makeCode() {
  return codeOf(randomBytes(32));
}

// The seed can be stored where the code must not be, since only the server's secret turns one into the other.
export function codeFromSeed({ tokenKey }, seed) {
  return codeOf(createHmac("sha256", tokenKey).update(`code ${seed}`).digest());
}

export function makeRefreshToken() {
  return randomBytes(32).toString("base64url");
}

export function digest(text) {
  return createHash("sha256").update(text).digest("base64url");
}
