import { reminderMessage, summaryMessage } from "@fieldpace/rules/notifications";
import { timeAfter } from "@fieldpace/rules/times";
import { findDayTotals } from "../../repository/goals/dayTotalsRepository.js";
import {
  countOpenTasks,
  findAgentsToSummarize,
  findGoalsOnDay,
  findTasksToRemind
} from "../../repository/notifications/dueRepository.js";
import { claimOccasion } from "../../repository/notifications/outboxRepository.js";
import { findActivityTypes } from "../../repository/organization/listRepository.js";
import { queueNotification } from "./notify.js";

// Nothing is scheduled for each task. Both jobs look at what is due now, so an edit has nothing to cancel.

// By then the occasion's day is over in every zone.
const REMEMBER_FOR = { days: 3 };

function queueOnce({ db, now }, occasion, notification) {
  const forgetAt = timeAfter(now(), REMEMBER_FOR);
  return db.transaction(async (trx) => {
    if (await claimOccasion(trx, occasion, forgetAt)) await queueNotification(trx, notification);
  });
}

export async function queueReminders(context) {
  for (const task of await findTasksToRemind(context.db, context.now())) {
    await queueOnce(context, task.occasion, { userId: task.ownerId, ...reminderMessage(task, task.dueTimeText) });
  }
}

async function summaryFor(db, agent) {
  const { today, workdays, currency } = agent;
  const goals = await findGoalsOnDay(db, agent.id, today);
  const [from] = [today, ...goals.map((goal) => goal.startDate)].sort();

  return summaryMessage(today, {
    ...(await countOpenTasks(db, agent)),
    goals,
    dayTotals: await findDayTotals(db, agent.id, { from }),
    activityTypes: await findActivityTypes(db, agent.orgId),
    workdays,
    currency
  });
}

export async function queueSummaries(context) {
  for (const agent of await findAgentsToSummarize(context.db, context.now())) {
    await queueOnce(context, agent.occasion, { userId: agent.id, ...(await summaryFor(context.db, agent)) });
  }
}
