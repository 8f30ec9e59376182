import assert from "node:assert/strict";
import { test } from "node:test";
import { bodyOf } from "../support/firm.js";
import { addSale } from "../support/records.js";
import { askReport, JANUARY, newReportFirm, reportOf } from "./reportSetup.js";

async function firmWithTwoTeams() {
  const firm = await newReportFirm();
  const south = await bodyOf(firm.admin.post("/teams", { name: "South" }));
  const southerner = await firm.addUser({ name: "Sam South", teamId: south.id });
  await addSale(firm.agent, { amount: 100, date: "2027-01-04" });
  await addSale(southerner, { amount: 900, date: "2027-01-04" });
  return { ...firm, south, southerner };
}

function pathsInto(person, team) {
  const period = new URLSearchParams(JANUARY);
  return [
    `/reports?${period}&scope=user:${person.id}`,
    `/reports?${period}&scope=team:${team.id}`,
    `/team-overview?scope=user:${person.id}`,
    `/team-overview?scope=team:${team.id}`,
    `/users/${person.id}/one-on-one`
  ];
}

async function assertAllRefused(reader, paths) {
  for (const path of paths) assert.ok([403, 404].includes((await reader.get(path)).status), path);
}

test("a manager cannot name another team or its agent in any scope", async () => {
  const { manager, south, southerner } = await firmWithTwoTeams();

  await assertAllRefused(manager, pathsInto(southerner, south));
});

test("a manager's whole team holds nothing of another team's agent", async () => {
  const { manager, southerner } = await firmWithTwoTeams();
  const report = await reportOf(manager, "team");
  const overview = await bodyOf(manager.get("/team-overview"));

  assert.equal(report.production.total, 100);
  assert.ok(!JSON.stringify([report, overview]).includes(southerner.id));
});

test("a manager's team report leaves out a fellow manager who sits in the team", async () => {
  const { admin, manager, team, addUser } = await newReportFirm();
  const fellow = await addUser({ role: "manager" });
  await bodyOf(admin.patch(`/users/${fellow.id}`, { teamId: team.id }));
  await addSale(fellow, { amount: 900, date: "2027-01-04" });

  assert.equal((await reportOf(manager, `team:${team.id}`)).production.total, 0);
});

test("an agent can read neither a colleague, nor the team, nor their own one-on-one sheet", async () => {
  const { agent, colleague, team } = await newReportFirm();

  await assertAllRefused(agent, [...pathsInto(colleague, team), "/team-overview", `/users/${agent.id}/one-on-one`]);
});

test("an admin cannot read another organization", async () => {
  const { admin } = await newReportFirm();
  const other = await newReportFirm();

  await assertAllRefused(admin, pathsInto(other.agent, other.team));
});

test("an admin reads one team or the whole firm, their own sales included", async () => {
  const { admin, south } = await firmWithTwoTeams();
  await addSale(admin, { amount: 5, date: "2027-01-04" });

  assert.equal((await reportOf(admin, `team:${south.id}`)).production.total, 900);
  assert.equal((await reportOf(admin, "team")).production.total, 1005);
});

test("a manager with no agents gets an empty report", async () => {
  const { addUser } = await newReportFirm();
  const report = await reportOf(await addUser({ role: "manager" }), "team");

  assert.deepEqual([report.agents, report.production], [[], { total: 0, count: 0 }]);
});

const BAD_QUERIES = [
  ["an unknown scope", "everyone", JANUARY, { scope: "Give me, team, user:ID or team:ID" }],
  ["a missing date", "me", { from: "2027-01-01" }, { to: "Choose a date" }],
  ["a date that does not exist", "me", { from: "2027-02-30", to: "2027-03-01" }, { from: "Choose a date" }],
  [
    "dates out of order",
    "me",
    { from: "2027-01-02", to: "2027-01-01" },
    { to: "The end date must be on or after the start date" }
  ],
  ["a period past the limit", "me", { from: "2022-01-01", to: "2027-01-01" }, { to: "A period can be at most 5 years" }]
];

for (const [fault, scope, period, fields] of BAD_QUERIES) {
  test(`a report with ${fault} is refused, and the field is named`, async () => {
    const { agent } = await newReportFirm();
    const { status, body } = await askReport(agent, scope, period);

    assert.deepEqual([status, body.fields], [400, fields]);
  });
}
