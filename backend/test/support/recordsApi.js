import { randomUUID } from "node:crypto";
import { after, before, beforeEach } from "node:test";
import { bodyOf, makeFirm } from "./firm.js";
import { startTestApi } from "./testApi.js";

export const SUNDAY = "2027-01-03T15:00:00.000Z";
export const MONDAY = "2027-01-04T15:00:00.000Z";
export const TUESDAY = "2027-01-05T15:00:00.000Z";
export const WEDNESDAY = "2027-01-06T15:00:00.000Z";
export const THURSDAY = "2027-01-07T15:00:00.000Z";

export const clock = { time: THURSDAY };

// One API for the test file, and a new firm for each test, with the clock set to Thursday.
export function withFirm(onFirm) {
  let api;
  before(async () => {
    api = await startTestApi({ now: () => new Date(clock.time) });
  });
  beforeEach(async () => {
    clock.time = THURSDAY;
    onFirm(await makeFirm(api.url), api);
  });
  after(() => api.stop());
}

export function newKey() {
  return { "Idempotency-Key": randomUUID() };
}

// These date a record to Sunday, so that a test can edit it on any day since.

export function addTask(person, fields) {
  return bodyOf(person.post("/tasks", { title: "Send forms", updatedAt: SUNDAY, ...fields }));
}

export function addGoal(person, fields) {
  const goal = { title: "Calls", metric: "activityCount", target: 10, startDate: "2027-01-04", endDate: "2027-01-10" };
  return bodyOf(person.post("/goals", { ...goal, updatedAt: SUNDAY, ...fields }));
}

export function addProspect(person, stage, fields) {
  const prospect = { prospectName: "Harbor Dental", stageId: stage.id };
  return bodyOf(person.post("/pipeline-items", { ...prospect, updatedAt: SUNDAY, ...fields }));
}

export function addSale(person, fields) {
  return bodyOf(person.post("/production", { amount: 250000, date: "2027-01-03", updatedAt: SUNDAY, ...fields }));
}

export async function itemsOf(person, path) {
  return (await bodyOf(person.get(path))).items;
}

export function logOf(person, record) {
  return itemsOf(person, `/activity-log?recordId=${record.id}`);
}

export function pull(person, since = "") {
  return bodyOf(person.get(`/sync?since=${since}`));
}
