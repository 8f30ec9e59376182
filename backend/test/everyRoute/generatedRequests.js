import fc from "fast-check";
import { fieldsOf } from "./inputSchemas.js";
import { oddValues } from "./oddValues.js";

const SEED = Number(process.env.SEED ?? 1);
const REQUESTS_PER_ROUTE = Number(process.env.BAD_INPUTS ?? 15);
const JSON_TYPE = { "Content-Type": "application/json" };

const ODD_HEADERS = [
  { "Content-Type": "text/plain" },
  { "Content-Type": "application/json; charset=ebcdic" },
  { "Content-Type": ";;" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "rot13" },
  { "Idempotency-Key": "" },
  { "Idempotency-Key": "7" },
  { "Idempotency-Key": "11111111-1111-1111-1111-111111111111" },
  { Authorization: "Bearer a.b.c" },
  JSON_TYPE
];

function someFields(fields, valueFor) {
  const entry = fc.constantFrom(...Object.keys(fields)).chain((name) => fc.tuple(fc.constant(name), valueFor(name)));
  return fc.array(entry, { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}

function damaged(bytes) {
  const [position, noise] = [fc.nat(bytes.length), fc.uint8Array({ maxLength: 8 })];
  return fc
    .tuple(position, noise, position)
    .map(([start, inserted, end]) => Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(end)]));
}

// The ways to spoil a valid request. Each is an arbitrary of the parts that it replaces.
function changesTo(scene, route, sample) {
  const fields = fieldsOf(route);
  const values = oddValues(scene);
  const isFile = Buffer.isBuffer(sample.body);
  const part = sample.body && !isFile ? "body" : "query";
  const inFields = (valueFor) => someFields(fields, valueFor).map((some) => ({ [part]: { ...sample[part], ...some } }));

  const oddValue = fc.constantFrom(...values);
  const anyValue = fc.oneof(oddValue, oddValue, fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }));
  // An address holds only text.
  const asText = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));
  const allowedValue = (name) => fc.constantFrom(...values.filter((value) => fields[name].safeParse(value).success));

  return {
    // These pass their field's own rule, and so reach the services and the database.
    allowedFields: inFields(allowedValue),
    anyFields: inFields(() => (part === "body" ? anyValue : anyValue.map(asText))),
    repeatedParameter: fc.constantFrom(...Object.keys(fields)).map((name) => ({ query: `${name}=1&${name}=%ff` })),
    oddId: fc.record({ id: anyValue.map(asText), body: fc.constantFrom(sample.body, undefined, [], {}) }),
    oddHeaders: fc.record({ headers: fc.constantFrom(...ODD_HEADERS) }),
    damagedBody: isFile
      ? fc.record({ body: damaged(sample.body) })
      : fc.record({ body: damaged(Buffer.from(JSON.stringify(sample.body ?? {}))), headers: fc.constant(JSON_TYPE) })
  };
}

export function badRequests(scene, route, sample) {
  const { allowedFields, anyFields, ...others } = changesTo(scene, route, sample);
  const anyChange = fc.oneof(allowedFields, anyFields, fc.oneof(...Object.values(others)));
  const changes = fc.sample(anyChange, { seed: SEED, numRuns: REQUESTS_PER_ROUTE, unbiased: true });
  return changes.map((change) => ({ ...sample, ...change }));
}
