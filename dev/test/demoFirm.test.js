import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { GOAL_STATUS_SQL } from "@fieldpace/backend/src/repository/goals/goalSql.js";
import { bodyOf } from "@fieldpace/backend/test/support/firm.js";
import { startTestApi } from "@fieldpace/backend/test/support/testApi.js";
import { goalSchema } from "@fieldpace/rules/validation/goal";
import { taskFields } from "@fieldpace/rules/validation/task";
import { DEMO_EMAILS, DEMO_PASSWORD } from "../demo/logins.js";
import { makeFirmRows } from "../demo/makeFirmRows.js";
import { seedFirm } from "../demo/seedFirm.js";

const SIZE = { agents: 3, days: 90, tasks: 1500, prospects: 60, sales: 45, goals: 60 };
const OPTIONS = { seed: 7, size: SIZE, now: new Date("2027-01-07T15:00:00Z"), timeZone: "America/New_York" };

let api;

before(async () => {
  api = await startTestApi({ now: () => OPTIONS.now });
  await seedFirm(api.db, OPTIONS);
});
after(() => api.stop());

function signIn(email) {
  return bodyOf(api.request("POST", "/auth/login", { body: { email, password: DEMO_PASSWORD } }));
}

for (const [role, email] of Object.entries(DEMO_EMAILS)) {
  test(`the ${role}'s test login signs in with that role`, async () => {
    const { user } = await signIn(email);

    assert.equal(user.role, role);
  });
}

test("the firm has the sizes that were asked for", () => {
  const { tables } = makeFirmRows(OPTIONS);

  assert.equal(tables.tasks.length, SIZE.tasks);
  assert.equal(tables.pipeline_items.length, SIZE.prospects);
  assert.equal(tables.production.length, SIZE.sales);
  assert.equal(tables.goals.length, SIZE.goals);
});

test("the same seed gives the same firm", () => {
  assert.deepEqual(makeFirmRows(OPTIONS), makeFirmRows(OPTIONS));
});

test("every task and goal is one that the API would accept", () => {
  const { tasks, goals } = makeFirmRows(OPTIONS).tables;

  assert.deepEqual(
    tasks.filter((task) => !taskFields.safeParse(task).success),
    []
  );
  assert.deepEqual(
    goals.filter((goal) => !goalSchema("USD").safeParse(goal).success),
    []
  );
});

test("nothing is written in the future, even just after midnight on a Monday", () => {
  const now = new Date("2027-02-01T00:05:00+13:00");
  const rows = Object.values(makeFirmRows({ ...OPTIONS, now, timeZone: "Pacific/Auckland" }).tables).flat();

  const times = rows.flatMap((row) => [row.createdAt, row.updatedAt, row.completedAt, row.at]);

  assert.deepEqual(
    times.filter((time) => time > now.toISOString()),
    []
  );
});

test("every goal has the status that the server works out", async () => {
  const wrong = await api
    .db("goals")
    .join("users", "users.id", "goals.ownerId")
    .whereRaw(`goals.status <> ${GOAL_STATUS_SQL}`, { now: OPTIONS.now });

  assert.deepEqual(wrong, []);
});

test("a phone that has pulled the demo firm gets the next edit, and only that", async () => {
  const { accessToken: token } = await signIn(DEMO_EMAILS.agent);
  const first = await bodyOf(api.request("GET", "/sync", { token }));
  const body = { title: "Renamed", updatedAt: OPTIONS.now.toISOString() };
  await bodyOf(api.request("PATCH", `/tasks/${first.changes.tasks[0].id}`, { token, body }));

  const next = await bodyOf(api.request("GET", `/sync?since=${first.cursor}`, { token }));

  assert.deepEqual(
    next.changes.tasks.map((task) => task.title),
    ["Renamed"]
  );
});
