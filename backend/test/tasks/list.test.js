import assert from "node:assert/strict";
import { test } from "node:test";
import { MONDAY, TUESDAY, WEDNESDAY } from "../support/clock.js";
import { withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addTask, itemsOf } from "../support/records.js";

let addUser, agent, colleague, manager, team, types;
withFirm((firm) => ({ addUser, agent, colleague, manager, team, types } = firm));

async function titles(person, query) {
  return (await itemsOf(person, `/tasks?${query}`)).map((task) => task.title);
}

async function addWeek() {
  await addTask(agent, { title: "Undated" });
  await addTask(agent, { title: "Wednesday", dueAt: WEDNESDAY });
  await addTask(agent, { title: "Monday", dueAt: MONDAY });
}

test("undated tasks come last in both orders by due time", async () => {
  await addWeek();

  assert.deepEqual(await titles(agent, "order=due"), ["Monday", "Wednesday", "Undated"]);
  assert.deepEqual(await titles(agent, "order=dueLatest"), ["Wednesday", "Monday", "Undated"]);
});

test("a range of due times includes its start, and neither its end nor undated tasks", async () => {
  await addWeek();

  assert.deepEqual(await titles(agent, `dueFrom=${WEDNESDAY}`), ["Wednesday"]);
  assert.deepEqual(await titles(agent, `dueBefore=${WEDNESDAY}&order=dueLatest`), ["Monday"]);
});

test("undated tasks can be listed alone", async () => {
  await addWeek();

  assert.deepEqual(await titles(agent, "undated=true"), ["Undated"]);
});

test("undated tasks page without a gap or a repeat", async () => {
  for (const title of ["A", "B", "C"]) await addTask(agent, { title });

  const query = "undated=true&order=dueLatest&limit=2";
  const { items, next } = await bodyOf(agent.get(`/tasks?${query}`));
  const rest = await titles(agent, `${query}&after=${next}`);

  assert.deepEqual([...items.map((task) => task.title), ...rest].sort(), ["A", "B", "C"]);
});

test("a range of completion days includes both ends, newest first", async () => {
  for (const [title, completedAt] of Object.entries({ MONDAY, TUESDAY, WEDNESDAY })) {
    await addTask(agent, { title, status: "done", completedAt });
  }

  const query = "completedFrom=2027-01-04&completedTo=2027-01-05&order=completed";
  assert.deepEqual(await titles(manager, query), ["TUESDAY", "MONDAY"]);
});

test("a colleague's tasks can be listed by owner and status", async () => {
  await addTask(agent, { title: "Open" });
  await addTask(agent, { title: "Done", status: "done" });
  await addTask(manager, { title: "Another's" });

  assert.deepEqual(await titles(colleague, `ownerId=${agent.id}&status=open`), ["Open"]);
});

test("a filter on a private field never matches a colleague's task", async () => {
  await addTask(agent, { title: "Call", activityTypeId: types.Call.id });
  const query = `ownerId=${agent.id}&activityTypeId=${types.Call.id}`;

  assert.deepEqual(await titles(colleague, query), []);
  assert.deepEqual(await titles(manager, query), ["Call"]);
});

test("a deleted task is not listed", async () => {
  await agent.delete(`/tasks/${(await addTask(agent)).id}`);

  assert.deepEqual(await titles(agent, ""), []);
});

test("a team's scope holds its agents' tasks only", async () => {
  await addTask(agent, { title: "In the team" });
  await addTask(manager, { title: "The manager's" });
  await addTask(await addUser(), { title: "Outside" });

  assert.deepEqual(await titles(manager, "scope=team"), ["In the team"]);
  assert.deepEqual(await titles(manager, `scope=team:${team.id}`), ["In the team"]);
});

test("a manager is refused another team's scope, and its agents'", async () => {
  const otherManager = await addUser({ role: "manager" });

  assert.equal((await otherManager.get(`/tasks?scope=team:${team.id}`)).status, 403);
  assert.equal((await otherManager.get(`/tasks?scope=user:${agent.id}`)).status, 403);
});

for (const order of ["due", "dueLatest", "completed"]) {
  test(`pages in the order "${order}" hold each task once, ties included`, async () => {
    for (const dueAt of [MONDAY, MONDAY, MONDAY, null, null]) await addTask(agent, { dueAt, status: "done" });

    const paged = [];
    for (let after = ""; after !== null;) {
      const page = await bodyOf(agent.get(`/tasks?order=${order}&limit=2&after=${after}`));
      paged.push(...page.items);
      after = page.next;
    }

    assert.equal(paged.length, 5);
    assert.deepEqual(paged, await itemsOf(agent, `/tasks?order=${order}`));
  });
}

test("a page past the limit is refused, naming the limit", async () => {
  assert.equal((await agent.get("/tasks?limit=201")).body.message, "Ask for between 1 and 200 rows");
});

test("a cursor that this list never gave is a 400", async () => {
  for (const after of ["damaged", Buffer.from('["no time","no id"]').toString("base64url")]) {
    assert.deepEqual(Object.keys((await agent.get(`/tasks?after=${after}`)).body.fields), ["after"]);
  }
});
