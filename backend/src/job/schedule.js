import { closeEndedGoals } from "../service/goals/goalStatusService.js";
import { extendGoalSeries } from "../service/goals/seriesService.js";
import { purgeDeletedRecords } from "../service/history/purgeService.js";
import { requeueAbandonedDeliveries } from "../service/notifications/deliverNotification.js";
import { trimInboxes } from "../service/notifications/inboxService.js";
import { queueReminders, queueSummaries } from "../service/notifications/scheduledNotifications.js";

// Cron patterns are in UTC. Each job reads the clock from its context, and is safe to run again or twice at once.
export const SCHEDULED_JOBS = [
  { job: queueReminders, cron: "* * * * *" },
  { job: queueSummaries, cron: "* * * * *" },
  { job: requeueAbandonedDeliveries, cron: "* * * * *" },
  // Some zones reach midnight at a quarter or half past the hour.
  { job: closeEndedGoals, cron: "*/15 * * * *" },
  { job: extendGoalSeries, cron: "*/15 * * * *" },
  { job: purgeDeletedRecords, cron: "20 * * * *" },
  { job: trimInboxes, cron: "40 * * * *" }
];
