import { itemsOf } from "../support/records.js";

function queryOf(choices) {
  const asText = (value) => (typeof value === "object" ? JSON.stringify(value) : value);
  return new URLSearchParams(Object.entries(choices).map(([name, value]) => [name, asText(value)]));
}

export function sendPreview(person, file, choices = {}) {
  return person.post(`/imports/preview?${queryOf(choices)}`, Buffer.from(file));
}

export function sendImport(person, file, choices = {}, headers = {}) {
  return person.post(`/imports?${queryOf(choices)}`, Buffer.from(file), headers);
}

export async function namesOf(person) {
  const prospects = await itemsOf(person, `/pipeline-items?ownerId=${person.id}`);
  return prospects.map((prospect) => prospect.prospectName).sort();
}
