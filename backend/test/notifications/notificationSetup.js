import { runOnce } from "graphile-worker";
import { workerOptions } from "../../src/job/startJobs.js";
import { queueReminders, queueSummaries } from "../../src/service/notifications/scheduledNotifications.js";
import { api, clock } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { itemsOf } from "../support/records.js";

export function editTask(person, task, changes) {
  return bodyOf(person.patch(`/tasks/${task.id}`, { updatedAt: clock.time, ...changes }));
}

// Runs the jobs that are waiting, with any part of the context replaced.
export function runJobs(overrides) {
  return runOnce(workerOptions({ ...api.context, ...overrides }));
}

// What a server does at the top of a minute.
export async function runMinute(minute) {
  clock.time = minute;
  await queueReminders(api.context);
  await queueSummaries(api.context);
  await runJobs();
}

export async function inboxOf(person, kind) {
  const items = await itemsOf(person, "/notifications");
  return items.filter((item) => !kind || item.kind === kind);
}
