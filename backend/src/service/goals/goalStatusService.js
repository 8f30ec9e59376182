import { findGoalsToClose, findOutdatedStatuses, saveGoalStatus } from "../../repository/goals/goalStatusRepository.js";
import { notifyGoalAchieved } from "../notifications/notify.js";
import { writeAsServer } from "../records/writes.js";

/**
 * Brings stored statuses in line with the facts, inside the write that changed the facts.
 * `affected` narrows the goals by their `ids`, `orgId` or `ownerIds`, and by the `days` whose totals changed.
 *
 * This is no edit by anyone, so `updatedAt` stays as it is, and a phone's queued edit cannot lose to it.
 */
export async function refreshGoalStatuses({ trx, nextSeq, now }, affected) {
  for (const goal of await findOutdatedStatuses(trx, affected, now)) {
    await saveGoalStatus(trx, goal.id, goal.status, nextSeq());
    if (goal.status === "achieved") await notifyGoalAchieved(trx, goal);
  }
}

export async function closeEndedGoals(context) {
  for (const { orgId, ids } of await findGoalsToClose(context.db, context.now())) {
    await writeAsServer(context, orgId, (write) => refreshGoalStatuses(write, { ids }));
  }
}
