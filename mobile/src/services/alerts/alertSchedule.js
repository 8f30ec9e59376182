// iOS refuses a time that has passed, and rounds times down to the second.
const LEAST_NOTICE_MS = 2000;

// Keeps the system's scheduled notifications equal to a plan, with as few calls as it can.
export function createAlertSchedule({ notifications, now }) {
  // Empty at each start of the app, so everything is scheduled afresh: a force stop on Android clears its alarms.
  let scheduled = new Map();

  return {
    async replaceWith(plan) {
      const plannedIds = new Set(plan.map(({ id }) => id));
      scheduled = new Map([...scheduled].filter(([id]) => plannedIds.has(id)));
      for (const id of await notifications.listScheduledIds()) {
        if (!plannedIds.has(id)) await notifications.cancel(id);
      }

      // A planned alert whose time has passed is left as it is, because Android may still be about to show it.
      for (const alert of plan) {
        const content = JSON.stringify(alert);
        if (scheduled.get(alert.id) === content || Date.parse(alert.at) < now() + LEAST_NOTICE_MS) continue;

        await notifications.schedule(alert);
        scheduled.set(alert.id, content);
      }
    },

    async clear() {
      scheduled = new Map();
      await notifications.removeAll();
    }
  };
}
