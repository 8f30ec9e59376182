import { timeAfter } from "@fieldpace/rules/times";
import { newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";
import { addGoal, addProspect, addTask } from "../support/records.js";

// Thursday 14 January 2027, 10:00 in New York.
const NOW = "2027-01-14T15:00:00.000Z";

export const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
export const DECEMBER = { from: "2026-12-01", to: "2026-12-31" };

export function newReportFirm(options) {
  return newFirm({ ...options, time: NOW });
}

export function addWeeksGoal(person, fields) {
  return addGoal(person, { startDate: "2027-01-11", endDate: "2027-01-17", ...fields });
}

export async function logWork(person, type, day, { times = 1, ...fields } = {}) {
  const completion = { status: "done", completedAt: `${day}T14:00:00.000Z`, completedOn: day };
  const tasks = [];
  while (tasks.length < times) tasks.push(await addTask(person, { activityTypeId: type.id, ...completion, ...fields }));
  return tasks;
}

export function moveProspect(person, prospect, stage, time) {
  return bodyOf(person.patch(`/pipeline-items/${prospect.id}`, { stageId: stage.id, updatedAt: time }));
}

// Adds a prospect in the first of the stages, and moves it through the others a minute apart.
export async function walkProspect(person, [first, ...others], time = "2027-01-05T15:00:00.000Z") {
  const prospect = await addProspect(person, first, { updatedAt: time });
  for (const [index, stage] of others.entries()) {
    await moveProspect(person, prospect, stage, timeAfter(time, { minutes: index + 1 }));
  }
  return prospect;
}

export function askReport(person, scope, period = JANUARY) {
  return person.get(`/reports?${new URLSearchParams({ scope, ...period })}`);
}

export function reportOf(person, scope = "me", period = JANUARY) {
  return bodyOf(askReport(person, scope, period));
}

export function countOf(report, type) {
  return report.activity.find((row) => row.activityTypeId === type.id)?.count;
}

// { New: "4/5", ... }
export function conversionTexts(report) {
  return Object.fromEntries(report.conversion.map((row) => [row.name, `${row.advanced}/${row.reached}`]));
}
