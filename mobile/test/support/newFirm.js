import { randomUUID } from "node:crypto";
import { makeFirm } from "../../../backend/test/support/firm.js";

export const apiUrl = process.env.TEST_API_URL;

// Each test has an organization of its own, so tests share the backend without meeting.
export function newFirm(options) {
  return makeFirm(apiUrl, { timeZone: process.env.TZ, ...options });
}

export async function create(person, path, fields) {
  const { status, body } = await person.post(path, {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    ...fields
  });
  if (status !== 201) throw new Error(`POST ${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
