import { randomUUID } from "node:crypto";
import { SUNDAY, THIS_WEEK } from "./clock.js";
import { bodyOf } from "./firm.js";

export function newKey() {
  return { "Idempotency-Key": randomUUID() };
}

// These date a record to Sunday, so that a test can edit it on any day since.

export function addTask(person, fields) {
  return bodyOf(person.post("/tasks", { title: "Send forms", updatedAt: SUNDAY, ...fields }));
}

export function addGoal(person, fields) {
  const goal = { title: "Calls", metric: "activityCount", target: 10, ...THIS_WEEK };
  return bodyOf(person.post("/goals", { ...goal, updatedAt: SUNDAY, ...fields }));
}

export function addProspect(person, stage, fields) {
  const prospect = { prospectName: "Harbor Dental", stageId: stage.id };
  return bodyOf(person.post("/pipeline-items", { ...prospect, updatedAt: SUNDAY, ...fields }));
}

export function addSale(person, fields) {
  return bodyOf(person.post("/production", { amount: 250000, date: "2027-01-03", updatedAt: SUNDAY, ...fields }));
}

export async function itemsOf(person, path, params) {
  const query = params ? `?${new URLSearchParams(params)}` : "";
  return (await bodyOf(person.get(path + query))).items;
}

export function logOf(person, record) {
  return itemsOf(person, `/activity-log?recordId=${record.id}`);
}

export function pull(person, since = "") {
  return bodyOf(person.get(`/sync?since=${since}`));
}
