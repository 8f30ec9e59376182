import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createLogger } from "../../src/config/logger.js";
import { bodyOf, makeFirm } from "../support/firm.js";
import { duringOutage } from "../support/outages.js";
import { startTestApi } from "../support/testApi.js";

const NOW = "2027-01-07T15:00:00.000Z";
const JSON_TYPE = { "Content-Type": "application/json" };

const logLines = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });
const api = await startTestApi({ now: () => new Date(NOW), logger });
after(api.stop);
const { admin } = await makeFirm(api.url);

test("the health route needs no token", async () => {
  assert.equal((await api.request("GET", "/health")).status, 200);
});

test("without a token, every other address is refused, known or not", async () => {
  for (const path of ["/users", "/nowhere"]) assert.equal((await api.request("GET", path)).status, 401);
});

test("an unknown route is a 404 in the usual shape", async () => {
  const { status, body } = await admin.get("/nowhere");
  assert.deepEqual([status, body], [404, { code: "notFound", message: "There is no such route" }]);
});

test("answers and errors alike carry the server's time", async () => {
  for (const path of ["/health", "/users"]) {
    assert.equal((await api.request("GET", path)).headers["fieldpace-time"], NOW);
  }
});

test("a body past 256 kB is refused, with the limit named", async () => {
  const { status, body } = await admin.patch("/me", { name: "x".repeat(256 * 1024) });
  assert.equal(status, 413);
  assert.match(body.message, /256 kB/);
});

test("a body that is not a JSON object is a 400", async () => {
  for (const text of ["{", "null", "[]", "7"]) {
    assert.equal((await admin.post("/teams", Buffer.from(text), JSON_TYPE)).status, 400);
  }
});

test("changes that are not marked as JSON are refused rather than taken for none", async () => {
  assert.equal((await admin.patch("/me", { name: "Ada" }, { "Content-Type": "text/plain" })).status, 400);
});

test("an address that cannot be decoded is a 400 that says so", async () => {
  const { status, body } = await admin.patch("/teams/%E0%A4%A", {});
  assert.deepEqual([status, Object.keys(body.fields)], [400, ["address"]]);
});

test("while the database is away, the answer is 503", async () => {
  const answers = await duringOutage(api.database, () =>
    Promise.all([api.request("GET", "/health"), admin.patch("/me", {})])
  );
  for (const { status, body } of answers) assert.deepEqual([status, body.code], [503, "unavailable"]);
});

test("the server recovers by itself when the database is back", async () => {
  await duringOutage(api.database, () => admin.get("/me"));
  assert.equal((await admin.patch("/me", { name: "Ada Again" })).status, 200);
});

test("a request is logged by its route, without its token, address or body", async () => {
  const { code } = await bodyOf(admin.post("/invites?search=Harbor", { role: "agent", note: "Harbor" }));
  await bodyOf(admin.delete(`/invites/${code}`));
  const log = logLines.join("");
  assert.match(log, /"method":"DELETE","route":"\/invites\/:inviteCode","status":204/);
  for (const secret of ["Harbor", code, admin.password, admin.accessToken, admin.refreshToken]) {
    assert.ok(!log.includes(secret));
  }
});

test("a failed query is logged, and answered, without the row that it held", async (t) => {
  await api.db.raw("alter table users add constraint refuse_all check (false) not valid");
  t.after(() => api.db.raw("alter table users drop constraint refuse_all"));
  const { status, body } = await admin.patch("/me", { name: "Confidential" });
  assert.deepEqual([status, body], [500, { code: "serverError", message: "Something went wrong on the server" }]);
  assert.match(logLines.join(""), /refuse_all/);
  assert.doesNotMatch(logLines.join(""), /Confidential|\$2b\$/);
});

test("a value that PostgreSQL quotes in its error is kept out of the log", async () => {
  await api.db.raw("select ?::uuid", ["Private notes"]).catch((error) => logger.error({ err: error }, "Failed"));
  assert.match(logLines.at(-1), /22P02/);
  assert.doesNotMatch(logLines.at(-1), /Private notes/);
});
