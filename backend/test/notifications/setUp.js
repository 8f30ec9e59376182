import { randomUUID } from "node:crypto";
import { after } from "node:test";
import { runOnce } from "graphile-worker";
import { workerOptions } from "../../src/job/startJobs.js";
import { queueReminders, queueSummaries } from "../../src/service/notifications/scheduledNotifications.js";
import { bodyOf, makeFirm } from "../support/firm.js";
import { startTestApi } from "../support/testApi.js";

// Thursday, 10:00 in New York.
const START = "2027-01-07T15:00:00Z";
let time = START;

export const api = await startTestApi({ now: () => new Date(time) });
after(() => api.stop());

export function setClock(newTime) {
  time = newTime;
}

export function newFirm() {
  setClock(START);
  return makeFirm(api.url);
}

export function create(person, path, fields) {
  return bodyOf(person.post(path, { id: randomUUID(), updatedAt: time, ...fields }));
}

export function editTask(person, task, changes) {
  return bodyOf(person.patch(`/tasks/${task.id}`, { updatedAt: time, ...changes }));
}

// Runs the jobs that are waiting, with any part of the context replaced.
export function runJobs(overrides) {
  return runOnce(workerOptions({ ...api.context, ...overrides }));
}

// What a server does at the top of a minute.
export async function runMinute(minute) {
  setClock(minute);
  await queueReminders(api.context);
  await queueSummaries(api.context);
  await runJobs();
}

export async function inboxOf(person, kind) {
  const { items } = await bodyOf(person.get("/notifications"));
  return items.filter((item) => !kind || item.kind === kind);
}
