import assert from "node:assert/strict";
import { test } from "node:test";
import { itemsOf } from "../support/records.js";
import { newPipelineFirm, TODAY, winOf } from "./pipelineSetup.js";

const SECRET = "Zebulon";
const AMOUNT = 987654321;
const LAST_WEEK = "2027-01-20";

const firm = await newPipelineFirm();
const { agent, colleague, stages } = firm;
const prospect = await firm.addProspect({ prospectName: SECRET, notes: SECRET, expectedValue: AMOUNT });
const sale = await firm.addSale(winOf(prospect, { amount: AMOUNT, productType: SECRET }));
await firm.addSale({ amount: AMOUNT, date: LAST_WEEK });
const task = await firm.addTask(prospect);
const [move] = await itemsOf(agent, "/stage-changes");
await agent.delete(`/pipeline-items/${(await firm.addProspect({ prospectName: SECRET })).id}`);

const ANY_PART = new RegExp([SECRET, AMOUNT, prospect.id, sale.id, move.id].join("|"));
const PERIOD = "from=2027-01-01&to=2027-01-31";
const LISTS = [
  "/pipeline-items",
  "/stage-changes",
  "/production",
  "/tasks",
  "/sync",
  "/deleted-records",
  "/activity-log",
  "/reports"
];
const FILTERS = [
  "",
  `ownerId=${agent.id}`,
  `scope=user:${agent.id}`,
  "scope=team",
  `scope=team:${firm.team.id}`,
  `search=${SECRET}`,
  `pipelineItemId=${prospect.id}`,
  ...[prospect, sale, task].map(({ id }) => `recordId=${id}`)
];

async function listsThatShowIt(person) {
  const lists = new Set();
  for (const list of LISTS) {
    for (const filter of FILTERS) {
      const { body } = await person.get(`${list}?${PERIOD}&${filter}`);
      if (ANY_PART.test(JSON.stringify(body))) lists.add(list);
    }
  }
  return [...lists];
}

test("each list shows an agent some of their own pipeline", async () => {
  assert.deepEqual(await listsThatShowIt(agent), LISTS);
});

test("no list shows an agent any part of a colleague's pipeline", async () => {
  assert.deepEqual(await listsThatShowIt(colleague), []);
});

test("no list shows the manager of another team any part of it", async () => {
  assert.deepEqual(await listsThatShowIt(await firm.addUser({ role: "manager" })), []);
});

test("no list shows another organization's admin any part of it", async () => {
  assert.deepEqual(await listsThatShowIt((await newPipelineFirm()).admin), []);
});

for (const page of ["day-totals", "one-on-one"]) {
  test(`an agent's ${page} holds their production, and is not given to a colleague`, async () => {
    const path = `/users/${agent.id}/${page}?${PERIOD}`;

    assert.match(JSON.stringify((await firm.manager.get(path)).body), ANY_PART);
    assert.doesNotMatch(JSON.stringify((await colleague.get(path)).body), ANY_PART);
  });
}

for (const [list, { id }] of Object.entries({ "/pipeline-items": prospect, "/production": sale })) {
  test(`every call on a colleague's record in ${list} is a 404`, async () => {
    const answers = [
      await colleague.get(`${list}/${id}`),
      await colleague.post(list, { id, ownerId: colleague.id }),
      await colleague.patch(`${list}/${id}`, { ownerId: colleague.id, updatedAt: "2020-01-01T00:00:00Z" }),
      await colleague.delete(`${list}/${id}`),
      await colleague.post(`${list}/${id}/restore`)
    ];

    assert.deepEqual(
      answers.map((answer) => answer.status),
      [404, 404, 404, 404, 404]
    );
    assert.doesNotMatch(JSON.stringify(answers), ANY_PART);
  });
}

test("an agent cannot create a prospect or a sale for a colleague", async () => {
  const fields = { ownerId: agent.id, prospectName: "Kim", stageId: stages.New.id, amount: 1, date: TODAY };

  assert.equal((await colleague.post("/pipeline-items", fields)).status, 403);
  assert.equal((await colleague.post("/production", fields)).status, 403);
});

test("an agent cannot link a sale to a colleague's prospect", async () => {
  const { status } = await colleague.post("/production", { amount: 1, date: TODAY, pipelineItemId: prospect.id });

  assert.equal(status, 400);
});

test("a sale no longer names a prospect that has gone to a colleague", async () => {
  const given = await firm.addProspect({ prospectName: "Quill Freight" }, colleague);
  await firm.addSale(winOf(given), colleague);
  const nameOnSale = async () => (await itemsOf(colleague, "/production"))[0].prospectName;
  assert.equal(await nameOnSale(), "Quill Freight");

  await firm.change(given, { ownerId: agent.id }, firm.manager);
  assert.equal(await nameOnSale(), null);
});
