import { localDayOf } from "@fieldpace/rules/days";
import { MAX_TITLE_LENGTH } from "@fieldpace/rules/limits";
import { largestAmount } from "@fieldpace/rules/money";
import { timeBefore } from "@fieldpace/rules/times";
import { addMember, tapping } from "../steps.js";

// An organization in which every name is as long, and every amount as large, as the limits allow.

const LARGEST = largestAmount("USD");

const longest = (start) => start.padEnd(MAX_TITLE_LENGTH, " Featherstonehaugh-Wróbelak of Greater Lakeside").trim();
const daysAgo = (days) => timeBefore(new Date(), { days });

const AGENT = longest("Maximiliana");
const TEAM = longest("Northwestern");
const TYPE = longest("Seminar with");
const STAGE = longest("Underwriting by");
const PROSPECT = longest("The trustees of");
const TASK = longest("Prepare the review for");

async function addPeople(app) {
  await app.api("PATCH", "/me", { name: longest("Bartholomew") });
  await app.api("PATCH", "/organization", { name: longest("Marjoribanks and") });
  const { id: teamId } = await app.api("POST", "/teams", { name: TEAM });
  await addMember(app, { teamId, name: longest("Wilhelmina"), role: "manager" });
  await addMember(app, { teamId, name: longest("Zacharias") });
  return addMember(app, { teamId, name: AGENT });
}

async function addRecords(app, ownerId, { activityTypeId, stageId }) {
  const add = (path, fields) => app.api("POST", path, { ownerId, ...fields });
  const productType = longest("Survivorship cover for");
  const prospect = { prospectName: PROSPECT, stageId, productType, expectedValue: LARGEST, phone: "(312) 555-0142" };
  const goal = { startDate: localDayOf(daysAgo(14)), endDate: localDayOf(daysAgo(-14)) };

  await add("/goals", { ...goal, title: TYPE, metric: "activityCount", activityTypeId, target: 1_000_000 });
  await add("/goals", { ...goal, title: productType, metric: "productionAmount", target: LARGEST });
  await add("/pipeline-items", { ...prospect, updatedAt: daysAgo(120) });
  const { id: pipelineItemId } = await add("/pipeline-items", prospect);
  await add("/tasks", { title: TASK, activityTypeId, pipelineItemId, dueAt: daysAgo(7) });
  for (const days of [0, 7]) {
    await add("/tasks", { title: TASK, activityTypeId, status: "done", completedAt: daysAgo(days) });
    await add("/production", { amount: LARGEST - 1, productType, date: localDayOf(daysAgo(days)) });
  }
}

function scene(name, ...taps) {
  async function show(app) {
    const agent = await addPeople(app);
    const { id: activityTypeId } = await app.api("POST", "/activity-types", { name: TYPE });
    const { id: stageId } = await app.api("POST", "/stages", { name: STAGE, order: 0 });
    for (const owner of [app.user, agent]) await addRecords(app, owner.id, { activityTypeId, stageId });
    await app.sync();
    await tapping(...taps)(app);
  }
  return { name, as: "newcomer", show };
}

export default [
  { ...scene("home"), height: 1100 },
  scene("log-activity", "Add", "Log activity"),
  { ...scene("goal-editor", "Add", "New goal", "All agents"), height: 1100 },
  scene("tasks", "Tasks", "Everyone"),
  { ...scene("task", TASK), height: 1100 },
  { ...scene("task-editor", TASK, "Edit"), height: 1100 },
  scene("pipeline", "Pipeline"),
  scene("call-outcome", "Pipeline", PROSPECT, "Call"),
  scene("production", "Pipeline", "Production"),
  { ...scene("reports", "Reports"), height: 2200 },
  { ...scene("team", "Team"), height: 1100 },
  scene("agent", "Team", AGENT),
  { ...scene("one-on-one", "Team", "One-on-ones"), height: 1100 },
  scene("settings", "Settings"),
  scene("profile", "Settings", "Profile and workdays"),
  scene("users", "Settings", "Users and roles"),
  { ...scene("user", "Settings", "Users and roles", AGENT), height: 1100 },
  scene("deactivate", "Settings", "Users and roles", AGENT, "Deactivate"),
  scene("handover", "Settings", "Users and roles", AGENT, "Hand over open work"),
  scene("teams", "Settings", "Teams"),
  scene("team-editor", "Settings", "Teams", TEAM),
  scene("stages", "Settings", "Pipeline stages", "Reorder"),
  scene("new-invite", "Settings", "Invite codes", "New invite code")
];
