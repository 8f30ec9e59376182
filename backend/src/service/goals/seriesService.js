import { randomUUID } from "node:crypto";
import { canEditGoal } from "@fieldpace/rules/access";
import { periodsToMake } from "@fieldpace/rules/goals/series";
import { GOAL_DEFAULTS, GOAL_FIELD_GROUPS, GOAL_SCHEDULE_FIELDS } from "@fieldpace/rules/validation/goal";
import { findOwnersDay } from "../../repository/accounts/userRepository.js";
import {
  changeSeries,
  deleteSeries,
  findDueSeries,
  findFollowingPeriods,
  findOrgIdsWithDueSeries,
  findSeries,
  insertSeries
} from "../../repository/goals/seriesRepository.js";
import { settleConflicts } from "../records/conflicts.js";
import { hasChanged } from "../records/references.js";
import { changeRecords, insertRecords, newRecord } from "../records/saveRecords.js";
import { writeAsServer } from "../records/writes.js";
import { refreshGoalStatuses } from "./goalStatusService.js";

// A series has no routes of its own. It follows the ordinary edits of its periods, which a phone can queue offline.

// What passes from one period to the next. A group passes whole, since a target means nothing without its metric.
const INHERITED_GROUPS = [["createdBy"], ["ownerId"], ["title"], ["metric", "activityTypeId", "target"]];
const INHERITED_FIELDS = INHERITED_GROUPS.flat();

function valuesOf(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

function newPeriod(write, series, dates) {
  const inherited = valuesOf(series, [...INHERITED_FIELDS, "repeat"]);
  return newRecord(write, { ...GOAL_DEFAULTS, ...inherited, ...dates, id: randomUUID(), seriesId: series.id });
}

// What is due is read under the organization's lock, so a second server finds nothing left to make.
async function makeDuePeriods(write) {
  const goals = [];
  for (const series of await findDueSeries(write.trx, write.orgId, write.now)) {
    const periods = periodsToMake(series, series.today);
    goals.push(...periods.map((dates) => newPeriod(write, series, dates)));
    await changeSeries(write.trx, series.id, periods.at(-1));
  }
  await insertRecords(write, "goals", "create", goals);
  await refreshGoalStatuses(write, { ids: goals.map((goal) => goal.id) });
}

async function startSeries(write, goal) {
  const fields = valuesOf(goal, ["orgId", ...INHERITED_FIELDS, ...GOAL_SCHEDULE_FIELDS]);
  await insertSeries(write.trx, { ...fields, id: goal.seriesId });
  await makeDuePeriods(write);
}

async function stopSeries(write, seriesId, following) {
  await deleteSeries(write.trx, seriesId);
  await changeRecords(write, "goals", "delete", following, { repeat: null, deletedAt: write.now });
}

// A period that rejoins its series passes on all of its values; any other, only those that the edit changed.
function changesToPassOn(version) {
  const isPassedOn = (group) => [...group, "isException"].some((field) => hasChanged(version, field));
  return valuesOf(version.after, INHERITED_GROUPS.filter(isPassedOn).flat());
}

async function passOn(write, version, following) {
  const changes = changesToPassOn(version);
  if (Object.keys(changes).length === 0) return;

  await changeSeries(write.trx, version.after.seriesId, changes);
  for (const period of following) {
    const { won } = settleConflicts(period, changes, write.at, GOAL_FIELD_GROUPS);
    if (Object.keys(won).length > 0) await changeRecords(write, "goals", "edit", [period], won);
  }
  await refreshGoalStatuses(write, { ids: following.map((period) => period.id) });
}

// Later periods may have passed to someone whose goals this user cannot change.
async function mayChangeAll({ trx, user }, seriesId, following) {
  const series = await findSeries(trx, seriesId);
  return [series, ...following].filter(Boolean).every((goal) => canEditGoal(user, goal));
}

// Starts, changes or stops the goal's series, as the edit from `before` to `after` asks.
export async function followEditInSeries(write, version) {
  const { before, after } = version;
  if (!before?.seriesId) {
    if (after.repeat) await startSeries(write, after);
    return;
  }

  // Correcting a past period changes only that period. The day of the edit counts, not the day that it arrives.
  if (before.endDate < (await findOwnersDay(write.trx, before.ownerId, write.at))) return;

  const today = await findOwnersDay(write.trx, before.ownerId, write.now);
  const following = await findFollowingPeriods(write.trx, before, today);
  if (!(await mayChangeAll(write, before.seriesId, following))) return;

  if (GOAL_SCHEDULE_FIELDS.some((field) => hasChanged(version, field))) {
    await stopSeries(write, before.seriesId, following);
    if (after.repeat) await startSeries(write, after);
  } else if (!after.isException) {
    await passOn(write, version, following);
  }
}

export async function extendGoalSeries(context) {
  for (const orgId of await findOrgIdsWithDueSeries(context.db, context.now())) {
    await writeAsServer(context, orgId, makeDuePeriods);
  }
}
